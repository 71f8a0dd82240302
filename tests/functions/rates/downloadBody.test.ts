import { gzipSync } from 'node:zlib';
import {
  downloadBody,
  MAX_BODY_BYTES,
} from '../../../functions/src/rates/downloadBody';
import { setUpLoopbackServers } from './loopbackServers';

const startServer = setUpLoopbackServers();

function startGzipServer(content) {
  return startServer((_, response) =>
    response
      .writeHead(200, { 'content-encoding': 'gzip' })
      .end(gzipSync(content)),
  );
}

test('a compressed body is decompressed', async () => {
  const body = await downloadBody(await startGzipServer('950,77'));

  expect(body.toString()).toBe('950,77');
});

test('the size limit applies to the decompressed body', async () => {
  const url = await startGzipServer(Buffer.alloc(MAX_BODY_BYTES + 1));

  await expect(downloadBody(url)).rejects.toThrow('exceeds 2000000 bytes');
});

test('an oversized body is refused before it ends', async () => {
  const url = await startServer((_, response) =>
    response.write(Buffer.alloc(MAX_BODY_BYTES + 1)),
  );

  await expect(downloadBody(url)).rejects.toThrow('exceeds 2000000 bytes');
});

test.each([
  ['never responds', () => {}],
  ['stops in the body', (_, response) => response.write('<html>')],
])('a server that %s times out', async (_, handleRequest) => {
  const url = await startServer(handleRequest);

  await expect(downloadBody(url, { timeoutMs: 200 })).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test.each([403, 451, 503])('status %d is an error', async status => {
  const url = await startServer((_, response) =>
    response.writeHead(status).end(),
  );

  await expect(downloadBody(url)).rejects.toThrow(`status ${status}`);
});

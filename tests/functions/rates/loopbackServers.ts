import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';

/** Returns a function that starts a loopback server, closed after the test, and resolves its URL. */
export function setUpLoopbackServers() {
  const servers = [];
  afterEach(() => {
    servers.splice(0).forEach(server => server.close().closeAllConnections());
  });
  return async function startServer(handleRequest, tlsOptions?) {
    const server = tlsOptions
      ? https.createServer(tlsOptions, handleRequest)
      : http.createServer(handleRequest);
    servers.push(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return `${tlsOptions ? 'https' : 'http'}://127.0.0.1:${server.address().port}/`;
  };
}

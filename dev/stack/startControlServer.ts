import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback, type LoopbackServer } from '../listenOnLoopback';
import { PORTS } from '../settings';

type Handlers = Record<string, (...args: never[]) => unknown>;

/** Serves `POST /<handler name>`, whose body is a JSON array of arguments. */
export function startControlServer(
  handlers: Handlers,
): Promise<LoopbackServer> {
  async function callHandler(request: IncomingMessage): Promise<string> {
    const name = request.url?.slice(1) ?? '';
    const handler = handlers[name];
    if (handler === undefined) {
      throw new Error(`There is no control named ${name}.`);
    }
    const args = (await json(request)) as never[];
    return JSON.stringify((await handler(...args)) ?? null);
  }

  const server = createServer({ keepAliveTimeout: 0 }, (request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    callHandler(request).then(
      body => response.end(body),
      (error: Error) => response.writeHead(500).end(error.message),
    );
  });
  return listenOnLoopback(server, PORTS.control);
}

import type { IncomingMessage } from 'node:http';
import { getLoopbackUrl, PORTS, PROJECT_ID } from '../settings';

export type ProxyResponse = { status: number; body: string };

const FORWARDED_HEADERS = ['authorization', 'content-type'];

/** Sends `request` to the emulator that serves its path. */
export async function forwardRequest(
  request: IncomingMessage,
  body: string,
): Promise<ProxyResponse> {
  const requestPath = request.url ?? '/';
  const headers = Object.entries(request.headers)
    .filter(([name]) => FORWARDED_HEADERS.includes(name))
    .map(([name, value]): [string, string] => [name, String(value)]);
  const response = await fetch(
    getLoopbackUrl(selectPort(requestPath)) + requestPath,
    { method: request.method, headers, body: body === '' ? null : body },
  );
  return { status: response.status, body: await response.text() };
}

function selectPort(requestPath: string): number {
  if (requestPath.startsWith('/v1/projects/')) {
    return PORTS.firestore;
  }
  return requestPath.startsWith(`/${PROJECT_ID}/`)
    ? PORTS.functions
    : PORTS.auth;
}

import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text } from 'node:stream/consumers';
import { listenOnLoopback, type LoopbackServer } from '../listenOnLoopback';
import { FUNCTIONS_REGION } from '../settings';
import { replaceDocuments, type DocumentsByPath } from './firestoreJson';
import { forwardRequest, type ProxyResponse } from './forwardRequest';

export type Interception =
  /** Never responds. */
  | 'hang'
  /** Closes the connection without forwarding the request. */
  | 'fail'
  /** Forwards the request, then closes the connection without responding. */
  | 'dropResponse'
  /** Responds with Firestore's `permission-denied`. */
  | 'deny'
  | ProxyResponse;

export type LoggedRequest = {
  url: string;
  body: string;
  /** Null until the emulator has responded, and for a request not forwarded. */
  response: ProxyResponse | null;
};

export type NetworkProxy = LoopbackServer & {
  /** While false, every connection is closed. */
  setIsOnline: (isOnline: boolean) => void;
  /**
   * Applies to the requests whose URL or body contains `pattern`, such as
   * `rateSummaries`, `:commit` or `requestLogin`. The newest match wins.
   * Returns a function that removes the interception.
   */
  intercept: (pattern: string, interception: Interception) => () => void;
  stubCallable: (name: string, result: unknown) => () => void;
  /** Replaces these documents in the reads that the security rules allow. */
  stubDocuments: (documents: DocumentsByPath) => void;
  getRequests: (pattern?: string) => LoggedRequest[];
  /** Counts the requests that wait for an emulator. */
  countActiveRequests: () => number;
};

const RESPONSE_HEADERS = {
  'content-type': 'application/json',
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-max-age': '600',
};
const PERMISSION_DENIED: ProxyResponse = {
  status: 403,
  body: JSON.stringify({
    error: { code: 403, message: 'Denied.', status: 'PERMISSION_DENIED' },
  }),
};

/** Starts the network of one device: an HTTP proxy in front of the emulators. */
export async function startNetworkProxy(port = 0): Promise<NetworkProxy> {
  const requests: LoggedRequest[] = [];
  const stubbedDocuments: DocumentsByPath = {};
  let rules: { pattern: string; interception: Interception }[] = [];
  let isOnline = true;
  let activeRequestCount = 0;

  async function forward(
    request: IncomingMessage,
    logged: LoggedRequest,
  ): Promise<ProxyResponse> {
    activeRequestCount += 1;
    const response = await forwardRequest(request, logged.body).finally(() => {
      activeRequestCount -= 1;
    });
    logged.response =
      response.status === 200 && logged.url.includes(':batchGet')
        ? {
            status: 200,
            body: replaceDocuments(response.body, stubbedDocuments),
          }
        : response;
    return logged.response;
  }

  async function getOutcome(
    request: IncomingMessage,
  ): Promise<ProxyResponse | 'hang' | 'fail'> {
    if (request.method === 'OPTIONS') {
      return { status: 204, body: '' };
    }
    const body = await text(request);
    const logged: LoggedRequest = {
      url: request.url ?? '',
      body,
      response: null,
    };
    requests.push(logged);
    const interception = isOnline
      ? rules.find(rule => isMatch(logged, rule.pattern))?.interception
      : 'fail';
    switch (interception) {
      case undefined:
        return forward(request, logged);
      case 'dropResponse':
        await forward(request, logged);
        return 'fail';
      case 'deny':
        return PERMISSION_DENIED;
      default:
        return interception;
    }
  }

  async function handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const outcome = await getOutcome(request).catch(() => 'fail' as const);
    if (outcome === 'fail') {
      response.destroy();
    } else if (outcome !== 'hang') {
      response.writeHead(outcome.status, RESPONSE_HEADERS).end(outcome.body);
    }
  }

  function intercept(pattern: string, interception: Interception): () => void {
    const addedRule = { pattern, interception };
    rules = [addedRule, ...rules];
    return () => {
      rules = rules.filter(rule => rule !== addedRule);
    };
  }

  // Without a timeout the server never closes a socket that a client is about to reuse.
  const server = createServer({ keepAliveTimeout: 0 }, handleRequest);
  return {
    ...(await listenOnLoopback(server, port)),
    setIsOnline: nextIsOnline => {
      isOnline = nextIsOnline;
      if (!isOnline) {
        server.closeAllConnections();
      }
    },
    intercept,
    stubCallable: (name, result) =>
      intercept(`/${FUNCTIONS_REGION}/${name}`, {
        status: 200,
        body: JSON.stringify({ result }),
      }),
    stubDocuments: documents => {
      Object.assign(stubbedDocuments, documents);
    },
    getRequests: (pattern = '') =>
      requests.filter(logged => isMatch(logged, pattern)),
    countActiveRequests: () => activeRequestCount,
  };
}

function isMatch({ url, body }: LoggedRequest, pattern: string): boolean {
  return url.includes(pattern) || body.includes(pattern);
}

import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from '../listenOnLoopback';
import { extractFakeAction } from './extractFakeAction';

type Content = { role: 'user' | 'model'; parts: [{ text: string }] };
type GeminiRequest = {
  url: string;
  apiKey: string;
  body: { contents: Content[] };
};
type GeminiResponse = { status: number; body: object };

export type FakeGeminiServer = {
  baseUrl: string;
  getRequests: () => GeminiRequest[];
  /** Queues a response for one request; `'none'` leaves that request unanswered. */
  setNextResponse: (response: GeminiResponse | 'none') => void;
  close: () => Promise<void>;
};

export function createCandidateResponse(
  text: string,
  finishReason: string = 'STOP',
): GeminiResponse {
  const content = { role: 'model', parts: [{ text }] };
  return { status: 200, body: { candidates: [{ content, finishReason }] } };
}

/** Responds to `generateContent` in Gemini's format, from keywords. */
export async function startFakeGeminiServer({
  port,
}: {
  port: number;
}): Promise<FakeGeminiServer> {
  const requests: GeminiRequest[] = [];
  const queuedResponses: (GeminiResponse | 'none')[] = [];

  const server = createServer(async (request, response) => {
    let result: GeminiResponse | 'none';
    try {
      const body = (await json(request)) as GeminiRequest['body'];
      requests.push({
        url: String(request.url),
        apiKey: String(request.headers['x-goog-api-key']),
        body,
      });
      result = queuedResponses.shift() ?? createActionResponse(body.contents);
    } catch (error) {
      result = { status: 400, body: { error: { message: String(error) } } };
    }
    if (result !== 'none') {
      response.writeHead(result.status, { 'content-type': 'application/json' });
      response.end(JSON.stringify(result.body));
    }
  });
  const { url, close } = await listenOnLoopback(server, port);

  return {
    baseUrl: url,
    getRequests: () => requests,
    setNextResponse: response => {
      queuedResponses.push(response);
    },
    close,
  };
}

function createActionResponse(contents: Content[]): GeminiResponse {
  const [text = '', previousJson] = contents
    .map(content => content.parts[0].text)
    .reverse();
  const previousAction = previousJson ? JSON.parse(previousJson).action : null;
  const action = extractFakeAction(text, previousAction);
  return createCandidateResponse(JSON.stringify({ action }));
}

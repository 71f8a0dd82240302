import { warn } from 'firebase-functions/logger';
import {
  createCandidateResponse,
  startFakeGeminiServer,
} from '../../dev/fakes/startFakeGeminiServer';
import { createAssistantFunctions } from '../../functions/src/assistant/createAssistantFunctions';
import { replyToMessage } from '../../functions/src/assistant/replyToMessage';
import { setUpAdminClient } from '../support/setUpAdminClient';

jest.mock('firebase-functions/logger');

const NOW = '2027-01-14T16:00:00.000Z';
const USER = { userId: 'maria', defaultRate: 'BCV', sessionVersion: 2 };
const FALLBACK_REPLY = { type: 'sentence', key: 'model_failure' };
const LIMIT_REPLY = { type: 'sentence', key: 'limit_reached' };
const CONVERT_ACTION = { type: 'convert', amount: '20', from: 'USD' };

const { firestore } = setUpAdminClient();
let gemini;

beforeEach(async () => {
  jest.clearAllMocks();
  gemini = await startFakeGeminiServer({ port: 0 });
  await firestore.doc('rateSummaries/latest').set({
    snapshots: [
      createSnapshot('BCV_USD', 950.7704),
      createSnapshot('BCV_EUR', 1009.7182),
      createSnapshot('P2P_USDT', 1117.28),
    ],
  });
});

afterEach(() => gemini.close());

function createSnapshot(source, valueBs) {
  return { source, valueBs, valueDate: '2027-01-14', fetchedAt: NOW };
}

function createDependencies({
  now = NOW,
  baseUrl = gemini.baseUrl,
  modelTimeoutMs = 50_000,
} = {}) {
  return {
    firestore,
    getNow: () => new Date(now),
    getGeminiSettings: () => ({
      apiKey: 'test-key',
      model: 'test-model',
      baseUrl,
    }),
    modelTimeoutMs,
    secrets: { assistant: [] },
  };
}

function sendMessage(text, { history = [], user = USER, ...options } = {}) {
  return replyToMessage(createDependencies(options), user, { text, history });
}

function setNextAction(action) {
  gemini.setNextResponse(createCandidateResponse(JSON.stringify({ action })));
}

function setMessageCount(messageCount, day = '2027-01-14') {
  return firestore
    .doc('assistantUsage/maria')
    .set({ userId: 'maria', day, messageCount });
}

describe('the request to Gemini', () => {
  test('names the configured model and key, and asks for JSON by schema', async () => {
    await sendMessage('20 dollars');

    expect(gemini.getRequests()).toMatchObject([
      {
        url: '/v1beta/models/test-model:generateContent',
        apiKey: 'test-key',
        body: {
          generationConfig: {
            responseMimeType: 'application/json',
            responseJsonSchema: { required: ['action'] },
          },
        },
      },
    ]);
  });

  test('has earlier exchanges as turns before the message', async () => {
    const action = { type: 'rate', sources: ['BCV_USD'] };

    await sendMessage('¿y el euro?', { history: [{ text: 'dólar', action }] });

    expect(gemini.getRequests()[0].body.contents).toEqual([
      { role: 'user', parts: [{ text: 'dólar' }] },
      { role: 'model', parts: [{ text: JSON.stringify({ action }) }] },
      { role: 'user', parts: [{ text: '¿y el euro?' }] },
    ]);
  });

  test('is the same for users with different accounts and stored data', async () => {
    await firestore
      .doc('paymentProfiles/maria')
      .set({ userId: 'maria', idNumber: '12345678' });
    await firestore
      .doc('requests/first')
      .set({ userId: 'maria', clientLabel: 'Yelitza' });

    await sendMessage('charge 20 dollars to Carlos');
    await sendMessage('charge 20 dollars to Carlos', {
      user: { userId: 'pedro', defaultRate: 'P2P' },
    });

    const [firstRequest, secondRequest] = gemini.getRequests();
    expect(firstRequest).toEqual(secondRequest);
  });
});

describe('figures', () => {
  test('a conversion uses the stored rate', async () => {
    const { reply } = await sendMessage('¿cuánto son 50 euros?');

    expect(reply).toMatchObject({
      rateUsed: 1009.7182,
      conversion: { result: { amount: 50485.91 } },
    });
  });

  test("a dollar amount uses the user's default rate", async () => {
    const user = { ...USER, defaultRate: 'P2P' };

    const { reply } = await sendMessage('20 dollars', { user });

    expect(reply).toMatchObject({
      rateType: 'P2P',
      conversion: { result: { amount: 22345.6 } },
    });
  });

  test('a rate, total and prose from the model are ignored', async () => {
    setNextAction({
      ...CONVERT_ACTION,
      rateUsed: 777,
      result: 15540,
      text: 'Son 15540 Bs',
    });

    const response = await sendMessage('20 dollars');

    expect(response.reply).toMatchObject({
      rateUsed: 950.7704,
      conversion: { result: { amount: 19015.41 } },
    });
    expect(JSON.stringify(response)).not.toMatch(/777|15540/);
  });

  test('a custom rate that the user never typed is not used', async () => {
    setNextAction({ ...CONVERT_ACTION, rateType: 'CUSTOM', customRate: '777' });

    const { reply } = await sendMessage('20 dollars');

    expect(reply).toEqual({ type: 'sentence', key: 'missing_custom_rate' });
  });

  test('an out-of-range amount gives the error of the form', async () => {
    setNextAction({ ...CONVERT_ACTION, amount: '10000000,01' });

    const { reply } = await sendMessage('10.000.000,01 dollars');

    expect(reply).toEqual({
      type: 'invalid',
      errorCode: 'amount_above_maximum',
    });
  });

  test('without stored rates the reply says that they are unavailable', async () => {
    await firestore.doc('rateSummaries/latest').delete();

    const { reply } = await sendMessage('20 dollars');

    expect(reply).toEqual({ type: 'sentence', key: 'rates_unavailable' });
  });

  test('a draft stores no request', async () => {
    const { reply } = await sendMessage('charge 20 dollars to Carlos');

    expect(reply.type).toBe('draft');
    expect((await firestore.collection('requests').get()).size).toBe(0);
  });
});

describe('model failures', () => {
  const completeJson = JSON.stringify({ action: CONVERT_ACTION });

  test.each([
    [
      'status 429',
      {
        status: 429,
        body: { error: { code: 429, status: 'RESOURCE_EXHAUSTED' } },
      },
      /RESOURCE_EXHAUSTED/,
    ],
    [
      'status 503',
      { status: 503, body: { error: { code: 503, status: 'UNAVAILABLE' } } },
      /UNAVAILABLE/,
    ],
    [
      'a blocked prompt',
      { status: 200, body: { promptFeedback: { blockReason: 'SAFETY' } } },
      /blockReason SAFETY/,
    ],
    [
      'MAX_TOKENS with partial JSON',
      createCandidateResponse(completeJson.slice(0, 30), 'MAX_TOKENS'),
      /MAX_TOKENS/,
    ],
    [
      'MAX_TOKENS with parsable JSON',
      createCandidateResponse(completeJson, 'MAX_TOKENS'),
      /MAX_TOKENS/,
    ],
    [
      'invalid JSON',
      createCandidateResponse('Son 19.015,41 Bs'),
      /not a JSON object/,
    ],
    [
      'an unlisted action type',
      createCandidateResponse('{"action":{"type":"send_request"}}'),
      /assistantActionSchema/,
    ],
  ])(
    '%s gives the fallback after one request',
    async (_name, response, expectedLog) => {
      gemini.setNextResponse(response);

      const { reply, action } = await sendMessage('20 dollars');

      expect({ reply, action }).toEqual({
        reply: FALLBACK_REPLY,
        action: null,
      });
      expect(gemini.getRequests()).toHaveLength(1);
      expect(warn).toHaveBeenCalledWith(expect.stringMatching(expectedLog));
    },
  );

  test('a timeout gives the fallback', async () => {
    gemini.setNextResponse('none');

    const { reply } = await sendMessage('20 dollars', { modelTimeoutMs: 200 });

    expect(reply).toEqual(FALLBACK_REPLY);
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(/AbortError/));
  });

  test('a refused connection gives the fallback', async () => {
    const closedServer = await startFakeGeminiServer({ port: 0 });
    await closedServer.close();

    const { reply } = await sendMessage('20 dollars', {
      baseUrl: closedServer.baseUrl,
    });

    expect(reply).toEqual(FALLBACK_REPLY);
    expect(warn).toHaveBeenCalledWith(expect.stringMatching(/fetch failed/));
  });
});

describe('the daily limit', () => {
  test('60 concurrent calls let exactly 30 reach the model', async () => {
    const responses = await Promise.all(
      Array.from({ length: 60 }, () => sendMessage('20 dollars')),
    );

    const replies = responses.map(({ reply }) => reply);
    expect(gemini.getRequests()).toHaveLength(30);
    expect(replies.filter(({ type }) => type === 'conversion')).toHaveLength(
      30,
    );
    expect(replies.filter(({ key }) => key === 'limit_reached')).toHaveLength(
      30,
    );
  }, 180_000);

  test('the 30th message is answered and leaves none', async () => {
    await setMessageCount(29);

    expect(await sendMessage('20 dollars')).toMatchObject({
      reply: { type: 'conversion' },
      remainingMessageCount: 0,
    });
  });

  test('holds at 23:59 in Caracas, the next day in UTC', async () => {
    await setMessageCount(30);

    const { reply } = await sendMessage('20 dollars', {
      now: '2027-01-15T03:59:00Z',
    });

    expect(reply).toEqual(LIMIT_REPLY);
  });

  test('resets at midnight in Caracas', async () => {
    await setMessageCount(30);

    const response = await sendMessage('20 dollars', {
      now: '2027-01-15T04:00:00Z',
    });

    expect(response.remainingMessageCount).toBe(29);
  });

  test('is not reset by a call that started on the previous day', async () => {
    await setMessageCount(30, '2027-01-15');

    expect((await sendMessage('20 dollars')).reply).toEqual(LIMIT_REPLY);
  });

  test('is counted per user', async () => {
    await setMessageCount(30);

    const response = await sendMessage('20 dollars', {
      user: { ...USER, userId: 'pedro' },
    });

    expect(response.remainingMessageCount).toBe(29);
  });
});

describe('input', () => {
  const exchange = {
    text: 'hola',
    action: { type: 'unknown', reason: 'other' },
  };

  test('a message of 500 characters reaches the model', async () => {
    await sendMessage('a'.repeat(500));

    expect(gemini.getRequests()).toHaveLength(1);
  });

  test.each([
    ['501 characters', { text: 'a'.repeat(501), history: [] }],
    ['blank text', { text: ' \n', history: [] }],
    ['5 earlier exchanges', { text: 'hola', history: Array(5).fill(exchange) }],
    [
      'an earlier exchange without an action',
      { text: 'hola', history: [{ text: 'hola' }] },
    ],
    ['null', null],
  ])('%s is rejected and uses no quota', async (_name, data) => {
    await expect(
      replyToMessage(createDependencies(), USER, data),
    ).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect((await firestore.doc('assistantUsage/maria').get()).exists).toBe(
      false,
    );
  });

  test.each([
    ['no session', undefined],
    ['a revoked session', { uid: 'maria', token: { sessionVersion: 1 } }],
  ])('a caller with %s does not reach the model', async (_name, auth) => {
    await firestore.doc('users/maria').set(USER);
    const { assistantReply } = createAssistantFunctions(createDependencies());

    await expect(
      assistantReply.run({ auth, data: { text: 'hola', history: [] } }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(gemini.getRequests()).toEqual([]);
  });
});

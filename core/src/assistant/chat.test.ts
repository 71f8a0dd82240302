import { appendMessage, getRemainingMessageCount, selectHistory } from './chat';

const ACTION = { type: 'rate', sources: ['AVG'] };

function createUserMessage(text) {
  return { id: text, role: 'user', text };
}

function createExchange(text, action = ACTION) {
  return [
    createUserMessage(text),
    { id: `reply-${text}`, role: 'assistant', action },
  ];
}

test('appendMessage keeps the last 50 messages', () => {
  const messages = Array.from({ length: 50 }, (_, index) =>
    createUserMessage(`${index}`),
  );

  const result = appendMessage(messages, createUserMessage('new'));

  expect([result.length, result[0].id, result[49].id]).toEqual([
    50,
    '1',
    'new',
  ]);
});

test('appendMessage moves a retried message to the end', () => {
  const [first, second] = ['a', 'b'].map(createUserMessage);

  expect(appendMessage([first, second], first)).toEqual([second, first]);
});

test('selectHistory returns the last four exchanges, oldest first', () => {
  const messages = ['a', 'b', 'c', 'd', 'e'].flatMap(text =>
    createExchange(text),
  );

  expect(selectHistory(messages).map(({ text }) => text)).toEqual([
    'b',
    'c',
    'd',
    'e',
  ]);
});

test('selectHistory omits messages for which the model gave no action', () => {
  const messages = [
    createUserMessage('unsent'),
    ...createExchange('answered'),
    ...createExchange('fallback', null),
  ];

  expect(selectHistory(messages)).toEqual([
    { text: 'answered', action: ACTION },
  ]);
});

test.each([
  ['2027-01-15T03:59:00Z', 2],
  ['2027-01-15T04:00:00Z', 30],
])('getRemainingMessageCount at %s is %d', (now, expectedCount) => {
  const reply = {
    role: 'assistant',
    createdAt: '2027-01-14T16:00:00Z',
    remainingMessageCount: 2,
  };

  expect(getRemainingMessageCount([reply], new Date(now))).toBe(expectedCount);
});

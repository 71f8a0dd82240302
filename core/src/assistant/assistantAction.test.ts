import { createAssistantActionSchema } from './assistantAction';

test.each([
  undefined,
  null,
  'rate',
  { type: 'mark_paid' },
  { type: 'rate', sources: [] },
  { type: 'rate', sources: ['COP'] },
  { type: 'convert', amount: '5', from: 'COP' },
  { type: 'convert', amount: 1.5, from: 'USD' },
  { type: 'draft_request', rateType: 'BCV_EUR' },
  { type: 'clarify', reason: 'How much?' },
  { type: 'unknown' },
])('the action schema rejects %j', action => {
  expect(createAssistantActionSchema().validate(action).error).toBeDefined();
});

test('the action schema drops unlisted keys', () => {
  const action = { type: 'rate', sources: ['AVG'], valueBs: 1 };

  expect(createAssistantActionSchema().validate(action).value).toEqual({
    type: 'rate',
    sources: ['AVG'],
  });
});

import { parseEmail } from './email';

test('parseEmail trims and lowercases', () => {
  expect(parseEmail(' Maria@Example.com ')).toEqual({
    ok: true,
    value: 'maria@example.com',
  });
});

test.each([
  'maria',
  'maria@example',
  'maria@example,com',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('parseEmail rejects %j', text => {
  expect(parseEmail(text)).toEqual({ ok: false, errorCode: 'email_invalid' });
});

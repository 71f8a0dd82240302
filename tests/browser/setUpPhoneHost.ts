import {
  openPhone,
  type Phone,
  type PhoneSettings,
} from '../../dev/browser/openPhone';
import { startPhoneHost } from '../../dev/browser/startPhoneHost';

// The first build runs Babel over Reanimated, and the main flow has many steps.
jest.setTimeout(180_000);

/**
 * Call once at the top of a test file. Builds the preview and starts Chromium.
 * A test fails if a phone that it opened had an uncaught error.
 */
export function setUpPhoneHost() {
  let host: Awaited<ReturnType<typeof startPhoneHost>>;
  const phones: Phone[] = [];

  beforeAll(async () => {
    host = await startPhoneHost();
  });
  afterEach(async () => {
    const usedPhones = phones.splice(0);
    await Promise.all(usedPhones.map(phone => phone.close()));
    expect(usedPhones.flatMap(phone => phone.uncaughtErrors)).toEqual([]);
  });
  afterAll(() => host.close());

  return {
    getHost: () => host,
    openTestPhone: async (settings: PhoneSettings = {}) => {
      const phone = await openPhone(host, settings);
      phones.push(phone);
      return phone;
    },
  };
}

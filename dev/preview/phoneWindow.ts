import type { Language } from '@morocota/core';
import type { DeviceFakes } from '../fakes/createDeviceFakes';
import type { FakeClock } from '../fakes/createFakeClock';
import type { FakePushService } from '../fakes/createFakePushService';

/** The query parameters of phone.html. Without `now`, the clock runs. */
export type PhoneParameters = {
  language: Language;
  proxyPort: string;
  now?: string;
};

// phone.html defines these for the panel, the screenshot scenes and the tests.
declare global {
  interface Window {
    fakes: DeviceFakes & { clock: FakeClock; push: FakePushService };
    signIn: (customToken: string) => Promise<void>;
    launchApp: () => void;
  }
}

export function getPhonePath(parameters: PhoneParameters): string {
  return `/phone.html?${new URLSearchParams(parameters)}`;
}

import { findAccessibilityViolations } from '../../dev/browser/findAccessibilityViolations';
import { loadScenes } from '../../dev/screenshots/loadScenes';
import { playScene } from '../../dev/screenshots/scene';
import { setUpPhoneHost } from './setUpPhoneHost';

// One scene of each screen. `npm run capture:screenshots` checks every state.
const SCENE_NAMES = [
  'signIn-invalid-email',
  'signIn-code-partial',
  'account-welcome',
  'rates-loaded',
  'history-30-days',
  'calculator-result',
  'calculator-rate-picker',
  'requests-pending',
  'requestForm-invalid',
  'requestDetail-payments',
  'paymentProfile-prompt',
  'assistant-draft',
  'alerts-on',
  'account-profile',
  'account-deletion',
  'lock-locked',
];

const { openTestPhone } = setUpPhoneHost();

test.each(SCENE_NAMES)('%s has no serious axe-core finding', async name => {
  const scene = loadScenes().find(candidate => candidate.name === name);
  const phone = await openTestPhone(scene);

  await playScene(scene, phone);

  expect(await findAccessibilityViolations(phone.page)).toEqual([]);
});

test('a button without a name is a finding', async () => {
  const { page } = await openTestPhone();

  await page.evaluate(() =>
    document.body.prepend(document.createElement('button')),
  );

  expect(await findAccessibilityViolations(page)).toEqual([
    expect.stringMatching(/^button-name/),
  ]);
});

import { MINUTE_MS, type RateSource } from '@morocota/core';
import type { AuthenticationResult } from '../../mobile/src/services/biometrics/biometricsService';
import { PORTS } from '../settings';
import { callControl } from '../stack/callControl';
import { getPhonePath } from './phoneWindow';

const REFRESH_INTERVAL_MS = 500;
const RATE_STEP_PCT = 2;

const phoneFrame = getElement<HTMLIFrameElement>('phone');

function getElement<Element extends HTMLElement = HTMLInputElement>(
  id: string,
): Element {
  return document.getElementById(id) as Element;
}

function getPhone(): Window {
  return phoneFrame.contentWindow as Window;
}

/** Leaves an unchanged element alone, which keeps the user's text selection. */
function showText(id: string, text = 'None yet'): void {
  if (getElement(id).textContent !== text) {
    getElement(id).textContent = text;
  }
}

function bindAction(
  id: string,
  eventName: string,
  action: () => unknown,
): void {
  getElement(id).addEventListener(eventName, async () => {
    showText('error', '');
    try {
      await action();
    } catch (error) {
      showText('error', String(error));
    }
  });
}

async function applyConnectivity(): Promise<void> {
  const isOnline = !getElement('offline').checked;
  await callControl('setIsPreviewOnline', isOnline);
  getPhone().fakes.connectivity.setIsOnline(isOnline);
}

function applyAppStatus(): void {
  getPhone().fakes.appState.setStatus(
    getElement('background').checked ? 'background' : 'active',
  );
}

function applyBiometricOutcome(): void {
  getPhone().fakes.biometrics.setOutcome(
    getElement('biometrics').value as AuthenticationResult,
  );
}

async function launchApp(): Promise<void> {
  getElement('background').checked = false;
  applyBiometricOutcome();
  await applyConnectivity();
  getPhone().launchApp();
  showText(
    'data-notice',
    (await callControl('hasLiveRates'))
      ? 'Current rates are live. Their history and the demo account are sample data.'
      : 'All rates and the demo account are sample data.',
  );
}

function restartApp(): void {
  getPhone().location.reload();
}

async function signInToDemo(): Promise<void> {
  await getPhone().signIn(await callControl('createDemoToken'));
  restartApp();
}

async function moveRate(changePct: number): Promise<void> {
  await callControl(
    'moveRate',
    getElement('rate-source').value as RateSource,
    changePct,
  );
  // The app fetches rates at most every 5 minutes.
  advanceClock();
}

function advanceClock(): void {
  getPhone().fakes.clock.advance(5 * MINUTE_MS);
}

async function refreshOutputs(): Promise<void> {
  const email = await callControl('getLastEmail');
  showText('email', email ? `To ${email.to}\n${email.subject}` : undefined);
  const { sharing, push } = getPhone().fakes;
  const url = sharing.getOpenedUrls().at(-1);
  const message = push.getDisplayedMessages().at(-1);
  showText('link', url && decodeURIComponent(url));
  showText('share', sharing.getSharedTexts().at(-1));
  showText('notification', message && `${message.title}\n${message.body}`);
}

bindAction('phone', 'load', launchApp);
bindAction('offline', 'change', applyConnectivity);
bindAction('background', 'change', applyAppStatus);
bindAction('biometrics', 'change', applyBiometricOutcome);
bindAction('raise-rate', 'click', () => moveRate(RATE_STEP_PCT));
bindAction('lower-rate', 'click', () => moveRate(-RATE_STEP_PCT));
bindAction('advance-clock', 'click', advanceClock);
bindAction('restart', 'click', restartApp);
bindAction('sign-in', 'click', signInToDemo);

phoneFrame.src = getPhonePath({
  language: 'es',
  proxyPort: String(PORTS.previewProxy),
});
// A refresh fails while the phone reloads or the stack is down; the next one is the retry.
setInterval(() => refreshOutputs().catch(() => {}), REFRESH_INTERVAL_MS);

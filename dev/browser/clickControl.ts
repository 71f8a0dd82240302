import type { FrameLocator, Page } from 'playwright-core';

type Scope = Page | FrameLocator;
type Role = Parameters<Scope['getByRole']>[0];

/** A string `name` must equal the control's whole accessible name. */
export function clickControl(
  scope: Scope,
  role: Role,
  name: string | RegExp,
): Promise<void> {
  return scope.getByRole(role, { name, exact: true }).click();
}

export function clickButton(
  scope: Scope,
  name: string | RegExp,
): Promise<void> {
  return clickControl(scope, 'button', name);
}

export function clickTab(scope: Scope, name: string | RegExp): Promise<void> {
  return clickControl(scope, 'tab', name);
}

export function fillField(
  scope: Scope,
  name: string | RegExp,
  text: string,
): Promise<void> {
  return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TAB_ROLE } from '../../mobile/src/components/common/tabRole';

type Name = string | RegExp;

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: string, name: Name, scope = screen) {
  fireEvent.press(await scope.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name, scope = screen) {
  return pressControl('button', name, scope);
}

export function pressTab(name: Name, scope = screen) {
  return pressControl(TAB_ROLE, name, scope);
}

/** Replaces the text of the field with `label`. */
export async function enterText(label: Name, text: string, scope = screen) {
  fireEvent.changeText(await scope.findByLabelText(label), text);
}

/** Opens the dropdown with `label` and chooses the option named `optionName`. */
export async function selectOption(
  label: string,
  optionName: Name,
  scope = screen,
) {
  await pressButton(new RegExp(`^${label}(:|$)`), scope);
  await pressControl('radio', optionName, scope);
}

/** Runs a row's accessibility action, the equivalent of a swipe or a long press. */
export function runAccessibilityAction(element, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function waitUntilAbsent(text: Name, scope = screen) {
  return waitFor(() => expect(scope.queryByText(text)).toBeNull());
}

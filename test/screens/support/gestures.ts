import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for an enabled control with `role` and the accessible `name`, and presses it. */
export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', new RegExp(`^${name}`));
}

/** Replaces the text of the field with the accessible `label`. */
export async function fillField(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

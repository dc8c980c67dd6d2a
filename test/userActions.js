import { screen, userEvent, within } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

// Longer than the exit animation of a sheet or dialog, after which its result is delivered.
const TRANSITION_DURATION_MS = 400;

/** Presses the control and waits for the transition and the requests that follow. */
export async function pressControl(role, name, container = screen) {
  await userEvent.press(await container.findByRole(role, { name }));
  await advanceTime(TRANSITION_DURATION_MS);
  await advanceTime(1);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressDialogButton(name) {
  await pressControl('button', name, within(await screen.findByTestId('confirm-dialog')));
}

/** Replaces the text of the input named `label`. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

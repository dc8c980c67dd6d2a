import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { buildLibraryRecords } from './fixtures/links';
import { advanceTime, renderApp } from './renderApp';

// Longer than a sheet's exit animation, after which its action runs.
const TRANSITION_DURATION_MS = 400;
// The accessible names of group headers and link rows both include a visibility.
const ROW_NAME_PATTERN = /, (Public|Private|Mixed|Empty)/;

export function renderLibrary(options) {
  return renderApp('/links', { records: buildLibraryRecords(), ...options });
}

/** Presses a control and waits for the sheets that it opens or closes. */
export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(TRANSITION_DURATION_MS);
  await advanceTime(TRANSITION_DURATION_MS);
}

export async function answerConfirmation(name) {
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  await userEvent.press(dialog.getByRole('button', { name }));
  await advanceTime(TRANSITION_DURATION_MS);
  await advanceTime(TRANSITION_DURATION_MS);
}

/** Returns the group names and link titles in the library, from top to bottom. */
export function getRowTitles() {
  return within(screen.getByTestId('link-list'))
    .queryAllByLabelText(ROW_NAME_PATTERN)
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export function getRow(title) {
  return screen.getByLabelText(new RegExp(`^${title}, `));
}

/** Performs the screen-reader action 'moveUp' or 'moveDown' on a link. */
export async function moveRow(title, actionName) {
  fireEvent(getRow(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(10);
}

/** Ends a drag between two row indexes, as the list's gesture does. */
export async function dropRow(from, to) {
  fireEvent(screen.getByTestId('link-list'), 'reorder', { from, to });
  await advanceTime(10);
}

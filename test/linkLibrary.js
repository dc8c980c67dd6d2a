import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildLibraryRecords } from './fixtures/links';
import { advanceTime, renderApp } from './renderApp';

// The accessible names of group headers and link rows both include a visibility.
const ROW_NAME_PATTERN = /, (Public|Private|Mixed|Empty)/;

export function renderLibrary(options) {
  return renderApp('/links', { records: buildLibraryRecords(), ...options });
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

/** Starts the drag of a row, as the list's gesture does. */
export async function liftRow(index) {
  fireEvent(screen.getByTestId('link-list'), 'dragStart', { index });
  await advanceTime(10);
}

/** Ends the drag without the reorder event that follows the list's drop animation. */
export function releaseRow(from, to) {
  fireEvent(screen.getByTestId('link-list'), 'dragEnd', { from, to });
}

export async function dropRow(from, to) {
  releaseRow(from, to);
  await advanceTime(10);
  fireEvent(screen.getByTestId('link-list'), 'reorder', { from, to });
  await advanceTime(10);
}

export async function dragRow(from, to) {
  await liftRow(from);
  await dropRow(from, to);
}

import { screen } from '@testing-library/react-native';

import { getApplicationUpdates, renderReview, REVIEW_PATH } from '@test/applicantReview';
import { buildApplications } from '@test/fixtures/applications';
import { advanceTime } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

const NOTE_LABEL = 'Private note';
const AUTOSAVE_WAIT_MS = 1000;

async function openNote() {
  const app = await renderReview(buildApplications(2));
  await pressButton('Applicant 1');
  return app;
}

const getStoredNotes = (api) => api.records.applications.map(({ reviewNote }) => reviewNote);

test('saves once after a pause in typing, and leaves the typed text as it is', async () => {
  const { api } = await openNote();

  await fillField(NOTE_LABEL, 'Strong');
  await fillField(NOTE_LABEL, 'Strong reel ');
  await advanceTime(AUTOSAVE_WAIT_MS);

  expect(getApplicationUpdates(api, 'reviewNote')).toEqual([{ reviewNote: 'Strong reel' }]);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Strong reel ');
  expect(screen.getByText('Saved. Only you can see it.')).toBeOnTheScreen();
});

test('Next saves the note to the applicant that it was written for', async () => {
  const { api } = await openNote();

  await fillField(NOTE_LABEL, 'Strong reel');
  await pressButton('Next applicant');

  expect(getStoredNotes(api)).toEqual(['Strong reel', '']);
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('');
});

test('Back saves the note and marks the card', async () => {
  const { api } = await openNote();

  await fillField(NOTE_LABEL, 'Strong reel');
  await pressButton('Back');

  expect(await screen.findByText('Note')).toBeOnTheScreen();
  expect(getStoredNotes(api)).toEqual(['Strong reel', '']);
});

test('text typed during a save is saved after it', async () => {
  const { api } = await openNote();
  const resume = api.pause('updateApplication');
  await fillField(NOTE_LABEL, 'Strong');
  await advanceTime(AUTOSAVE_WAIT_MS);

  await fillField(NOTE_LABEL, 'Strong reel');
  resume();
  await advanceTime(AUTOSAVE_WAIT_MS);

  expect(getStoredNotes(api)).toEqual(['Strong reel', '']);
});

test('a failed save is reported beside the field, where Retry saves it', async () => {
  const { api } = await openNote();
  api.setError('updateApplication', 'network_error');
  await fillField(NOTE_LABEL, 'Strong reel');
  await advanceTime(AUTOSAVE_WAIT_MS);
  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  api.clearError('updateApplication');

  await pressButton('Retry');

  expect(getStoredNotes(api)).toEqual(['Strong reel', '']);
});

test('a note that failed to save survives a restart and is saved when reopened', async () => {
  const { api, restartApp } = await openNote();
  api.setError('updateApplication', 'network_error');
  await fillField(NOTE_LABEL, 'Strong reel');
  await pressButton('Back');
  expect(screen.getByText(/Your note on Applicant 1 isn't saved yet/)).toBeOnTheScreen();

  await restartApp(REVIEW_PATH);
  api.clearError('updateApplication');
  await pressButton('Unsaved');
  await advanceTime(AUTOSAVE_WAIT_MS);

  expect(getStoredNotes(api)).toEqual(['Strong reel', '']);
});

test('a note interrupted by going offline is saved on reconnect', async () => {
  const { api, setOffline } = await openNote();
  await fillField(NOTE_LABEL, 'Strong reel');
  await setOffline(true);
  await advanceTime(AUTOSAVE_WAIT_MS);
  expect(screen.getByText("Not saved yet. It's kept on this phone.")).toBeOnTheScreen();

  await setOffline(false);
  await advanceTime(AUTOSAVE_WAIT_MS);

  expect(getStoredNotes(api)).toEqual(['Strong reel', '']);
});

test('a note over the limit is kept on the device and not sent', async () => {
  const { api } = await openNote();
  const note = 'a'.repeat(501);

  await fillField(NOTE_LABEL, note);
  await pressButton('Next applicant');
  await pressButton('Previous applicant');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(note);
  expect(screen.getByText(/The limit is 500 characters/)).toBeOnTheScreen();
  expect(getApplicationUpdates(api, 'reviewNote')).toEqual([]);
});

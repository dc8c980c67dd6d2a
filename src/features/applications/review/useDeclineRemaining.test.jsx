import { screen } from '@testing-library/react-native';

import { getNewApplicantNames, getTabLabels, renderReview } from '@test/applicantReview';
import { buildApplication, buildApplications } from '@test/fixtures/applications';
import { pressButton, pressControl, pressDialogButton } from '@test/userActions';

const renderPartialReview = () =>
  renderReview([...buildApplications(3), buildApplication('Ana', { status: 'shortlisted' })]);

async function openConfirmation() {
  await screen.findByText('Applicant 1');
  await pressButton('More options');
  await pressButton(/^Decline the rest/);
}

test('declines the confirmed number of applicants', async () => {
  await renderPartialReview();
  await openConfirmation();

  await pressDialogButton('Decline 3');

  expect(await screen.findByText('3 applicants declined')).toBeOnTheScreen();
  expect(getTabLabels()).toEqual(['New 0', 'Shortlisted 1', 'Declined 3']);
});

test('spares an applicant who applies while the confirmation is open', async () => {
  const { api, emitEvent } = await renderPartialReview();
  await openConfirmation();

  api.records.applications.unshift(buildApplication('Ben', { createdAt: '2026-03-03T09:00:00Z' }));
  await emitEvent({ type: 'application.new' });
  await pressDialogButton('Decline 3');

  await screen.findByText('3 applicants declined');
  expect(getNewApplicantNames()).toEqual(['Ben']);
});

test('Cancel declines no applicant', async () => {
  const { api } = await renderPartialReview();
  await openConfirmation();

  await pressDialogButton('Cancel');

  expect(api.getRequests('declineRemainingApplications')).toEqual([]);
});

test('is disabled while the server has not confirmed a decision', async () => {
  const { api } = await renderPartialReview();
  api.pause('updateApplication');
  await pressButton('Shortlist Applicant 1');

  await pressControl('tab', 'Shortlisted 2');

  expect(await screen.findByRole('button', { name: 'Decline the rest' })).toBeDisabled();
});

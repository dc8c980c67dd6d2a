import { screen } from '@testing-library/react-native';

import {
  getApplicationUpdates,
  getNewApplicantNames,
  getTabLabels,
  renderReview,
} from '@test/applicantReview';
import { buildApplication, buildApplications } from '@test/fixtures/applications';
import { advanceTime } from '@test/renderApp';
import { pressButton, pressControl } from '@test/userActions';

const renderThreeApplicants = () =>
  renderReview(['Ana', 'Ben', 'Cai'].map((name) => buildApplication(name)));

const getStoredStatuses = (api) => api.records.applications.map(({ status }) => status);

test('a decision changes the list and the counts before the server responds', async () => {
  const { api } = await renderThreeApplicants();
  api.pause('updateApplication');

  await pressButton('Shortlist Ben');

  expect(getNewApplicantNames()).toEqual(['Ana', 'Cai']);
  expect(getTabLabels()).toEqual(['New 2', 'Shortlisted 1', 'Declined 0']);
  expect(screen.getByRole('status', { name: 'Ben shortlisted' })).toBeOnTheScreen();
});

test('Undo restores the applicant at the same index', async () => {
  const { api } = await renderThreeApplicants();
  await pressButton('Decline Ben');
  api.pause('updateApplication');

  await pressButton('Undo');

  expect(getNewApplicantNames()).toEqual(['Ana', 'Ben', 'Cai']);
  expect(getTabLabels()).toEqual(['New 3', 'Shortlisted 0', 'Declined 0']);
});

test('Undo is sent only after the pending decision has finished', async () => {
  const { api } = await renderThreeApplicants();
  const resume = api.pause('updateApplication');
  await pressButton('Decline Ana');

  await pressButton('Undo');
  expect(getApplicationUpdates(api, 'status')).toEqual([{ status: 'declined' }]);
  resume();
  await advanceTime(100);

  expect(getApplicationUpdates(api, 'status')).toEqual([
    { status: 'declined' },
    { status: 'submitted' },
  ]);
});

test('decisions made faster than the server responds are all stored', async () => {
  const { api } = await renderThreeApplicants();
  const resume = api.pause('updateApplication');

  await pressButton('Decline Ana');
  await pressButton('Shortlist Ben');
  await pressButton('Decline Cai');
  resume();
  await advanceTime(100);

  expect(getStoredStatuses(api)).toEqual(['declined', 'shortlisted', 'declined']);
  expect(getTabLabels()).toEqual(['New 0', 'Shortlisted 1', 'Declined 2']);
  expect(screen.getByText('All reviewed')).toBeOnTheScreen();
});

test('a series of decisions refetches the counts once', async () => {
  const { api } = await renderThreeApplicants();
  await screen.findByText('Ana');
  const initialRequestCount = api.getRequests('getOpportunity').length;

  await pressButton('Decline Ana');
  await pressButton('Shortlist Ben');
  await advanceTime(2000);

  expect(api.getRequests('getOpportunity')).toHaveLength(initialRequestCount + 1);
});

test('a refetch does not revert a pending decision', async () => {
  const { api, emitEvent } = await renderThreeApplicants();
  api.pause('updateApplication');
  await pressButton('Decline Ana');

  api.records.applications.push(buildApplication('Dev'));
  await emitEvent({ type: 'application.new' });

  await screen.findByText('Dev');
  expect(getNewApplicantNames()).toEqual(['Ben', 'Cai', 'Dev']);
  expect(getTabLabels()).toEqual(['New 3', 'Shortlisted 0', 'Declined 1']);
});

test('a failed decision returns only its own applicant, and says so', async () => {
  const { api } = await renderThreeApplicants();
  await pressButton('Decline Ana');
  api.setError('updateApplication', 'network_error');

  await pressButton('Shortlist Ben');

  expect(screen.getByText(/Your decision on Ben wasn't saved/)).toBeOnTheScreen();
  expect(getNewApplicantNames()).toEqual(['Ben', 'Cai']);
  expect(getTabLabels()).toEqual(['New 2', 'Shortlisted 0', 'Declined 1']);
});

test('Retry repeats a failed decision', async () => {
  const { api } = await renderThreeApplicants();
  api.setError('updateApplication', 'network_error');
  await pressButton('Shortlist Ben');
  api.clearError('updateApplication');

  await pressButton('Retry');

  expect(getStoredStatuses(api)).toEqual(['submitted', 'shortlisted', 'submitted']);
});

test('a withdrawal wins over a concurrent decision', async () => {
  const { api } = await renderThreeApplicants();
  await screen.findByText('Ana');
  api.records.applications[0].status = 'withdrawn';
  api.setError('updateApplication', 'application_withdrawn');

  await pressButton('Shortlist Ana');

  expect(screen.getByText(/This application was withdrawn/)).toBeOnTheScreen();
  expect(getNewApplicantNames()).toEqual(['Ben', 'Cai']);
  expect(getTabLabels()).toEqual(['New 2', 'Shortlisted 0', 'Declined 0']);
});

test('a decision can be changed later in a tab that was loaded before it', async () => {
  const { api } = await renderThreeApplicants();
  await pressControl('tab', 'Declined 0');
  await pressControl('tab', 'New 3');
  await pressButton('Decline Ana');
  await pressButton('Shortlist Ben');

  await pressControl('tab', 'Declined 1');
  await pressButton('Shortlist Ana');

  expect(getStoredStatuses(api)).toEqual(['shortlisted', 'shortlisted', 'submitted']);
});

test('a page that arrives after a decision does not restore the decided applicant', async () => {
  const { api } = await renderReview(buildApplications(22));
  await screen.findByText('Applicant 1');
  const resume = api.pause('listApplications');

  // The 13th decision leaves 7 applicants, which requests the second page.
  for (let number = 1; number <= 14; number += 1) await pressButton(`Decline Applicant ${number}`);
  resume();

  await screen.findByText('Applicant 22');
  expect(getNewApplicantNames()).toEqual(
    [15, 16, 17, 18, 19, 20, 21, 22].map((number) => `Applicant ${number}`),
  );
});

test('decisions are disabled offline', async () => {
  const { setOffline } = await renderThreeApplicants();
  await screen.findByText('Ana');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Shortlist Ana' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Decline Ana' })).toBeDisabled();
});

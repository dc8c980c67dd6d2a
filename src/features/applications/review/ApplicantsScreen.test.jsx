import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { getNewApplicantNames, getTabLabels, renderReview } from '@test/applicantReview';
import { buildApplication, buildApplications } from '@test/fixtures/applications';
import { buildPublicLink } from '@test/fixtures/links';
import { advanceTime } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

test('tabs and progress count every applicant, not only the loaded page', async () => {
  await renderReview([...buildApplications(45), buildApplication('Ana', { status: 'declined' })]);

  expect(await screen.findByText('Open · 1 of 46 reviewed')).toBeOnTheScreen();
  expect(getTabLabels()).toEqual(['New 45', 'Shortlisted 0', 'Declined 1']);
});

test('application.new adds the applicant and updates the count', async () => {
  const { api, emitEvent } = await renderReview([]);
  await screen.findByText('Nobody has applied yet');

  api.records.applications.push(buildApplication('Ana'));
  await emitEvent({ type: 'application.new' });

  expect(await screen.findByText('Ana')).toBeOnTheScreen();
  expect(getTabLabels()).toContain('New 1');
});

test('search shows the applicants that the server matches', async () => {
  await renderReview([
    buildApplication('Ana'),
    buildApplication('Ben', { message: 'Drone pilot' }),
  ]);

  await pressButton('Search');
  await fillField('Search by name or message', 'drone');
  await advanceTime(300);

  await screen.findByText('Ben');
  expect(getNewApplicantNames()).toEqual(['Ben']);
});

test('Sort orders the list by name', async () => {
  await renderReview([buildApplication('Zoe'), buildApplication('Ana')]);

  await pressButton('More options');
  await pressButton(/^Sort/);
  await pressControl('radio', 'By name');

  await screen.findByText('Ana');
  expect(getNewApplicantNames()).toEqual(['Ana', 'Zoe']);
});

test("a card's link opens its URL", async () => {
  await renderReview([buildApplication('Ana', { applicant: { links: [buildPublicLink()] } })]);

  await pressControl('link', 'Editing reel');

  expect(Linking.openURL).toHaveBeenCalledWith('https://vimeo.com/samplemaker');
});

test('Retry loads both the list and the counts', async () => {
  const { api } = await renderReview([buildApplication('Ana')], {
    errors: { listApplications: 'internal_error', getOpportunity: 'internal_error' },
  });
  await screen.findByRole('button', { name: 'Retry' });
  api.clearError('listApplications');
  api.clearError('getOpportunity');

  await pressButton('Retry');

  expect(getNewApplicantNames()).toEqual(['Ana']);
  expect(getTabLabels()).toContain('New 1');
});

test('a user who is not the poster reads "No longer available"', async () => {
  await renderReview([], { errors: { listApplications: 'opportunity_unavailable' } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

describe('a shortlisted applicant', () => {
  async function openShortlist(applicant) {
    const app = await renderReview([buildApplication('Ana', { status: 'shortlisted', applicant })]);
    await pressControl('tab', 'Shortlisted 1');
    return app;
  }

  test('can be added as a contact', async () => {
    const { api } = await openShortlist();

    await pressButton('Add contact');

    expect(api.getRequests('addContact')[0].params).toEqual({ shortId: 'R4TW8NB3' });
  });

  test('can be sent a proposal', async () => {
    await openShortlist();

    await pressButton('Send proposal');

    expect(await screen.findByText('To Ana')).toBeOnTheScreen();
  });

  test('whose policy refuses proposals shows the refusal instead of the button', async () => {
    await openShortlist({ canSendProposal: false });

    expect(
      await screen.findByText("This creator isn't accepting proposals from you"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send proposal' })).not.toBeOnTheScreen();
  });
});

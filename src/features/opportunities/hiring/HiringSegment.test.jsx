import { screen, within } from '@testing-library/react-native';

import { REVIEW_PATH } from '@test/applicantReview';
import { buildApplication, REVIEWED_OPPORTUNITY } from '@test/fixtures/applications';
import { renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

const HIRING_PATH = '/workspace?segment=hiring';
const records = {
  opportunities: [REVIEWED_OPPORTUNITY],
  applications: [
    buildApplication('Ana'),
    buildApplication('Ben', { applicant: { shortId: 'BEN22222' } }),
    buildApplication('Cai', { applicant: { shortId: 'CAJ33333' }, status: 'shortlisted' }),
    buildApplication('Dev', { applicant: { shortId: 'DEV44444' }, status: 'declined' }),
  ],
};

test('a card shows the status and the applicant counts', async () => {
  await renderApp(HIRING_PATH, { records });

  const card = within(await screen.findByRole('button', { name: /Editor for a travel series/ }));
  for (const text of ['Open', '4 applicants', '2 new', '1 shortlisted']) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

test('a card opens the applicant review', async () => {
  await renderApp(HIRING_PATH, { records });

  await pressButton(/Editor for a travel series/);

  expect(screen).toHavePathname(REVIEW_PATH);
});

test('the counts include a decision after going back from the review', async () => {
  await renderApp(HIRING_PATH, { records });
  await pressButton(/Editor for a travel series/);

  await pressButton('Shortlist Ana');
  await pressButton('Back');

  expect(await screen.findByText('2 shortlisted')).toBeOnTheScreen();
});

test('posting is disabled offline', async () => {
  const { setOffline } = await renderApp(HIRING_PATH);
  await screen.findByText('Find your crew');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Post a request' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New request' })).toBeDisabled();
});

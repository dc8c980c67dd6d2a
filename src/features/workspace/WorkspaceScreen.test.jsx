import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/userActions';

test.each(['/workspace', '/workspace?segment=unknown'])('%s opens Proposals', async (href) => {
  await renderApp(href);

  expect(screen.getByRole('tab', { name: 'Proposals' })).toBeSelected();
  expect(await screen.findByText('No proposals yet')).toBeOnTheScreen();
});

test('a tab shows its segment', async () => {
  await renderApp('/workspace');

  await pressControl('tab', 'Hiring');

  expect(await screen.findByText('Find your crew')).toBeOnTheScreen();
});

test('application.new updates the badge of Hiring', async () => {
  const { api, emitEvent } = await renderApp('/workspace');

  api.records.summary.newApplicationCount = 3;
  await emitEvent({ type: 'application.new' });

  expect(await screen.findByRole('tab', { name: /^Hiring.*3/ })).toBeOnTheScreen();
});

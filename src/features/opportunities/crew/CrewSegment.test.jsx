import { screen, within } from '@testing-library/react-native';

import { buildOwnApplication } from '@test/fixtures/applications';
import { buildOpportunity } from '@test/fixtures/opportunities';
import { advanceTime, renderApp } from '@test/renderApp';
import { fillField, pressButton, pressControl } from '@test/userActions';

const recordist = buildOpportunity({ title: 'Sound recordist' });
const designer = buildOpportunity({
  title: 'Poster designer',
  kind: 'hiring',
  category: 'designer',
});

async function renderCrew(records) {
  const app = await renderApp('/workspace?segment=crew', {
    records: { opportunities: [recordist, designer], ...records },
  });
  await screen.findByText('Sound recordist');
  return app;
}

async function expectOnlyDesigner() {
  expect(await screen.findByText('Poster designer')).toBeOnTheScreen();
  expect(screen.queryByText('Sound recordist')).not.toBeOnTheScreen();
}

test('marks only the opportunities that the user applied to', async () => {
  await renderCrew({ ownApplications: [buildOwnApplication(recordist)] });

  const card = screen.getByRole('button', { name: /Sound recordist/ });
  expect(within(card).getByText('Applied')).toBeOnTheScreen();
  expect(screen.getAllByText('Applied')).toHaveLength(1);
});

test('filters by search text', async () => {
  await renderCrew();

  await fillField('Search open requests', ' poster ');
  await advanceTime(300);

  await expectOnlyDesigner();
});

test('filters by kind', async () => {
  await renderCrew();

  await pressControl('checkbox', 'Paid role');

  await expectOnlyDesigner();
});

test('filters by category', async () => {
  await renderCrew();

  await pressButton('Category');
  await pressControl('radio', 'Designer');

  await expectOnlyDesigner();
});

test('Clear filters restores the list after a search without matches', async () => {
  await renderCrew();
  await fillField('Search open requests', 'drone');

  await pressButton('Clear filters');

  expect(await screen.findByText('Sound recordist')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search open requests')).toHaveDisplayValue('');
});

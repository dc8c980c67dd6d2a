import { dragRow, getRowTitles, renderLibrary } from '@test/linkLibrary';
import { advanceTime } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';

const getPinButton = (title) => screen.getByRole('button', { name: `Pin ${title}` });

test('a failed change does not undo a later change that is still pending', async () => {
  const { api, resumeRequests } = await renderLibrary({
    paused: ['reorderLinks'],
    errors: { reorderLinks: 'internal_error' },
  });
  api.pause('updateLink');
  await dragRow(1, 2);
  await pressButton('Pin Showreel');

  await resumeRequests();
  await advanceTime(10);

  expect(getRowTitles().slice(1, 3)).toEqual(['Showreel', 'Instagram']);
  expect(getPinButton('Showreel')).toBeSelected();
});

test('the response to a change does not undo a later change that is still pending', async () => {
  const { api, resumeRequests } = await renderLibrary({ paused: ['reorderLinks'] });
  api.pause('updateLink');
  await dragRow(1, 2);
  await pressButton('Pin Showreel');

  await resumeRequests();
  await advanceTime(10);

  expect(getRowTitles().slice(1, 3)).toEqual(['Instagram', 'Showreel']);
  expect(getPinButton('Showreel')).toBeSelected();
});

test('overlapping changes that all fail restore the library without a refetch', async () => {
  const { api, resumeRequests } = await renderLibrary({
    paused: ['updateLink'],
    errors: { updateLink: 'network_error' },
  });
  api.setError('getLinkLibrary', 'network_error');
  await pressButton('Pin Showreel');
  await pressButton('Pin Rates');

  await resumeRequests();
  await advanceTime(10);

  expect(getPinButton('Showreel')).not.toBeSelected();
  expect(getPinButton('Rates')).not.toBeSelected();
});

test('changes reach the server one at a time, in order', async () => {
  const { api, resumeRequests } = await renderLibrary({ paused: ['updateLink'] });
  const getSentValues = () => api.getRequests('updateLink').map(({ body }) => body.pinned);
  await pressButton('Pin Showreel');
  await pressButton('Pin Showreel');
  expect(getSentValues()).toEqual([true]);

  await resumeRequests();

  expect(getSentValues()).toEqual([true, false]);
});

test('an unconfirmed change is not stored in the offline cache', async () => {
  const { restartApp } = await renderLibrary({ paused: ['updateLink'] });
  await pressButton('Pin Showreel');

  await restartApp('/links', { isOffline: true });

  expect(getPinButton('Showreel')).not.toBeSelected();
});

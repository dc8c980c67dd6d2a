import { buildLink } from '@test/fixtures/links';
import {
  dragRow,
  dropRow,
  getRow,
  getRowTitles,
  liftRow,
  moveRow,
  releaseRow,
  renderLibrary,
} from '@test/linkLibrary';
import { advanceTime } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

jest.mock('expo-haptics');

// The initial rows are: Social, Showreel, Instagram, Work, Portfolio, Rates, Ungrouped, Café shop.
const getFirstTitles = (count) => getRowTitles().slice(0, count);

test('a dropped link moves before the server responds', async () => {
  await renderLibrary({ paused: ['reorderLinks'] });
  await dragRow(1, 2);
  expect(getFirstTitles(3)).toEqual(['Social', 'Instagram', 'Showreel']);
});

test("a drop in another group saves that group's order in one request", async () => {
  const { api } = await renderLibrary();
  const [showreel, , portfolio, rates] = api.records.links;

  await dragRow(1, 4);

  const links = [portfolio, showreel, rates].map(({ id }) => ({ id, groupId: rates.groupId }));
  expect(api.getRequests('reorderLinks').map(({ body }) => body)).toEqual([{ links }]);
});

test('a link released exactly at its new offset is saved', async () => {
  const { api } = await renderLibrary();
  await liftRow(1);

  releaseRow(1, 2);
  await advanceTime(1000);

  expect(api.getRequests('reorderLinks')).toHaveLength(1);
});

test('an animated drop is saved only once', async () => {
  const { api } = await renderLibrary();

  await dragRow(1, 2);
  await advanceTime(1000);

  expect(api.getRequests('reorderLinks')).toHaveLength(1);
});

test('a link dropped above the first header becomes the first link of that group', async () => {
  await renderLibrary();
  await dragRow(5, 0);
  expect(getFirstTitles(3)).toEqual(['Social', 'Rates', 'Showreel']);
});

test('a link dropped under a collapsed group becomes its last link', async () => {
  await renderLibrary();
  await pressButton(/^Work,/);

  await dragRow(1, 3);
  expect(screen.getByText('Moved to Work')).toBeOnTheScreen();

  await pressButton(/^Work,/);
  expect(getRowTitles().slice(2, 6)).toEqual(['Work', 'Portfolio', 'Rates', 'Showreel']);
});

test('a link that another device added during a move appears', async () => {
  const { api } = await renderLibrary();
  api.records.links.push(buildLink({ title: 'Remote', groupId: api.records.linkGroups[0].id }));
  await dragRow(1, 2);
  expect(getFirstTitles(4)).toEqual(['Social', 'Instagram', 'Showreel', 'Remote']);
});

test('a refetch during a drag does not change which link moves', async () => {
  const { api, queryClient } = await renderLibrary();
  await liftRow(1);
  api.records.links.unshift(buildLink({ title: 'Remote', groupId: api.records.linkGroups[0].id }));
  queryClient.invalidateQueries();
  await advanceTime(10);

  await dropRow(1, 2);

  expect(getFirstTitles(4)).toEqual(['Social', 'Remote', 'Instagram', 'Showreel']);
});

test('lifting and dropping a link each play a haptic', async () => {
  await renderLibrary();
  await dragRow(1, 2);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(2);
});

describe('a screen reader', () => {
  test('moves the last link of a group into the next group', async () => {
    await renderLibrary();
    await moveRow('Instagram', 'moveDown');
    expect(getFirstTitles(5)).toEqual(['Social', 'Showreel', 'Work', 'Instagram', 'Portfolio']);
  });

  test('announces the new position', async () => {
    await renderLibrary();
    await moveRow('Portfolio', 'moveUp');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Moved to position 3 in Social',
    );
  });

  test('cannot move the first link up', async () => {
    await renderLibrary();
    expect(getRow('Showreel')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });
});

describe('a failed move', () => {
  test('restores the order and says so', async () => {
    await renderLibrary({ errors: { reorderLinks: 'internal_error' } });
    await dragRow(1, 2);
    expect(getFirstTitles(3)).toEqual(['Social', 'Showreel', 'Instagram']);
    expect(screen.getByText("Couldn't save. The previous order is back.")).toBeOnTheScreen();
  });

  test('can be retried after a timeout', async () => {
    const { api } = await renderLibrary({ paused: ['reorderLinks'] });
    await dragRow(1, 2);
    await advanceTime(15_100);

    api.pause('reorderLinks')();
    await pressButton('Retry');

    expect(api.getRequests('reorderLinks')).toHaveLength(2);
    expect(getFirstTitles(3)).toEqual(['Social', 'Instagram', 'Showreel']);
  });
});

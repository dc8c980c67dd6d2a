import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

const beforeReload = jest.fn();

async function applyDirection(direction, { currentDirection }) {
  I18nManager.isRTL = currentDirection === 'rtl';
  await layoutDirection.applyDirection(direction, { beforeReload });
}

beforeAll(() => {
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
});

test.each([
  ['ltr', 'rtl', true],
  ['rtl', 'ltr', false],
])(
  'a change from %s to %s sets both flags to %s and reloads',
  async (currentDirection, direction, expectedFlag) => {
    await applyDirection(direction, { currentDirection });

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(expectedFlag);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(expectedFlag);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  },
);

test('the current direction causes no reload', async () => {
  await applyDirection('rtl', { currentDirection: 'rtl' });

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('beforeReload runs before the reload', async () => {
  await applyDirection('rtl', { currentDirection: 'ltr' });

  expect(beforeReload.mock.invocationCallOrder[0]).toBeLessThan(
    reloadAppAsync.mock.invocationCallOrder[0],
  );
});

test('a reload that had no effect is not repeated', async () => {
  await applyDirection('rtl', { currentDirection: 'ltr' });
  await applyDirection('rtl', { currentDirection: 'ltr' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

import { screen, userEvent, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, renderWithProviders } from '@test/renderApp';

import { Button } from '../controls/Button';
import { Sheet } from './Sheet';
import { useToast } from './useToast';

function ToastButton({ action }) {
  const showToast = useToast();
  return <Button title="Save" onPress={() => showToast({ message: 'Saved', action })} />;
}

async function renderToast(element = <ToastButton />) {
  await renderWithProviders(element);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('announces its message', async () => {
  await renderToast();

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Saved']]);
});

test('disappears after three seconds', async () => {
  await renderToast();
  expect(screen.getByRole('status')).toHaveTextContent('Saved');

  await advanceTime(3000);

  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});

test('runs its action and disappears', async () => {
  const onPress = jest.fn();
  await renderToast(<ToastButton action={{ title: 'Undo', onPress }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('status')).not.toBeOnTheScreen();
});

test('renders inside the native modal of an open sheet', async () => {
  await renderToast(
    <Sheet visible title="Note">
      <ToastButton />
    </Sheet>,
  );

  expect(within(screen.getByLabelText('Note')).getByRole('status')).toBe(screen.getByText('Saved'));
});

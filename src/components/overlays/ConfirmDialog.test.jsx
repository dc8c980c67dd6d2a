import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';

import { renderWithProviders } from '@test/renderApp';

import { Button } from '../controls/Button';
import { useConfirm } from './ConfirmDialog';
import { Sheet } from './Sheet';

const OPTIONS = { title: 'Delete link?', confirmTitle: 'Delete' };

function ConfirmButton({ onResult }) {
  const confirm = useConfirm();
  return <Button title="Remove" onPress={() => confirm(OPTIONS).then(onResult)} />;
}

function ClosingSheet() {
  const confirm = useConfirm();
  const [isVisible, setIsVisible] = useState(true);

  function closeAndConfirm() {
    setIsVisible(false);
    confirm(OPTIONS);
  }

  return (
    <Sheet title="Link" visible={isVisible}>
      <Button title="Remove" onPress={closeAndConfirm} />
    </Sheet>
  );
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves the confirmation to %s', async (buttonName, expectedResult) => {
  const onResult = jest.fn();
  await renderWithProviders(<ConfirmButton onResult={onResult} />);
  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
});

test('is cancelled when the route changes', async () => {
  const onResult = jest.fn();
  await renderWithProviders(<ConfirmButton onResult={onResult} />);
  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  act(() => router.push('/edit-profile'));

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});

test('waits for a closing sheet before it is presented', async () => {
  await renderWithProviders(<ClosingSheet />);

  await userEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(screen.queryByText('Delete link?')).not.toBeOnTheScreen();
  expect(await screen.findByText('Delete link?')).toBeOnTheScreen();
});

import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { advanceTime, renderWithProviders } from '@test/renderApp';

import { Text } from '../base/Text';
import { Button } from '../controls/Button';
import { ActionSheet } from './ActionSheet';
import { Sheet } from './Sheet';

const DISMISSAL_MS = 300;

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const pressAndroidBack = (modalLabel) =>
  fireEvent(screen.getAllByLabelText(modalLabel)[0], 'requestClose');

function OpenSheet({ Component = Sheet, ...sheetProps }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <Component title="Note" visible={isVisible} onClose={() => setIsVisible(false)} {...sheetProps}>
      {isVisible && <Text>Content</Text>}
    </Component>
  );
}

function SiblingSheets() {
  const [title, setTitle] = useState('First');
  return (
    <>
      <Sheet title="Second" visible={title === 'Second'} />
      <Sheet title="First" visible={title === 'First'}>
        <Button title="Next" onPress={() => setTitle('Second')} />
      </Sheet>
    </>
  );
}

test("Android's back button closes the sheet", async () => {
  await renderWithProviders(<OpenSheet />);

  pressAndroidBack('Note');
  await advanceTime(DISMISSAL_MS);

  expect(screen.queryByRole('heading', { name: 'Note' })).not.toBeOnTheScreen();
});

test('keeps its last content during the exit animation', async () => {
  await renderWithProviders(<OpenSheet />);

  pressAndroidBack('Note');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

test('calls onDismiss only after the sheet is gone', async () => {
  const onDismiss = jest.fn();
  await renderWithProviders(<OpenSheet onDismiss={onDismiss} />);

  pressAndroidBack('Note');
  expect(onDismiss).not.toHaveBeenCalled();

  await advanceTime(DISMISSAL_MS);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('presents a sibling sheet only after the first is gone', async () => {
  await renderWithProviders(<SiblingSheets />);

  await pressButton('Next');
  expect(screen.queryByRole('heading', { name: 'Second' })).not.toBeOnTheScreen();

  await advanceTime(DISMISSAL_MS);
  expect(screen.getByRole('heading', { name: 'Second' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'First' })).not.toBeOnTheScreen();
});

test('closes a dirty sheet after Discard', async () => {
  await renderWithProviders(<OpenSheet isDirty />);

  await pressButton('Close');
  await pressButton('Discard');
  await advanceTime(DISMISSAL_MS);
  await advanceTime(DISMISSAL_MS);

  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

test("Android's back button closes only the dialog above a dirty sheet", async () => {
  await renderWithProviders(<OpenSheet isDirty />);
  await pressButton('Close');

  pressAndroidBack('Discard changes?');
  await advanceTime(DISMISSAL_MS);
  await advanceTime(DISMISSAL_MS);

  expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  expect(screen.getByText('Content')).toBeOnTheScreen();
});

describe('ActionSheet', () => {
  test('runs an action once, after the sheet is gone', async () => {
    const onPress = jest.fn();
    await renderWithProviders(
      <OpenSheet Component={ActionSheet} actions={[{ title: 'Edit', onPress }]} />,
    );

    await pressButton('Edit');
    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
    expect(onPress).not.toHaveBeenCalled();

    await advanceTime(DISMISSAL_MS);
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('marks the selected option', async () => {
    const actions = [
      { title: 'Newest', selected: true },
      { title: 'Oldest', selected: false },
    ];
    await renderWithProviders(<OpenSheet Component={ActionSheet} actions={actions} />);

    expect(screen.getByRole('radio', { name: 'Newest' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Oldest' })).not.toBeChecked();
  });
});

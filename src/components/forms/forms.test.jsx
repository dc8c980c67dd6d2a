import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';

import { advanceTime, renderWithProviders } from '@test/renderApp';

import { Sheet } from '../overlays/Sheet';
import { SearchField } from './SearchField';
import { TextField } from './TextField';

function ControlledField({ Field, ...fieldProps }) {
  const [value, setValue] = useState('');
  return <Field value={value} onChangeText={setValue} {...fieldProps} />;
}

test('TextField keeps input past maxCount and shows the excess', async () => {
  await renderWithProviders(<ControlledField Field={TextField} label="Bio" maxCount={3} />);

  await userEvent.paste(screen.getByLabelText('Bio'), 'Hi 🎬!');

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Hi 🎬!');
  expect(screen.getByText('5 / 3')).toBeOnTheScreen();
});

test('TextField shows the error instead of the hint', async () => {
  await renderWithProviders(<TextField label="Name" hint="Public" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  expect(screen.queryByText('Public')).not.toBeOnTheScreen();
});

test('TextField announces its error', async () => {
  await renderWithProviders(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('autoFocus in a Sheet waits until the sheet has opened', async () => {
  await renderWithProviders(
    <Sheet visible title="Rename">
      <TextField label="Name" autoFocus />
    </Sheet>,
  );
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);

  await advanceTime(200);

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

test('Clear empties a SearchField', async () => {
  await renderWithProviders(<ControlledField Field={SearchField} placeholder="Search" />);
  await userEvent.type(screen.getByRole('searchbox', { name: 'Search' }), 'em');

  await userEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

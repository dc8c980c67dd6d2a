import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '@test/renderApp';

import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { SegmentedControl } from './SegmentedControl';
import { SwitchRow } from './SwitchRow';

test('a loading Button is busy and ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button title="Save" loading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('SwitchRow reports the opposite value', async () => {
  const onValueChange = jest.fn();
  await renderWithProviders(<SwitchRow title="Public" value onValueChange={onValueChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Public', checked: true }));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('Checkbox reports the opposite value', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<Checkbox label="Keep" checked={false} onChange={onChange} />);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Keep', checked: false }));

  expect(onChange).toHaveBeenCalledWith(true);
});

describe('SegmentedControl', () => {
  const segments = [
    { value: 'new', label: 'New', count: 1200 },
    { value: 'inbox', label: 'Inbox', badgeCount: 3 },
  ];

  test('names each tab with its count or badge', async () => {
    await renderWithProviders(<SegmentedControl segments={segments} value="new" />);

    expect(screen.getByRole('tab', { name: 'New 1,200' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Inbox, 3 new' })).not.toBeSelected();
  });

  test('reports only a press on another segment', async () => {
    const onChange = jest.fn();
    await renderWithProviders(
      <SegmentedControl segments={segments} value="new" onChange={onChange} />,
    );

    await userEvent.press(screen.getByRole('tab', { name: 'New 1,200' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Inbox, 3 new' }));

    expect(onChange.mock.calls).toEqual([['inbox']]);
  });
});

import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';

import { renderApp, renderWithProviders } from '@test/renderApp';

import { Text } from '../base/Text';
import { Sheet } from '../overlays/Sheet';
import { FormScreen } from './FormScreen';
import { Screen } from './Screen';

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 47, bottom: 34, left: 0, right: 0 }),
}));

/** The props of the top screen's scroll view. Home stays mounted below other screens. */
const getScrollViewProps = () => screen.UNSAFE_getAllByType(ScrollView).at(-1).props;

/** Sums the inline style `property` over the native views around `text`. */
function sumAncestorStyle(text, property) {
  let total = 0;
  for (let element = screen.getByText(text); element; element = element.parent) {
    if (element.type === 'View') total += StyleSheet.flatten(element.props.style)?.[property] ?? 0;
  }
  return total;
}

test('Screen keeps its header below the status bar', async () => {
  await renderWithProviders(<Screen header={<Text>Header</Text>} />);

  expect(sumAncestorStyle('Header', 'paddingTop')).toBe(47);
});

test('Screen scrolls its content clear of the home indicator', async () => {
  await renderWithProviders(<Screen />);

  expect(getScrollViewProps().contentContainerStyle.paddingBottom).toBe(50);
});

test('a list on a tab scrolls its last row clear of the tab bar', async () => {
  await renderApp('/');

  const { contentContainerStyle } = getScrollViewProps();
  expect(contentContainerStyle.paddingBottom).toBe(120);
});

test('FormScreen scrolls the focused input clear of the keyboard and the footer', async () => {
  await renderWithProviders(<FormScreen footer={<Text>Footer</Text>} />);

  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 100 } } });

  expect(getScrollViewProps().bottomOffset).toBe(148);
});

test('Sheet stays between the status bar and the home indicator', async () => {
  await renderWithProviders(<Sheet visible title="Note" footer={<Text>Footer</Text>} />);

  expect(sumAncestorStyle('Footer', 'paddingTop')).toBe(63);
  expect(sumAncestorStyle('Footer', 'paddingBottom')).toBe(50);
});

test('Sheet moves its footer above the keyboard', async () => {
  await renderWithProviders(<Sheet visible title="Note" footer={<Text>Footer</Text>} />);

  const keyboardAvoidingView = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(within(keyboardAvoidingView).getByText('Footer')).toBeOnTheScreen();
});

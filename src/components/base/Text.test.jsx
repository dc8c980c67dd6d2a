import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { i18n } from '@/i18n';

import { Text } from './Text';

beforeEach(() => i18n.changeLanguage('en'));

test('sets Latin text in Inter', () => {
  render(<Text variant="title">Maya</Text>);

  expect(screen.getByText('Maya')).toHaveStyle({ fontFamily: 'Inter_700Bold', lineHeight: 27 });
});

test.each(['مايا', 'माया'])('sets %s in the system font without letter spacing', (text) => {
  render(<Text variant="title">{text}</Text>);

  expect(screen.getByText(text)).toHaveStyle({
    fontFamily: undefined,
    fontWeight: '700',
    letterSpacing: undefined,
    lineHeight: 34,
  });
});

test('leaves the alignment of Arabic to I18nManager when the layout is mirrored', async () => {
  const isRtlProperty = jest.replaceProperty(I18nManager, 'isRTL', true);
  await i18n.changeLanguage('ar');
  render(<Text>Maya</Text>);
  isRtlProperty.restore();

  expect(screen.getByText('Maya')).toHaveStyle({ textAlign: 'left' });
});

test('aligns to the right in Arabic while I18nManager does not mirror', async () => {
  await i18n.changeLanguage('ar');
  render(<Text>Maya</Text>);

  expect(screen.getByText('Maya')).toHaveStyle({ textAlign: 'right' });
});

test('keeps a handle left to right in Arabic', async () => {
  await i18n.changeLanguage('ar');
  render(<Text ltr>@maya</Text>);

  expect(screen.getByText('@maya')).toHaveStyle({ writingDirection: 'ltr' });
});

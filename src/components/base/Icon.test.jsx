import { render, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { Icon } from './Icon';

jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: () => null }));

test.each([
  ['chevron-forward', 'ar', [{ scaleX: -1 }]],
  ['arrow-back', 'ar', [{ scaleX: -1 }]],
  ['checkmark', 'ar', undefined],
  ['chevron-forward', 'en', undefined],
])('%s in %s has the transform %j', async (name, language, expectedTransform) => {
  await i18n.changeLanguage(language);
  render(<Icon name={name} />);

  expect(screen.toJSON().props.style?.transform).toEqual(expectedTransform);
});

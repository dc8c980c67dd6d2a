import { Platform } from 'react-native';

import { buildPlace } from '@test/fixtures/places';

import { buildMapsUrl } from './buildMapsUrl';

it('escapes the characters that delimit the label', () => {
  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?ll=1.5,-2&q=Caf%C3%A9%20%28A%26B%29%20%231',
    android: 'geo:1.5,-2?q=1.5,-2(Caf%C3%A9%20%28A%26B%29%20%231)',
  });

  expect(buildMapsUrl(buildPlace({ name: 'Café (A&B) #1', lat: 1.5, lng: -2 }))).toBe(expectedUrl);
});

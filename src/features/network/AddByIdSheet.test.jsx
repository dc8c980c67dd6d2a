import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { buildProfile } from '@test/fixtures/profile';
import { renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const renderNetwork = () => renderApp('/network', { records: { profiles: [buildProfile()] } });

async function submitId(input, buttonName = 'Open profile') {
  await pressButton('Add by ID');
  await fillField('Octavo ID', input);
  await pressButton(buttonName);
}

it('opens the profile of a lower-case, hyphenated ID', async () => {
  await renderNetwork();

  await submitId(' r4tw-8nb3 ');

  expect(screen).toHavePathname('/p/R4TW8NB3');
});

it.each([
  ['', 'Type or paste an ID.'],
  ['R4TW 8NB', 'An ID has 8 characters. This one has 7.'],
  ['R4TW 8NB0', 'IDs never contain O, I, 0 or 1. Check for a similar character.'],
  ['R4TW/8NB3', 'IDs only use the letters A–Z and the digits 2–9.'],
])('explains why %j is not an ID', async (input, expectedMessage) => {
  await renderNetwork();

  await submitId(input);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('pastes the ID of a copied profile code', async () => {
  Clipboard.getStringAsync.mockResolvedValue('Add me: app://p/R4TW8NB3');
  await renderNetwork();
  await pressButton('Add by ID');

  await pressButton('Paste');

  expect(screen.getByLabelText('Octavo ID')).toHaveDisplayValue('R4TW8NB3');
});

it.each([
  ['keeps an ID whose profile is unavailable', 'R4TW8NB4', 'R4TW8NB4'],
  ['clears an ID whose profile loaded', 'R4TW8NB3', ''],
])('%s', async (_description, input, expectedValue) => {
  await renderNetwork();
  await submitId(input);
  await pressButton('Back');

  await pressButton('Add by ID');

  expect(screen.getByLabelText('Octavo ID')).toHaveDisplayValue(expectedValue);
});

describe('an ID saved while offline', () => {
  beforeEach(async () => {
    const { setOffline } = await renderNetwork();
    await setOffline(true);
    await submitId('r4tw8nb3', 'Save for later');
    await setOffline(false);
  });

  it('stays listed after its profile was opened', async () => {
    await pressButton('Open');
    await pressButton('Back');

    expect(screen.getByText('R4TW 8NB3')).toBeOnTheScreen();
  });

  it('leaves the list once the contact is added', async () => {
    await pressButton('Open');
    await pressButton('Add contact');
    await pressButton('Back');

    expect(screen.queryByText('Scanned while offline')).toBeNull();
  });

  it('can be removed', async () => {
    await pressButton('Remove R4TW 8NB3');

    expect(screen.queryByText('R4TW 8NB3')).toBeNull();
  });

  it('returns on Undo', async () => {
    await pressButton('Remove R4TW 8NB3');
    await pressButton('Undo');

    expect(screen.getByText('R4TW 8NB3')).toBeOnTheScreen();
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components';
import { buildLink } from '@test/fixtures/links';
import { buildUser } from '@test/fixtures/user';
import { advanceTime, renderApp, renderWithProviders } from '@test/renderApp';

import { useSignOut } from './useSignOut';

const DAY_MS = 24 * 60 * 60 * 1000;
const CACHE_WRITE_DELAY_MS = 2500;

function SignOutButton() {
  return <Button title="Sign out" onPress={useSignOut()} />;
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(CACHE_WRITE_DELAY_MS);
}

async function expectWipedDevice({ eventServer, queryClient, services }) {
  expect(screen).toHavePathname('/sign-in');
  expect(await services.tokenStorage.readSession()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueriesData({}).filter(([, data]) => data !== undefined)).toEqual([]);
  expect(services.clearCachedFiles).toHaveBeenCalled();
  expect(eventServer.openSockets.size).toBe(0);
}

describe('sign-out', () => {
  test('revokes the session and wipes the device', async () => {
    const app = await renderWithProviders(<SignOutButton />);

    await pressButton('Sign out');

    expect(app.api.getRequests('deleteSession')).toHaveLength(1);
    await expectWipedDevice(app);
  });

  test('wipes the device while offline', async () => {
    const app = await renderWithProviders(<SignOutButton />);
    await app.setOffline(true);

    await pressButton('Sign out');

    await expectWipedDevice(app);
  });

  test("leaves nothing for the next user's screens", async () => {
    const records = { links: [buildLink({ title: 'Showreel', isPublic: true })] };
    const { api } = await renderWithProviders(<SignOutButton />, { records });
    await pressButton('Sign out');
    api.records.user = buildUser({
      id: '11111111-1111-4111-8111-111111111111',
      displayName: 'Ana',
    });
    api.pause('getLinkLibrary');

    await pressButton('Continue with Google');

    expect(screen.getByText('Ana')).toBeOnTheScreen();
    expect(screen.queryByText('Showreel')).toBeNull();
  });
});

describe('a revoked session', () => {
  test('wipes the device at the next 401 and says so', async () => {
    const app = await renderApp('/');
    app.api.setError('getSummary', 'unauthorized');

    await app.emitEvent({ type: 'contact.added' });
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await expectWipedDevice(app);
    expect(
      screen.getByText("You've been signed out. Sign in again to continue."),
    ).toBeOnTheScreen();
  });

  test('is noticed when the server closes the socket', async () => {
    const app = await renderApp('/');
    app.api.setError('getCurrentUser', 'unauthorized');

    app.eventServer.closeSockets();
    await advanceTime(CACHE_WRITE_DELAY_MS);

    await expectWipedDevice(app);
  });
});

describe('a stored session', () => {
  test('survives a restart', async () => {
    const { restartApp } = await renderApp('/', { user: null });
    await pressButton('Continue with Google');

    await restartApp('/');

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });

  test('resumes Onboarding', async () => {
    await renderApp('/', { user: { shortId: null } });

    expect(screen).toHavePathname('/onboarding');
  });

  test('without a cached user offers Retry during an outage', async () => {
    const { api } = await renderApp('/', { errors: { getCurrentUser: 'service_unavailable' } });
    api.clearError('getCurrentUser');

    await pressButton('Retry');

    expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  });

  test('that cannot be read leads to Sign-in', async () => {
    const tokenStorage = {
      readSession: () => Promise.reject(new Error('Keystore key is invalid')),
    };

    await renderApp('/', { services: { tokenStorage } });

    expect(screen).toHavePathname('/sign-in');
  });
});

describe('returning to the foreground', () => {
  async function returnAfter(durationMs, { setForeground }) {
    await setForeground(false);
    jest.setSystemTime(Date.now() + durationMs);
    await setForeground(true);
  }

  test('renews and stores a token that is a day old', async () => {
    const app = await renderApp('/');

    await returnAfter(DAY_MS, app);

    expect(app.api.getRequests('refreshSession')).toHaveLength(1);
    expect((await app.services.tokenStorage.readSession()).token).not.toBe('token');
  });

  test('keeps Onboarding open although the server has assigned the ID', async () => {
    const app = await renderApp('/', { user: { shortId: null } });
    app.api.records.user.shortId = 'K7M2QX9D';

    await returnAfter(DAY_MS / 2, app);
    await app.setOffline(true);
    await app.setOffline(false);
    await advanceTime(10);

    expect(screen).toHavePathname('/onboarding');
  });

  test('keeps a newer token', async () => {
    const app = await renderApp('/');

    await returnAfter(DAY_MS / 2, app);

    expect(app.api.getRequests('refreshSession')).toEqual([]);
  });

  test('keeps the session when its renewal fails', async () => {
    const app = await renderApp('/', { errors: { refreshSession: 'service_unavailable' } });

    await returnAfter(DAY_MS, app);

    expect(screen).toHavePathname('/');
    expect((await app.services.tokenStorage.readSession()).token).toBe('token');
  });
});

test.each([
  ['Europe/Lisbon', [{ body: { timeZone: 'UTC' } }]],
  ['UTC', []],
])('on a UTC device, the stored time zone %s causes the updates %j', async (timeZone, expected) => {
  const { api } = await renderApp('/', { user: { timeZone } });

  expect(api.getRequests('updateSettings')).toMatchObject(expected);
});

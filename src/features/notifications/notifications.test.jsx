import { act, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components';
import { advanceTime, renderApp, renderWithProviders } from '@test/renderApp';

import { openApi } from '../../../dev/contract';
import { createFakePush } from '../../../dev/push.fake';
import { getChangedQueryKeys } from './events';
import { useEnableNotifications } from './useEnableNotifications';

const RECORD_ID = '11111111-1111-4111-8111-111111111111';

test.each(openApi.components.schemas.EventType.enum)('%s invalidates a resource', (type) => {
  expect(getChangedQueryKeys({ type })).not.toEqual([]);
});

describe('the event socket', () => {
  test('connects with the session token', async () => {
    const { eventServer } = await renderApp('/');

    expect([...eventServer.openSockets]).toMatchObject([
      { url: 'wss://api.example.com/events', token: 'token' },
    ]);
  });

  test.each([
    ['contact.added', '/network?segment=addedMe', 'listAddedMe'],
    ['proposal.new', '/workspace?segment=proposals', 'listProposals'],
    ['application.new', '/workspace?segment=hiring', 'listOwnOpportunities'],
    ['application.updated', '/applications', 'listOwnApplications'],
    ['proposal.new', '/', 'getSummary'],
  ])('on %s at %s, repeats %s', async (type, href, operationId) => {
    const { api, emitEvent } = await renderApp(href);

    await emitEvent({ type });

    expect(api.getRequests(operationId)).toHaveLength(2);
  });

  test('ignores an unknown event type', async () => {
    const { api, emitEvent } = await renderApp('/');
    const requestCount = api.requestLog.length;

    await emitEvent({ type: 'badge.awarded' });

    expect(api.requestLog).toHaveLength(requestCount);
  });

  test('reconnects and refetches after a disconnect', async () => {
    const { api, eventServer } = await renderApp('/');

    eventServer.closeSockets();
    await advanceTime(1000);

    expect(eventServer.openSockets.size).toBe(1);
    expect(api.getRequests('getSummary')).toHaveLength(2);
  });

  test('is open only in the foreground', async () => {
    const { eventServer, setForeground } = await renderApp('/');

    await setForeground(false);
    expect(eventServer.openSockets.size).toBe(0);

    await setForeground(true);
    expect(eventServer.openSockets.size).toBe(1);
  });

  test('is open only while online', async () => {
    const { eventServer, setOffline } = await renderApp('/');

    await setOffline(true);
    expect(eventServer.openSockets.size).toBe(0);

    await setOffline(false);
    expect(eventServer.openSockets.size).toBe(1);
  });
});

describe('a notification', () => {
  async function emitMessage({ push }, message) {
    act(() => push.emitMessage(message));
    await advanceTime(10);
  }

  test.each([
    [{ type: 'contact.added' }, '/network?segment=addedMe'],
    [{ type: 'proposal.new', proposalId: RECORD_ID }, `/proposals/${RECORD_ID}`],
    [
      { type: 'application.new', opportunityId: RECORD_ID },
      `/opportunities/${RECORD_ID}/applicants`,
    ],
    [{ type: 'application.updated', applicationId: RECORD_ID }, '/applications'],
    [{ type: 'insights.weekly' }, '/workspace?segment=insights'],
  ])('for %j opens %s', async (event, expectedHref) => {
    const { services } = await renderApp('/');

    await emitMessage(services, { event, wasOpened: true });

    expect(screen).toHavePathnameWithParams(expectedHref);
  });

  test('that only arrives does not navigate', async () => {
    const { services } = await renderApp('/');

    await emitMessage(services, { event: { type: 'contact.added' }, wasOpened: false });

    expect(screen).toHavePathname('/');
  });
});

describe('the device token', () => {
  const notificationPrefs = {
    connections: false,
    proposals: true,
    applications: false,
    weekly: false,
  };

  function EnableButton({ onResult }) {
    const enableNotifications = useEnableNotifications();
    return <Button title="Enable" onPress={async () => onResult(await enableNotifications())} />;
  }

  test.each([
    ['is registered at start when a notification is on', { notificationPrefs }, 'push-1', 'push-1'],
    ['is not registered while every notification is off', {}, 'push-1', null],
    ['is not registered when the device has none', { notificationPrefs }, null, null],
  ])('%s', async (description, user, token, expectedToken) => {
    const { api } = await renderApp('/', { user, services: { push: createFakePush({ token }) } });

    expect(api.records.deviceToken).toBe(expectedToken);
  });

  test.each([
    [true, 'push-1'],
    [false, null],
  ])('after the permission result %s is %s', async (isPermissionGranted, expectedToken) => {
    const onResult = jest.fn();
    const services = { push: createFakePush({ isPermissionGranted, token: 'push-1' }) };
    const { api } = await renderWithProviders(<EnableButton onResult={onResult} />, { services });

    await userEvent.press(screen.getByRole('button', { name: 'Enable' }));
    await advanceTime(10);

    expect(onResult).toHaveBeenCalledWith(isPermissionGranted);
    expect(api.records.deviceToken).toBe(expectedToken);
  });
});

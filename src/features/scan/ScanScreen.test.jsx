import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import { buildProfile } from '@test/fixtures/profile';
import { advanceTime, renderApp } from '@test/renderApp';
import { pressButton } from '@test/userActions';

jest.mock('expo-haptics');
jest.mock('expo-camera', () => {
  const { createPermissionHook } = require('expo');
  const { View } = require('react-native');
  const getCameraPermissionsAsync = jest.fn();
  const requestCameraPermissionsAsync = jest.fn();
  return {
    Camera: { getCameraPermissionsAsync, requestCameraPermissionsAsync },
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: createPermissionHook({
      getMethod: getCameraPermissionsAsync,
      requestMethod: requestCameraPermissionsAsync,
    }),
  };
});

const PROFILE_CODE = 'app://p/R4TW8NB3';
const GRANTED = { status: 'granted', granted: true };
const DENIED = { status: 'denied', granted: false };

function renderScan({ permission = GRANTED, ...options } = {}) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  return renderApp('/scan', { records: { profiles: [buildProfile()] }, ...options });
}

async function scanCode(data, { detectionCount = 1 } = {}) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  await act(async () => {
    for (let index = 0; index < detectionCount; index += 1) onBarcodeScanned({ type: 'qr', data });
  });
  await advanceTime(10);
}

describe('scanning', () => {
  it('adds a scanned profile with the source "scan"', async () => {
    const { api } = await renderScan();

    await scanCode(PROFILE_CODE);
    await pressButton('Add contact');

    expect(api.getRequests('addContact')).toMatchObject([
      { params: { shortId: 'R4TW8NB3' }, body: { source: 'scan' } },
    ]);
  });

  it('gives one result for repeated detections of a code', async () => {
    const { api } = await renderScan();

    await scanCode(PROFILE_CODE, { detectionCount: 5 });

    expect(api.getRequests('getProfile')).toHaveLength(1);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('releases the camera while the profile is open', async () => {
    await renderScan();

    await scanCode(PROFILE_CODE);

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  it('ignores the code that is still in view on return', async () => {
    await renderScan();
    await scanCode(PROFILE_CODE);
    await pressButton('Back');

    await scanCode(PROFILE_CODE);

    expect(screen).toHavePathname('/scan');
  });

  it('reads the same code again 3 seconds after the return', async () => {
    await renderScan();
    await scanCode(PROFILE_CODE);
    await pressButton('Back');

    await advanceTime(3000);
    await scanCode(PROFILE_CODE);

    expect(screen).toHavePathname('/p/R4TW8NB3');
  });

  it('reads another code at once on return', async () => {
    await renderScan();
    await scanCode(PROFILE_CODE);
    await pressButton('Back');

    await scanCode('app://p/ABCD2345');

    expect(screen).toHavePathname('/p/ABCD2345');
  });

  it('shows "Not a profile code" for other content', async () => {
    await renderScan();

    await scanCode('https://example.com');

    expect(screen.getByRole('alert', { name: 'Not a profile code' })).toBeOnTheScreen();
  });

  it('hides the message once the other code has left the view', async () => {
    await renderScan();
    await scanCode('https://example.com');

    await advanceTime(3000);

    expect(screen.queryByText('Not a profile code')).toBeNull();
  });

  it('ignores codes while an ID is being typed', async () => {
    await renderScan();
    await pressButton('Type ID instead');

    const camera = screen.getByTestId('camera', { includeHiddenElements: true });
    await act(async () => camera.props.onBarcodeScanned({ data: PROFILE_CODE }));

    expect(screen).toHavePathname('/scan');
  });

  it('turns the torch on', async () => {
    await renderScan();

    await pressButton('Flashlight');

    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
  });
});

describe('without a connection', () => {
  it('keeps the ID across a restart', async () => {
    const { setOffline, restartApp } = await renderScan();
    await setOffline(true);

    await scanCode(PROFILE_CODE);
    await restartApp('/network', { isOffline: true });

    expect(screen.getByRole('heading', { name: 'Scanned while offline' })).toBeOnTheScreen();
    expect(screen.getByText('R4TW 8NB3')).toBeOnTheScreen();
  });

  it('sends nothing for the scan after reconnecting', async () => {
    const { api, setOffline } = await renderScan();
    await setOffline(true);

    await scanCode(PROFILE_CODE);
    await setOffline(false);

    expect([...api.getRequests('getProfile'), ...api.getRequests('addContact')]).toEqual([]);
  });

  it('keeps the ID when the profile request gets no response', async () => {
    await renderScan({ errors: { getProfile: 'network_error' } });

    await scanCode(PROFILE_CODE);
    await pressButton('Back');

    expect(screen.getByRole('alert', { name: 'R4TW 8NB3 saved in Network' })).toBeOnTheScreen();
  });

  it.each([
    ['loaded', {}],
    ['is unavailable', { getProfile: 'profile_unavailable' }],
  ])('does not keep the ID of a profile that %s', async (_description, errors) => {
    await renderScan({ errors });

    await scanCode(PROFILE_CODE);
    await pressButton('Back');

    expect(screen.queryByText(/saved in Network/)).toBeNull();
  });
});

describe('camera access', () => {
  it('opens the system settings when access is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderScan({ permission: DENIED });

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('offers the ID field when access is denied', async () => {
    await renderScan({ permission: DENIED });

    await pressButton('Type ID instead');

    expect(screen.getByLabelText('Octavo ID')).toBeOnTheScreen();
  });

  it('starts the camera when access was granted in the system settings', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    await renderScan({ permission: DENIED });
    Camera.getCameraPermissionsAsync.mockResolvedValue(GRANTED);

    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  it('mounts the camera again on Retry after it failed to start', async () => {
    await renderScan();
    fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'in use' });

    await pressButton('Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { queryKeys } from '@/api/queryKeys';
import { advanceTime, renderApp } from '@test/renderApp';

// Other tests ignore class names. These compile them as Metro does, and run NativeWind's phone
// runtime, which shares no code with the CSS that the browser tests see.
let css;

beforeAll(() => {
  css = execFileSync('npx', ['tailwindcss', '--input', 'src/global.css'], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  setupAllComponents();
});

beforeEach(() => registerCSS(css, { inlineRem: 16 }));

const getButton = (name) => screen.getByRole('button', { name });

test('a class resolves to the color of the current theme', async () => {
  const { api, queryClient } = await renderApp('/');
  expect(getButton('Share')).toHaveStyle({ backgroundColor: '#2563EB' });

  act(() =>
    queryClient.setQueryData(queryKeys.currentUser, { ...api.records.user, theme: 'indigo' }),
  );
  await advanceTime(0);

  expect(getButton('Share')).toHaveStyle({ backgroundColor: '#5B5BEA' });
});

test('the theme reaches the content of a native modal', async () => {
  await renderApp('/edit-profile', { user: { theme: 'indigo' } });

  await userEvent.press(getButton('Add photo'));

  expect(getButton('Close')).toHaveStyle({ backgroundColor: '#2E2F72' });
});

test('the exported view of Share is white in Indigo', async () => {
  const { services } = await renderApp('/share', { user: { theme: 'indigo' } });

  await userEvent.press(getButton('Share image'));

  const [viewRef] = services.imageExporter.shareImage.mock.lastCall;
  expect(viewRef.current.props.style).toMatchObject({ backgroundColor: '#FFFFFF' });
});

test('an icon button measures 44 points', async () => {
  await renderApp('/');

  expect(getButton('Settings')).toHaveStyle({ width: 44, height: 44 });
});

test('a button dims while it is pressed', async () => {
  await renderApp('/');

  fireEvent(getButton('Share'), 'pressIn');

  expect(getButton('Share').props.style.opacity).toBeCloseTo(0.6);
});

test('an input combines its classes with its inline style', async () => {
  await renderApp('/edit-profile');

  expect(screen.getByLabelText('Name')).toHaveStyle({ minHeight: 48, fontSize: 16 });
});

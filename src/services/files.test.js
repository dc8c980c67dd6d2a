import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { clearCachedFiles, createUploadFile, fileExporter } from './files';
import { imageExporter } from './imageExporter';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('PNG content') }));

const viewRef = { current: {} };

function readFile(uri) {
  return new File(uri).text();
}

test('shareJson shares a named JSON file', async () => {
  await fileExporter.shareJson({ name: 'Maya' }, { fileName: 'data.json' });

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/data\.json$/);
  expect(mimeType).toBe('application/json');
  expect(JSON.parse(await readFile(uri))).toEqual({ name: 'Maya' });
});

test('a second export replaces the file', async () => {
  await fileExporter.shareJson({ name: 'Maya Okafor' }, { fileName: 'data.json' });

  await fileExporter.shareJson({}, { fileName: 'data.json' });

  expect(await readFile(shareAsync.mock.lastCall[0])).toBe('{}');
});

test('shareImage shares a named PNG file of the view', async () => {
  await imageExporter.shareImage(viewRef, { fileName: 'code.png' });

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/\/code\.png$/);
  expect(mimeType).toBe('image/png');
  expect(await readFile(uri)).toBe('PNG content');
});

test('saveImage adds the PNG to the library with write-only permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await imageExporter.saveImage(viewRef, { fileName: 'code.png' })).toBe('saved');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(await readFile(Asset.create.mock.lastCall[0])).toBe('PNG content');
});

test('saveImage saves nothing without permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imageExporter.saveImage(viewRef, { fileName: 'code.png' })).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('createUploadFile returns the name and bytes that expo/fetch reads from a form part', async () => {
  const photo = new File(Paths.cache, 'photo.jpg');
  photo.write('abc');

  const part = await createUploadFile(photo.uri);

  expect(part.name).toBe('photo.jpg');
  expect([...(await part.bytes())]).toEqual([97, 98, 99]);
});

test('clearCachedFiles deletes exports and downloaded photos', async () => {
  await fileExporter.shareJson({}, { fileName: 'data.json' });

  await clearCachedFiles();

  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

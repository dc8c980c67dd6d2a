import { ImageManipulator } from 'expo-image-manipulator';

import { preparePhoto } from './preparePhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///output.${format}` });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test.each([
  [4032, 3024, { originX: 504, originY: 0, width: 3024, height: 3024 }],
  [300, 501, { originX: 0, originY: 100, width: 300, height: 300 }],
])('crops a %i x %i image to its central square', async (width, height, expectedRectangle) => {
  const context = mockImage(width, height);

  await preparePhoto({ uri: 'file:///input' });

  expect(context.crop).toHaveBeenCalledWith(expectedRectangle);
});

test.each([
  [3024, 1024],
  [300, 300],
])('resizes a square of %i pixels to %i', async (size, expectedSize) => {
  const context = mockImage(size, size);

  await preparePhoto({ uri: 'file:///input' });

  expect(context.resize).toHaveBeenCalledWith({ width: expectedSize, height: expectedSize });
});

test.each([
  ['image/heic', 'file:///output.jpeg'],
  ['image/png', 'file:///output.png'],
])('saves %s as %s', async (mimeType, expectedUri) => {
  mockImage(100, 100);

  expect(await preparePhoto({ uri: 'file:///input', mimeType })).toBe(expectedUri);
});

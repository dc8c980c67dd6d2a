import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_PHOTO_SIZE = 1024;
const JPEG_QUALITY = 0.85;

/**
 * Crops a picked image to its central square of at most 1,024 pixels, and returns the new URI.
 * @param {import('expo-image-picker').ImagePickerAsset} asset
 */
export async function preparePhoto({ uri, mimeType }) {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0 or one that ignores the EXIF rotation.
  const { width, height } = await context.renderAsync();
  const cropSize = Math.min(width, height);
  const outputSize = Math.min(cropSize, MAX_PHOTO_SIZE);

  const image = await context
    .crop({
      originX: Math.floor((width - cropSize) / 2),
      originY: Math.floor((height - cropSize) / 2),
      width: cropSize,
      height: cropSize,
    })
    .resize({ width: outputSize, height: outputSize })
    .renderAsync();

  // JPEG would turn the transparent parts of a logo black.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const file = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return file.uri;
}

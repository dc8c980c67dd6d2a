import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { prepareExportFile } from './files';

async function capturePngFile(viewRef, fileName) {
  const content = await captureRef(viewRef, { format: 'png', result: 'base64' });
  const file = prepareExportFile(fileName);
  file.write(content, { encoding: 'base64' });
  return file;
}

export const imageExporter = {
  /** Opens the share sheet with a PNG of the view. */
  async shareImage(viewRef, { fileName }) {
    const file = await capturePngFile(viewRef, fileName);
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  /**
   * Adds a PNG of the view to the photo library, with write-only permission.
   * @returns {Promise<'saved' | 'denied'>}
   */
  async saveImage(viewRef, { fileName }) {
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'denied';

    const file = await capturePngFile(viewRef, fileName);
    await Asset.create(file.uri);
    return 'saved';
  },
};

import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';
// expo-image-picker and expo-image-manipulator write their results to the last two.
const USER_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

/**
 * Returns an unused path for a shared file. The file must outlive the share sheet, because an
 * Android app reads it after the sheet has closed.
 */
export function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

export const fileExporter = {
  /** Opens the share sheet with `data` as a JSON file. */
  async shareJson(data, { fileName }) {
    const file = prepareExportFile(fileName);
    file.write(JSON.stringify(data, null, 2));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};

/** Returns the FormData value of a local file. */
export async function createUploadFile(uri) {
  return new File(uri);
}

/** Deletes exported files, picked photos and downloaded photos. */
export async function clearCachedFiles() {
  for (const name of USER_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

import { createEventSocket } from './createEventSocket';
import { clearCachedFiles, createUploadFile, fileExporter } from './files';
import { imageExporter } from './imageExporter';
import { layoutDirection } from './layoutDirection';
import { tokenStorage } from './tokenStorage';

/** The services that need a phone, but no account with a vendor. */
export const deviceServices = {
  clearCachedFiles,
  createEventSocket,
  createUploadFile,
  fileExporter,
  imageExporter,
  layoutDirection,
  tokenStorage,
};

import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** Returns the content of the QR code in a PNG file, or null if it has no readable one. */
export function decodeQrCode(pngBuffer) {
  const { data, width, height } = PNG.sync.read(pngBuffer);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}

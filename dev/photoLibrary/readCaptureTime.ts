import exifr from 'exifr';

/** Reads EXIF `DateTimeOriginal` as local time. `image` is a file path or the file's bytes. */
export async function readCaptureTime(image: string | Uint8Array): Promise<number | null> {
  // exifr rejects formats that it cannot parse, such as GIF.
  const tags = await exifr.parse(image, ['DateTimeOriginal']).catch(() => undefined);
  const captureDate: unknown = tags?.DateTimeOriginal;
  return captureDate instanceof Date && captureDate.getTime() > 0 ? captureDate.getTime() : null;
}

import { Buffer } from 'buffer';

const FORBIDDEN_CHARACTERS = /[\\/:*?"<>|\x00-\x1f\x7f]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** Leaves room for a counter and an extension within the usual limit of 255 bytes. */
const MAX_STEM_BYTE_COUNT = 220;

export function splitFilename(filename: string): { stem: string; extension: string } {
  const stem = filename.replace(EXTENSION, '');
  return { stem, extension: filename.slice(stem.length) };
}

function truncateStem(stem: string): string {
  const codePoints = [...stem].slice(0, MAX_STEM_BYTE_COUNT);
  while (Buffer.byteLength(codePoints.join('')) > MAX_STEM_BYTE_COUNT) {
    codePoints.pop();
  }
  return codePoints.join('');
}

/** Returns a filename stem that is valid and not hidden on Windows, macOS, iOS and Android. */
export function sanitizeStem(text: string): string {
  const stem = truncateStem(text.normalize('NFC'))
    .trim()
    .replace(FORBIDDEN_CHARACTERS, '_')
    .replace(/^\.+|\.+$/g, '_');
  return stem === '' || WINDOWS_DEVICE_NAME.test(stem) ? `_${stem}` : stem;
}

/** Returns the first of `name`, `name (2)`, `name (3)` and so on that is not taken. */
export function findUnusedName(name: string, isTaken: (candidate: string) => boolean): string {
  let candidate = name;
  for (let counter = 2; isTaken(candidate); counter += 1) {
    candidate = `${name} (${counter})`;
  }
  return candidate;
}

/** The returned function gives each filename a safe entry name that is unique, ignoring case. */
export function createEntryNameAllocator(): (filename: string) => string {
  const usedNames = new Set<string>();
  return (filename) => {
    const { stem, extension } = splitFilename(filename);
    const unusedStem = findUnusedName(sanitizeStem(stem), (candidate) =>
      usedNames.has((candidate + extension).toUpperCase()),
    );
    const entryName = unusedStem + extension;
    usedNames.add(entryName.toUpperCase());
    return entryName;
  };
}

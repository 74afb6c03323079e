import type { SystemPickerResult } from '@/platform';

import type { LibraryClient } from './libraryClient';

function chooseFilenames(): Promise<string[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = true;
    input.onchange = () => resolve(Array.from(input.files ?? [], (file) => file.name));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Opens the file chooser. A file whose name is not in the library counts as unidentified. */
export async function presentFileChooser(
  libraryClient: LibraryClient,
  selectionLimit: number,
): Promise<SystemPickerResult> {
  const filenames = (await chooseFilenames()).slice(0, selectionLimit);
  const assets = await libraryClient.listAssets({ filenames, offset: 0, limit: filenames.length });
  return { assets, unidentifiedCount: filenames.length - assets.length };
}

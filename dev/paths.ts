import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Git-ignored. Holds generated photos, thumbnails and the dev server's previews. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');

import {
  deleteAlbumPhoto,
  findExportAlbumId,
  insertAlbumPhoto,
  listAlbumPhotoIds,
  replaceExportAlbum,
} from '@/database/exportAlbumRepository';
import { listPhotosById } from '@/database/photoRepository';
import type { LibraryAlbum } from '@/platform';

import type { CoreServices } from '../core/coreServices';
import { throwIfAborted } from '../tasks/abortSignals';
import { listAbsentPhotos, listAlbumAssets } from './albumContents';
import { assertDiskNotFull } from './deviceChecks';
import type {
  AlbumExportOutput,
  ExportJob,
  ExportPhoto,
  Omission,
  OmissionReason,
} from './exportJob';
import { findUnusedName, sanitizeStem } from './filenames';

type AlbumDependencies = Pick<CoreServices, 'platform' | 'database'>;

interface TargetAlbum {
  projectId: string;
  /** Null until the first photo creates the album. */
  id: string | null;
  title: string;
}

/** A directory name is truncated, so a longer title could lose the counter that makes it unique. */
const MAX_NUMBERED_TITLE_CODE_POINTS = 50;

/** Android would add the photos to any existing album that has the same directory name. */
function findUnusedTitle(title: string, albums: readonly LibraryAlbum[]): string {
  const getDirectoryName = (text: string): string => sanitizeStem(text).toUpperCase();
  const usedNames = new Set(albums.map((album) => getDirectoryName(album.title)));
  const isTaken = (candidate: string): boolean => usedNames.has(getDirectoryName(candidate));
  if (!isTaken(title)) {
    return title;
  }
  const shortenedTitle = [...title].slice(0, MAX_NUMBERED_TITLE_CODE_POINTS).join('').trimEnd();
  return findUnusedName(shortenedTitle, isTaken);
}

/** Returns the album of the project's previous export, unless the user has deleted it. */
async function resolveTargetAlbum(
  { platform, database }: AlbumDependencies,
  project: ExportJob['project'],
): Promise<TargetAlbum> {
  const albums = await platform.photoLibrary.listAlbums();
  const previousAlbumId = await findExportAlbumId(database, project.id);
  const previousAlbum = albums.find(({ id }) => id === previousAlbumId);
  return {
    projectId: project.id,
    id: previousAlbum?.id ?? null,
    title: previousAlbum?.title ?? findUnusedTitle(project.title, albums),
  };
}

async function listPendingPhotos(
  { platform, database }: AlbumDependencies,
  album: TargetAlbum,
  photos: readonly ExportPhoto[],
): Promise<readonly ExportPhoto[]> {
  if (album.id === null) {
    return photos;
  }
  const previousPhotoIds = await listAlbumPhotoIds(database, album.projectId);
  const previousPhotos = await listPhotosById(database, previousPhotoIds);
  const albumAssets = await listAlbumAssets(platform.photoLibrary, album.id);
  return listAbsentPhotos(photos, previousPhotos, albumAssets);
}

/** Sets the `id` and the final `title` of `album`. */
async function createTargetAlbum(
  { platform, database }: AlbumDependencies,
  album: TargetAlbum,
  firstPhoto: ExportPhoto,
): Promise<void> {
  const { id, title } = await platform.photoLibrary.createAlbum(album.title, firstPhoto.assetId);
  album.id = id;
  album.title = title;
  await database.runTransaction(async (transaction) => {
    await replaceExportAlbum(transaction, album.projectId, id);
    await insertAlbumPhoto(transaction, firstPhoto.id);
  });
}

/** Returns null when the photo was added. */
async function addPhoto(
  dependencies: AlbumDependencies,
  album: TargetAlbum,
  photo: ExportPhoto,
): Promise<OmissionReason | null> {
  const { database, platform } = dependencies;
  if ((await platform.photoLibrary.getAvailability(photo.assetId)) === 'missing') {
    return 'missing';
  }
  // The row comes first, so that the copy is recognised even if the app is killed right after it.
  await database.runTransaction((transaction) => insertAlbumPhoto(transaction, photo.id));
  try {
    if (album.id === null) {
      await createTargetAlbum(dependencies, album, photo);
    } else {
      await platform.photoLibrary.addAssetsToAlbum(album.id, [photo.assetId]);
    }
    return null;
  } catch {
    await database.runTransaction((transaction) => deleteAlbumPhoto(transaction, photo.id));
    await assertDiskNotFull(platform.fileStore);
    return 'unreadable';
  }
}

/** Adds one photo per call, because a failed batch on Android does not report what it copied. */
export async function exportAlbum(
  dependencies: AlbumDependencies,
  job: ExportJob,
): Promise<AlbumExportOutput> {
  const album = await resolveTargetAlbum(dependencies, job.project);
  const pendingPhotos = await listPendingPhotos(dependencies, album, job.photos);
  const totalCount = pendingPhotos.length;
  const omissions: Omission[] = [];
  for (const [processedCount, photo] of pendingPhotos.entries()) {
    throwIfAborted(job.signal);
    job.onProgress({ phase: 'writing', processedCount, totalCount });
    const reason = await addPhoto(dependencies, album, photo);
    if (reason) {
      omissions.push({ photo, reason });
    }
  }
  const addedCount = totalCount - omissions.length;
  return { format: 'album', albumTitle: album.title, addedCount, omissions };
}

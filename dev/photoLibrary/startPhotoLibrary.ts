import { readFile } from 'node:fs/promises';
import path from 'node:path';

import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';

import { createCatalog, type Catalog, type CatalogQuery } from './catalog';
import { registerModelRoutes } from './modelRoutes';
import { ensureSamplePhotos } from './samples/ensureSamplePhotos';
import { scanPhotoDirectory } from './scanPhotoDirectory';
import { ensureThumbnail } from './thumbnailCache';

export interface PhotoLibraryServer {
  url: string;
  /** An asset's id is its path relative to this directory. */
  photoDirectory: string;
  photoCount: number;
  close(): Promise<void>;
}

/** The directory may hold private photos, so only pages on this machine may read it. */
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|([\w-]+\.)?localhost)(:\d+)?$/;

function registerPhotoRoutes(app: FastifyInstance, catalog: Catalog, photoDirectory: string): void {
  app.get('/albums', () => catalog.listAlbums());
  app.post<{ Body: CatalogQuery }>('/assets/query', ({ body }) => catalog.listAssets(body));

  for (const size of ['full', 'thumbnail']) {
    app.get<{ Params: { '*': string } }>(`/${size}/*`, async ({ params }, reply) => {
      const relativePath = catalog.findRelativePath(params['*']);
      if (relativePath === null) {
        return reply.callNotFound();
      }
      const filePath = path.join(photoDirectory, relativePath);
      const image = await readFile(size === 'full' ? filePath : await ensureThumbnail(filePath));
      // Browsers detect the actual image format from the bytes.
      return reply.type('image/jpeg').header('Cache-Control', 'private, max-age=3600').send(image);
    });
  }
}

/** Serves `directory` on a free loopback port. Without one, it serves the generated samples. */
export async function startPhotoLibrary(directory?: string): Promise<PhotoLibraryServer> {
  const photoDirectory = directory ? path.resolve(directory) : await ensureSamplePhotos();
  const files = await scanPhotoDirectory(photoDirectory);

  const app = Fastify({ forceCloseConnections: true });
  await app.register(cors, { origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 3600 });
  registerPhotoRoutes(app, createCatalog(files), photoDirectory);
  registerModelRoutes(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, photoDirectory, photoCount: files.length, close: () => app.close() };
}

import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { FastifyInstance } from 'fastify';

/** Serves the face model and its runtime from node_modules. A phone has both in the app bundle. */
export function registerModelRoutes(app: FastifyInstance): void {
  const { resolve } = createRequire(import.meta.url);
  const modelPath = resolve('@mediapipe/face_detection/face_detection_full_range.tflite');
  const wasmDirectory = path.join(path.dirname(resolve('@litertjs/core/package.json')), 'wasm');

  app.get('/face-model.tflite', () => readFile(modelPath));
  for (const filename of readdirSync(wasmDirectory)) {
    app.get(`/litert/${filename}`, (_request, reply) => {
      reply.type(filename.endsWith('.wasm') ? 'application/wasm' : 'text/javascript');
      return readFile(path.join(wasmDirectory, filename));
    });
  }
}

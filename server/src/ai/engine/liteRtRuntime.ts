import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';

const require = createRequire(import.meta.url);

/** LiteRT's Emscripten loader is a classic script in an ES module package, so it cannot be imported. */
function importLoaderScript(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname'], { filename: scriptPath });
  Object.assign(globalThis, { ModuleFactory: runScript(require, dirname(scriptPath)) });
}

function logNativeMessage(message: string): void {
  if (!/^(INFO|WARNING):/.test(message)) {
    console.error(message);
  }
}

/**
 * `@litertjs/core` supports only browsers. To load, it needs these globals of a Web Worker.
 * `navigator.gpu` yields no device, which selects the CPU without a logged failure, and `Module`
 * holds the Emscripten options.
 */
function createWorkerGlobals(): Record<string, unknown> {
  const gpuAdapter = { limits: {}, features: new Set(), requestDevice: async () => null };
  return {
    self: globalThis,
    importScripts: importLoaderScript,
    navigator: { gpu: { requestAdapter: async () => gpuAdapter } },
    Module: { printErr: logNativeMessage },
  };
}

/** Returns a function that restores the previous state of the global. */
function overrideGlobal(name: string, value: unknown): () => void {
  const descriptor = Object.getOwnPropertyDescriptor(globalThis, name);
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  return () =>
    descriptor
      ? Object.defineProperty(globalThis, name, descriptor)
      : Reflect.deleteProperty(globalThis, name);
}

/**
 * Loads LiteRT's WebAssembly runtime from its package, once for each thread. The worker globals
 * exist only during the load, because TensorFlow.js would take them for a browser.
 */
export async function loadLiteRtRuntime(): Promise<void> {
  const existingLoad = getGlobalLiteRtPromise();
  if (existingLoad) {
    await existingLoad;
    return;
  }
  const restorers = Object.entries(createWorkerGlobals()).map(([name, value]) =>
    overrideGlobal(name, value),
  );
  try {
    await loadLiteRt(join(dirname(require.resolve('@litertjs/core/package.json')), 'wasm'));
  } finally {
    restorers.forEach((restoreGlobal) => restoreGlobal());
  }
}

import './bufferPolyfill';

import { millisecondsInMinute } from 'date-fns/constants';
import JSZip from 'jszip';
import { Readable } from 'readable-stream';

import type { ByteWriter } from '@/platform';

export type ChunkListener = (chunk: Uint8Array) => void;

export interface ZipEntry {
  name: string;
  /** Epoch milliseconds. Null selects the current time. */
  modifiedAt: number | null;
  /** Called once, after the previous entry has been written. */
  readContent(onChunk: ChunkListener): Promise<void>;
}

const MIN_ZIP_TIME = Date.UTC(1980, 0, 1);

/** A ZIP timestamp is in local time, but jszip writes the UTC fields of the date. */
function convertToZipDate(time: number): Date {
  const localTime = time - new Date(time).getTimezoneOffset() * millisecondsInMinute;
  return new Date(Math.max(localTime, MIN_ZIP_TIME));
}

function createLazyStream(readContent: ZipEntry['readContent']): Readable {
  let isStarted = false;
  const stream: Readable = new Readable({
    // A byte stream would emit Buffers, which jszip copies one byte at a time.
    objectMode: true,
    read() {
      if (!isStarted) {
        isStarted = true;
        readContent((chunk) => stream.push(chunk)).then(
          () => stream.push(null),
          (error: Error) => stream.destroy(error),
        );
      }
    },
  });
  return stream;
}

/** Holds one entry in memory at a time. Returns the size of the archive, which must be under 4 GB. */
export async function writeZip(entries: readonly ZipEntry[], writer: ByteWriter): Promise<number> {
  const pendingChunks: Uint8Array[] = [];
  let byteCount = 0;

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await writer.write(chunk);
      byteCount += chunk.length;
    }
  }

  const zip = new JSZip();
  for (const { name, modifiedAt, readContent } of entries) {
    // Flushing here is the backpressure. Pausing jszip instead would make it drop input errors.
    const stream = createLazyStream((onChunk) => flushChunks().then(() => readContent(onChunk)));
    zip.file(name, stream, { date: convertToZipDate(modifiedAt ?? Date.now()) });
  }
  await new Promise<void>((resolve, reject) => {
    zip
      // `streamFiles` writes data descriptors, which streaming readers reject for stored entries.
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: false })
      .on('data', (chunk) => pendingChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await flushChunks();
  return byteCount;
}

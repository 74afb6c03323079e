import type { FilePath } from './fileStore';

export interface TransferRequest {
  url: string;
  path: FilePath;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress?: (transferredByteCount: number, totalByteCount: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Moves files over HTTP without loading them into JavaScript. It has no timeout of its own. */
export interface FileTransfer {
  /** Sends the file as a PUT body. Resolves for any HTTP status; rejects on network error or abort. */
  uploadFile(request: TransferRequest): Promise<UploadResponse>;
  /** Creates parent directories. Rejects unless the status is 2xx, and leaves no partial file. */
  downloadFile(request: TransferRequest): Promise<void>;
}

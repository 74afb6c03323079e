import { HttpError } from '../http/httpError';

export function createClosedError(): HttpError {
  return new HttpError('closed', 'The share is closed to this reviewer');
}

export function createShareNotFoundError(): HttpError {
  return new HttpError('not_found', 'shareId does not identify a share of the caller');
}

export function createPhotoNotFoundError(photoId: string): HttpError {
  return new HttpError('not_found', `photoId ${photoId} is not in the share`);
}

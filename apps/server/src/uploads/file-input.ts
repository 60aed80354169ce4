import { Readable } from 'node:stream';

import { ApiError, badField, type FileAddress, type FileData } from '@sprout/core';

import { StreamedFile } from '../files/streamed-file';

export const tooLarge = (what: string, maxBytes: number): ApiError =>
  new ApiError('too_large', `${what} may be at most ${maxBytes / 1024 / 1024} MB`);

/** The content of a file that was sent, if it is within its limit. */
export function contentOf(file: FileData | FileAddress, maxBytes: number): FileData {
  if (!('bytes' in file) || !ArrayBuffer.isView(file.bytes))
    throw badField('file', 'Send the file as multipart form data');
  if (file.bytes.length > maxBytes) throw tooLarge('This file', maxBytes);
  return file;
}

/** A file that is still arriving over HTTP, or one that a caller in this process handed over whole. */
export function streamOf(file: FileData | FileAddress, maxBytes: number): StreamedFile {
  if (file instanceof StreamedFile) return file;
  const { name, contentType, bytes } = contentOf(file, maxBytes);
  return new StreamedFile({ name, contentType, content: Readable.from([bytes]) });
}

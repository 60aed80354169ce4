import { ApiError, badField, type FileAddress, type FileData } from '@sprout/core';

export const tooLarge = (what: string, maxBytes: number): ApiError =>
  new ApiError('too_large', `${what} may be at most ${maxBytes / 1024 / 1024} MB`);

/** The content of a file that was sent, if it is within its limit. */
export function contentOf(file: FileData | FileAddress, maxBytes: number): FileData {
  if (!('bytes' in file) || !ArrayBuffer.isView(file.bytes))
    throw badField('file', 'Send the file as multipart form data');
  if (file.bytes.length > maxBytes) throw tooLarge('This file', maxBytes);
  return file;
}

import { z } from 'zod';

import { LIMITS } from '../limits';
import { byId, download, fileField, str } from './fields';
import { about } from './operation';

export const uploadUrl = (id: string): string => `/uploads/${id}`;
export const uploadIdOf = (url: string): string => url.slice(uploadUrl('').length);

/** The widths, in pixels, at which a photo has smaller copies. */
export const PHOTO_WIDTHS = [320, 800] as const;
export type PhotoWidth = (typeof PHOTO_WIDTHS)[number];

const { get, post } = about({ shows: [], outdates: [] });

export const uploadOperations = {
  createUpload: post(
    '/uploads',
    'Store a photo or an attachment',
    z.object({ file: fileField, as: z.literal('attachment', 'Must be "attachment"').optional() }),
    z.object({ url: str }),
    { uploadBytes: LIMITS.attachmentBytes }
  ),
  getUpload: get(
    '/uploads/:id',
    'A stored file, or a smaller copy of a photo',
    byId.extend({ width: z.literal(PHOTO_WIDTHS, 'Must be 320 or 800').optional() }),
    download
  ),
};

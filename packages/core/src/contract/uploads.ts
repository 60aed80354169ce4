import { z } from 'zod';

import { LIMITS } from '../limits';
import { byId, download, fileField, str } from './fields';
import { about } from './operation';

export const uploadUrl = (id: string): string => `/uploads/${id}`;
export const uploadIdOf = (url: string): string => url.slice(uploadUrl('').length);

const { get, post } = about({ shows: [], outdates: [] });

export const uploadOperations = {
  createUpload: post(
    '/uploads',
    'Store a photo or an attachment',
    z.object({ file: fileField }),
    z.object({ url: str }),
    { uploadBytes: LIMITS.attachmentBytes }
  ),
  getUpload: get('/uploads/:id', 'A stored file', byId, download),
};

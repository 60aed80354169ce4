import type { Flag } from '../database';

export interface UploadTables {
  uploads: {
    id: string;
    name: string;
    contentType: string;
    isPhoto: Flag;
    size: number;
    createdBy: string;
    createdAt: string;
  };
  /** Uploads that have no row yet, and whose files may already be on the disk. */
  arrivingUploads: { id: string; atMs: number };
  /** Uploads whose rows are gone, and whose files may still be on the disk. */
  deletedUploads: { id: string };
  attachments: { uploadId: string; recordKind: string; recordId: string; childId: string | null };
  /** One row: the time up to which what has expired was cleared. */
  tidyClock: { id: 1; atMs: number };
  /** Written and deleted again by `/health`. */
  healthProbes: { id: string; filler: string };
}

export const UPLOAD_TABLES = [
  'uploads',
  'attachments',
  'arrivingUploads',
  'deletedUploads',
  'tidyClock',
  'healthProbes',
] as const;

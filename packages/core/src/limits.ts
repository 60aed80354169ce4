const MB = 1024 * 1024;

/** Past these, a request is refused with a message that names the limit. */
export const LIMITS = {
  jsonBytes: MB,
  photoBytes: 20 * MB,
  photoPixels: 100_000_000,
  /** An iPhone's default is 12 or 24.5 megapixels. */
  heicPixels: 25_000_000,
  photoSide: 1600,
  photos: 9,
  attachmentBytes: 25 * MB,
  uploadBytesPerDay: 1024 * MB,
  importBytes: 2 * MB,
  importUnpackedBytes: 20 * MB,
  formGroups: 30,
  formItems: 500,
  maxScore: 100,
  name: 200,
  note: 10_000,
  resourceBody: 200_000,
  bookPages: 200,
  /** The checks, over all its classes, that a new assignment may owe for past due dates. */
  pastChecks: 5000,
  defaultPage: 50,
  page: 200,
  passwordMin: 8,
  passwordMax: 200,
  resetMinutes: 60,
  inviteDays: 7,
  deleteHours: 24,
} as const;

import { ApiError } from '@sprout/core';

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF.{4}WEBP/s,
  // The brands that follow the first count too, since either kind may name itself only there.
  avif: /^.{4}ftyp(avi[fs]|m[is]f1(.{4}){1,8}avi[fs])/s,
  heic: /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s,
};

export type PhotoFormat = keyof typeof SIGNATURES;

export const SIGNATURE_BYTES = 48;

/** The kind of photo that starts with these bytes, if any. */
export function photoFormatOf(bytes: Uint8Array): PhotoFormat | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return (Object.keys(SIGNATURES) as PhotoFormat[]).find(format => SIGNATURES[format].test(start));
}

export function refuseUnreadable(): never {
  throw new ApiError(
    'bad_input',
    'This photo is damaged, or is not a JPEG, PNG, WebP, GIF, HEIC or AVIF image'
  );
}

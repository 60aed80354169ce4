import { constants, crc32, deflateRawSync } from 'node:zlib';

import type { Zip, ZipInputFile } from 'fflate';

const DEFLATE = 8;

export interface ZipPart {
  write(text: string): void;
  end(): void;
}

/** A file that joins the archive when it ends. Node compresses its pieces as they come, which is quicker than fflate. */
export function addZipPart(zip: Zip, filename: string): ZipPart {
  const file: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATE };
  const pieces: Buffer[] = [];
  const push = (text: string, last: boolean): void => {
    const bytes = Buffer.from(text);
    file.size += bytes.length;
    if (bytes.length > 0) file.crc = crc32(bytes, file.crc);
    // A piece that is flushed and not finished can be followed by another.
    const finishFlush = last ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
    pieces.push(deflateRawSync(bytes, { level: 1, finishFlush }));
  };
  return {
    write: text => push(text, false),
    end() {
      push('', true);
      zip.add(file);
      file.ondata!(null, Buffer.concat(pieces), true);
    },
  };
}

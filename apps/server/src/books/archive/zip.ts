import { Zip, ZipDeflate } from 'fflate';

export interface ZipEntry {
  path: string;
  bytes: Uint8Array;
  /** Photos and PDFs are compressed already. */
  compress?: boolean;
}

/** Past this an archive needs ZIP64, which fflate does not write. */
const MOST_BYTES = 2 ** 32 - 2 ** 24;

/** A ZIP, in pieces. It holds one entry at a time, and asks for the next once that has been taken. */
export async function* zipped(
  entries: AsyncIterable<ZipEntry>,
  mtime: number
): AsyncGenerator<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let written = 0;
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    if ((written += piece.length) > MOST_BYTES) throw new Error('The archive would pass 4 GB');
    pieces.push(piece);
  });
  for await (const { path, bytes, compress } of entries) {
    const file = new ZipDeflate(path, { level: compress ? 3 : 0 });
    file.mtime = mtime;
    zip.add(file);
    file.push(bytes, true);
    yield* pieces.splice(0);
  }
  zip.end();
  yield* pieces;
}

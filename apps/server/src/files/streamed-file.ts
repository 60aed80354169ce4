import { buffer } from 'node:stream/consumers';

import type { FileData } from '@sprout/core';

interface Parts extends Omit<FileData, 'bytes'> {
  /** Read at most once, at the pace of whoever takes it. */
  content: AsyncIterable<Uint8Array>;
  /** In bytes, where that is known beforehand. */
  size?: number;
  /** Names this very content, so that a client that holds it is not sent it again. */
  tag?: string;
}

/** A file on its way in or out, which is never held in memory whole. */
export class StreamedFile {
  constructor(readonly parts: Parts) {}

  async whole(): Promise<FileData> {
    const { name, contentType, content } = this.parts;
    return { name, contentType, bytes: await buffer(content) };
  }
}

/** An answer as a caller in the same process takes it. */
export const gathered = (answer: unknown): unknown =>
  answer instanceof StreamedFile ? answer.whole() : answer;

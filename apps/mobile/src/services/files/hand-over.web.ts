import type { FileData } from '@sprout/core';

const TIME_TO_START_MS = 60_000;

/** Saves the file through the browser's downloads. */
export async function handOver({ name, contentType, bytes }: FileData): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: contentType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), TIME_TO_START_MS);
}

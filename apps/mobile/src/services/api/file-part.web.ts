import type { FileAddress } from '@sprout/core';

export async function filePart({ uri, name, contentType }: FileAddress): Promise<Blob> {
  const content = await (await fetch(uri)).blob();
  return new File([content], name, { type: contentType });
}

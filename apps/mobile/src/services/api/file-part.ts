import type { FileAddress } from '@sprout/core';

/** React Native's XMLHttpRequest, which axios uses, streams a part from its `uri`. */
export const filePart = async ({ uri, name, contentType }: FileAddress): Promise<Blob> =>
  ({ uri, name, type: contentType }) as unknown as Blob;

import { getDocumentAsync } from 'expo-document-picker';

import type { FileAddress } from '@sprout/core';

/** Null if the user cancels. */
export async function pickDocument(mimeTypes: string[] = ['*/*']): Promise<FileAddress | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const file = assets?.[0];
  if (!file) return null;
  return {
    uri: file.uri,
    name: file.name,
    contentType: file.mimeType || 'application/octet-stream',
  };
}

import { File } from 'expo-file-system';

import { call, replaceBackend } from '@/services/api';
import { apiOver, type FileAddress } from '@sprout/core';
import type { Backend } from '@sprout/server/testing';

export const PHONE_ADDRESS = 'phone';

/** Puts the in-memory backend in place of the server. It takes files as bytes, not as addresses. */
export const connectAppTo = (backend: Backend) =>
  replaceBackend(({ token, role }) => {
    const api = backend.connect(
      { token: token ?? undefined, role: role ?? undefined },
      PHONE_ADDRESS
    );
    return apiOver(async (name, input: { file?: FileAddress }, options) => {
      if (!input.file?.uri) return call(api, name, input, options);
      const { uri, ...about } = input.file;
      const file = { ...about, bytes: await new File(uri).bytes() };
      return call(api, name, { ...input, file }, options);
    });
  });

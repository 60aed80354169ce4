import { apiOver, type Api } from '@sprout/core';

import { dispatch } from './dispatch';
import type { Credentials } from '../accounts/sessions';
import { Serialised } from '../db/serialised';
import { gathered } from '../files/streamed-file';
import type { Services } from '../kernel/context';

/** The API without HTTP. `credentials` is read at each call. */
export const localApi = (services: Services, credentials: Credentials = {}): Api =>
  apiOver((name, input, { idempotencyKey }) =>
    dispatch(services, name, input, {
      token: credentials.token,
      role: credentials.role,
      address: 'local',
      idempotencyKey,
    }).then(answer => (answer instanceof Serialised ? answer.toJSON() : gathered(answer)))
  );

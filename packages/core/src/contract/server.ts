import { z } from 'zod';

import { maybeStr } from './fields';
import { about } from './operation';

const { get } = about({ shows: [], outdates: [] });

export const serverOperations = {
  getServerInfo: get(
    '/server',
    'What the operator has decided for this server',
    z.object({}),
    z.object({ privacyUrl: maybeStr, openToNewKindergartens: z.boolean() }),
    { public: true }
  ),
};

import { confirm } from '@/store/overlays';
import { announce } from '@/utils/announce';

import { useApiWrite } from './useApiWrite';

const WORDING = {
  deleteMessage: ['Delete', 'message', 'It disappears from the conversation, for everyone.'],
  deleteNotice: [
    'Delete',
    'notice',
    'It disappears for everyone. Those who have read it are not told.',
  ],
  deleteResource: ['Delete', 'resource', 'It disappears for everyone, with its attachment.'],
  deleteGrowthBook: ['Discard', 'book', 'The reports and observations in it stay.'],
} as const;

interface Deletion {
  /** Asks first, says how it went, and answers whether the record is gone. */
  run: (id: string) => Promise<boolean>;
  busy: boolean;
}

export function useDeletion(name: keyof typeof WORDING): Deletion {
  const write = useApiWrite(name);
  const [verb, thing, message] = WORDING[name];

  return {
    busy: write.busy,
    run: async id =>
      (await confirm({
        title: `${verb} this ${thing}?`,
        message,
        confirmLabel: verb,
        danger: true,
      })) && announce(await write.run({ id }), `The ${thing} was deleted`),
  };
}

import { InlineMessage } from '@/components/ui';
import { useEntries } from '@/hooks/useDraft';
import { countOf } from '@/utils/wording';
import { unscoredIds } from '@sprout/core';

import type { ScoredFormHandle } from './useScoredForm';

interface MissingNoticeProps {
  form: ScoredFormHandle;
}

export const MissingNotice = ({ form: { target, groups } }: MissingNoticeProps) => {
  const count = unscoredIds(groups, useEntries(target)).length;
  const noun = target.kind === 'quality' ? 'item' : 'indicator';

  return count === 0 ? null : (
    <InlineMessage text={`${countOf(count, `${noun} is`, `${noun}s are`)} not scored`} />
  );
};

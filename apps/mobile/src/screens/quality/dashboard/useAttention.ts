import type { QueryState } from '@/components/common';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';
import type { OutputOf } from '@sprout/core';

export const useAttention = (): QueryState<OutputOf<'getQualityAttention'>> =>
  useApiQuery('getQualityAttention', { kindergartenId: useMembership().kindergartenId });

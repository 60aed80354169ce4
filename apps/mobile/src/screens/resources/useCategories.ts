import { useApiQuery } from '@/hooks/useApiQuery';
import { useMembership } from '@/store/session';

export const useCategories = (): string[] =>
  useApiQuery('listResourceCategories', { kindergartenId: useMembership().kindergartenId }).data
    ?.categories ?? [];

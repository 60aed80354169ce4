import type { UseQueryResult } from '@tanstack/react-query';

import { useMembership } from '@/store/session';
import { type ApiError, compareNames, type InputOf, type Membership } from '@sprout/core';

import { useWholeList } from './useApiList';

type MemberFilter = Pick<InputOf<'listMemberships'>, 'role' | 'status' | 'classId'>;

const byName = (members: Membership[]): Membership[] =>
  [...members].sort((a, b) => compareNames(a.displayName, b.displayName));

/** The kindergarten's members by name, so that one among hundreds can be found. */
export const useMembers = (filter: MemberFilter): UseQueryResult<Membership[], ApiError> =>
  useWholeList(
    'listMemberships',
    { kindergartenId: useMembership().kindergartenId, ...filter },
    { select: byName }
  );

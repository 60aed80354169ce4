import { useRef } from 'react';

import { AGE_BAND_LABELS } from '@/config/labels';
import { useWholeList } from '@/hooks/useApiList';
import { useClasses } from '@/hooks/useClasses';
import { confirm } from '@/store/overlays';
import { useMembership } from '@/store/session';
import { ageText, longDay } from '@/utils/dates';
import { type Child, isFarFromBand, nameKey } from '@sprout/core';

type Entered = Pick<Child, 'name' | 'birthDate' | 'classId'>;

const whoOf = ({ name, birthDate }: Entered): string => `${nameKey(name)} ${birthDate}`;
const placingOf = ({ birthDate, classId }: Entered): string => `${birthDate} ${classId}`;

interface ChildDoubts {
  /** Asks about what looks like a slip, and answers whether to save. Nothing is asked twice. */
  settle: (entered: Entered) => Promise<boolean>;
  startAnother: () => void;
}

export const useChildDoubts = (stored: Child | undefined, today: string): ChildDoubts => {
  const { kindergartenId } = useMembership();
  const { all, nameOf } = useClasses();
  const present = useWholeList('listChildren', { kindergartenId }).data ?? [];
  const archived = useWholeList('listChildren', { kindergartenId, archived: true }).data ?? [];
  const settled = useRef(new Set(stored ? [whoOf(stored), placingOf(stored)] : []));

  const isAnotherChild = async (entered: Entered) => {
    const twin = [...present, ...archived].find(
      child => child.id !== stored?.id && whoOf(child) === whoOf(entered)
    );
    return (
      !twin ||
      confirm({
        title: `${twin.name} is already ${twin.archived ? 'among the archived children of' : 'in'} ${nameOf(twin.classId)}`,
        message: `That child was also born on ${longDay(twin.birthDate)}. Is this a different child?`,
        confirmLabel: 'Different child',
        cancelLabel: 'Keep editing',
      })
    );
  };

  const isRightAge = async ({ name, birthDate, classId }: Entered) => {
    const schoolClass = all.find(({ id }) => id === classId);
    return (
      !schoolClass ||
      !isFarFromBand(birthDate, today, schoolClass.ageBand) ||
      confirm({
        title: 'Is the birth date right?',
        message: `${name} would be ${ageText(birthDate, today)} old, and ${schoolClass.name} is for the age band ${AGE_BAND_LABELS[schoolClass.ageBand]}.`,
        confirmLabel: 'It is right',
        cancelLabel: 'Keep editing',
      })
    );
  };

  return {
    async settle(entered) {
      for (const [keyOf, ask] of [
        [whoOf, isAnotherChild],
        [placingOf, isRightAge],
      ] as const) {
        if (!settled.current.has(keyOf(entered)) && !(await ask(entered))) return false;
        settled.current.add(keyOf(entered));
      }
      return true;
    },
    startAnother: () => settled.current.clear(),
  };
};

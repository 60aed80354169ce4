import { useRef, useState } from 'react';

import { type FileImport, useImport } from '@/components/import/useImport';
import { useApiTask } from '@/hooks/useApiTask';
import { useClasses } from '@/hooks/useClasses';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/store/session';
import { newId } from '@/utils/ids';
import type { OutputOf } from '@sprout/core';

import {
  type Intake,
  type IntakeChoices,
  intakesOf,
  isNewChild,
  NEW_CLASS,
  type NewChild,
} from './intakes';

interface RosterImport {
  file: FileImport<OutputOf<'importChildren'>>;
  intakes: Intake[];
  change: (className: string, changes: Partial<Intake>) => void;
  /** Every child's class is known. */
  ready: boolean;
  add: () => Promise<void>;
  adding: boolean;
  failure: string | null;
  /** How many went in, once they have. */
  added: number | undefined;
}

const identityOf = ({ name, birthDate }: NewChild): string => `${birthDate} ${name}`;

export function useRosterImport(): RosterImport {
  const { kindergartenId } = useMembership();
  const today = useToday();
  const classes = useClasses().query.data?.filter(each => !each.archived);
  const file = useImport('importChildren', { kindergartenId });
  const task = useApiTask();
  const [choices, setChoices] = useState<IntakeChoices>(new Map());
  const [added, setAdded] = useState<number>();
  const intakes = intakesOf(file.preview?.rows ?? [], classes ?? [], choices, today);

  // One id for each child and class, so that a second try stores none of them twice.
  const ids = useRef(new Map<string, string>());
  const idFor = (key: string): string => {
    ids.current.set(key, ids.current.get(key) ?? newId());
    return ids.current.get(key)!;
  };

  const add = async () => {
    // A colleague may have added some of them since the preview.
    const latest = await file.choose({});
    if (!latest) return;
    const stillNew = new Set(latest.rows.filter(isNewChild).map(identityOf));
    const outcome = await task.perform(async send => {
      const place = async ({ className: name, target, ageBand, children }: Intake) => {
        const own = children.filter(row => stillNew.has(identityOf(row)));
        if (own.length === 0 || !target) return [];
        const classId = target === NEW_CLASS ? idFor(name) : target;
        if (target === NEW_CLASS)
          await send('createClass', { id: classId, kindergartenId, name, ageBand });
        return own.map(row => ({
          id: idFor(identityOf(row)),
          classId,
          name: row.name,
          birthDate: row.birthDate,
          sex: row.sex,
        }));
      };
      const children = (await Promise.all(intakes.map(place))).flat();
      await send('createChildren', { kindergartenId, children });
    });
    if (outcome.ok) setAdded(intakes.flatMap(intake => intake.children).length);
  };

  return {
    file,
    intakes,
    change: (className, changes) =>
      setChoices(new Map(choices).set(className, { ...choices.get(className), ...changes })),
    ready: file.settled && classes !== undefined && intakes.every(intake => intake.target),
    add,
    adding: task.busy,
    failure: task.message,
    added,
  };
}

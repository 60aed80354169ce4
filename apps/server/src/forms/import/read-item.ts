import { randomUUID } from 'node:crypto';

import type { z } from 'zod';

import {
  FORM_WORDS,
  type FormColumn,
  type FormItem,
  type FormKind,
  formRules,
  LEVEL_COLUMNS,
} from '@sprout/core';

import { isSpreadsheetError, markIn, numberIn } from './cells';
import { type Entry, OVERRUN } from '../../files/tables/subject';
import { excerpt } from '../../files/tables/table';

/** What is wrong with a cell, if anything. `value` is what its text was read as. */
export function check(
  label: string,
  rule: z.ZodType,
  shown: string,
  value: unknown = shown
): string[] {
  if (isSpreadsheetError(shown)) return [`The ${label} shows the error ${shown}`];
  const issue = rule.safeParse(value).error?.issues[0];
  if (!issue) return [];
  if (shown === '') return [`The ${label} is missing`];
  return [`The ${label} “${excerpt(shown)}” cannot be used. ${issue.message}`];
}

/** `usualMax` is for a list that states none. */
function maximumOf(
  { maxScore, yesNo }: Entry<FormColumn>['values'],
  usualMax: number | undefined
): number {
  if (maxScore) return numberIn(maxScore);
  return yesNo === undefined ? (usualMax ?? NaN) : 1;
}

export function readItem(
  kind: FormKind,
  { values, overruns }: Entry<FormColumn>,
  subgroup: string,
  usualMax: number | undefined
): { item: FormItem; problems: string[] } {
  const { text = '', guidance = '', atHome = '', critical = '' } = values;
  const written = LEVEL_COLUMNS.map(level => values[level] ?? '');
  const levels = written.some(Boolean) ? written : undefined;
  const item: FormItem = {
    id: randomUUID(),
    text,
    ...(guidance && { guidance }),
    ...(subgroup && { subgroup }),
    ...(levels && { levels }),
    ...(atHome && { atHome }),
    ...(kind === 'template' && { maxScore: maximumOf(values, usualMax) }),
    ...(markIn(critical) && { critical: true }),
  };
  const problems = [
    ...check(FORM_WORDS[kind].item, formRules.text, text),
    ...(kind === 'template'
      ? check('maximum score', formRules.maxScore, values.maxScore ?? '', item.maxScore)
      : []),
    ...check('guidance', formRules.guidance, guidance),
    ...check('middle level', formRules.subgroup, values.subgroup ?? ''),
    ...check('idea for home', formRules.atHome, atHome),
    ...(levels ?? []).flatMap((level, at) =>
      check(`text of level ${at + 1}`, formRules.level, level)
    ),
    ...(markIn(critical) === undefined
      ? [`“${excerpt(critical)}” does not say whether it is critical. Write Yes or No`]
      : []),
  ];
  return { item, problems: overruns ? [OVERRUN] : problems };
}

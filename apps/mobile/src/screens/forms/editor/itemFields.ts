import { z } from 'zod';

import { type FormItem, type FormKind, formRules, LEVEL_COLUMNS } from '@sprout/core';

const USUAL_MAX_SCORE = 5;

/** An item as it is typed. Each kind of form uses its own share of these. */
export const itemFieldsSchema = z.object({
  groupId: z.string(),
  text: formRules.text,
  guidance: formRules.guidance.trim(),
  subgroup: formRules.subgroup.trim(),
  maxScore: z
    .string()
    .transform(typed => Number(typed.normalize('NFKC')))
    .pipe(formRules.maxScore),
  critical: z.boolean(),
  levels: z.array(formRules.guidance.trim()).superRefine((levels, context) => {
    if (!levels.some(Boolean)) return;
    levels.forEach((level, index) => {
      if (!level)
        context.addIssue({
          code: 'custom',
          path: [index],
          message: 'Describe all five levels, or none',
        });
    });
  }),
  atHome: formRules.atHome.trim(),
});

export type TypedItem = z.input<typeof itemFieldsSchema>;
export type ItemFields = z.output<typeof itemFieldsSchema>;

/** The fields of `item`, or of a new one that follows `model`. */
export const fieldsOfItem = (
  groupId: string,
  item: FormItem | undefined,
  model = item
): TypedItem => ({
  groupId,
  text: item?.text ?? '',
  guidance: item?.guidance ?? '',
  subgroup: model?.subgroup ?? '',
  maxScore: String(model?.maxScore ?? USUAL_MAX_SCORE),
  critical: item?.critical ?? false,
  levels: item?.levels ?? LEVEL_COLUMNS.map(() => ''),
  atHome: item?.atHome ?? '',
});

export const itemOfFields = (
  kind: FormKind,
  id: string,
  { text, guidance, subgroup, maxScore, critical, levels, atHome }: ItemFields
): FormItem => ({
  id,
  text,
  ...(guidance && { guidance }),
  ...(subgroup && { subgroup }),
  ...(levels.some(Boolean) && { levels }),
  ...(atHome && { atHome }),
  ...(kind === 'template' && { maxScore }),
  ...(critical && { critical }),
});

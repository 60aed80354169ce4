import { type FormItem, type Framework, groupsOf, type QualityTemplate } from '@sprout/core';

import { ages3To4 } from './ages-3-to-4';
import { ages4To5 } from './ages-4-to-5';
import { ages5To6 } from './ages-5-to-6';
import { classroomVisit } from './classroom-visit';
import { weeklySafety } from './weekly-safety';

const FRAMEWORK_NOTE =
  'A starting point for noticing how a child is growing, not a validated or diagnostic test. Children develop at their own pace.';
const VISIT_SCALE =
  'Score 0 if it is absent, 3 if it is mostly in place and 5 if it holds for every child all day.';

export const starterFrameworks: Pick<Framework, 'name' | 'description' | 'ageBand' | 'domains'>[] =
  [
    { name: 'Growing at 3–4', description: FRAMEWORK_NOTE, ageBand: 'small', domains: ages3To4 },
    { name: 'Growing at 4–5', description: FRAMEWORK_NOTE, ageBand: 'middle', domains: ages4To5 },
    { name: 'Growing at 5–6', description: FRAMEWORK_NOTE, ageBand: 'large', domains: ages5To6 },
  ];

export const starterTemplates: Pick<
  QualityTemplate,
  'name' | 'description' | 'kind' | 'dimensions'
>[] = [
  {
    name: 'Classroom visit',
    description: VISIT_SCALE,
    kind: 'inspection',
    dimensions: classroomVisit,
  },
  {
    name: 'Classroom self-check',
    description: `Look at your own class as a visitor would. ${VISIT_SCALE}`,
    kind: 'selfcheck',
    dimensions: classroomVisit,
  },
  {
    name: 'Weekly safety check',
    description: 'Answer Yes if it is in order, and No if it needs fixing.',
    kind: 'selfcheck',
    dimensions: weeklySafety,
  },
];

/** What the starters of the first release lacked, by the id and wording of each line. */
export const starterAdditions: FormItem[] = [
  ...starterFrameworks.flatMap(groupsOf),
  ...classroomVisit,
  ...weeklySafety,
]
  .flatMap((group): FormItem[] => group.items)
  .filter(item => item.levels ?? item.critical)
  .map(({ id, text, levels, atHome, critical }) => ({ id, text, levels, atHome, critical }));

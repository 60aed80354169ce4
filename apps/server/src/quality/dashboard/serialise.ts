import type { QualityDashboard } from '@sprout/core';

import { Serialised } from '../../db/serialised';
import { toJson } from '../../db/tables/common';

/** The same list is answered until the checks in it change. */
const overdueTexts = new WeakMap<QualityDashboard['overdue'], string>();

/** The cells are most of the answer and repeat a few ids, so each id is quoted only once. */
function cellsText(cells: QualityDashboard['cells']): string {
  const dimensions = new Map<string, string>();
  let text = '';
  let last: QualityDashboard['cells'][number] | undefined;
  let opening = '';
  for (const cell of cells) {
    const { templateId, classId, dimensionId, percent, records } = cell;
    if (classId !== last?.classId || templateId !== last.templateId)
      opening = toJson({ templateId, classId }).slice(0, -1);
    let dimension = dimensions.get(dimensionId);
    if (dimension === undefined) {
      dimension = ['', `"dimensionId":${toJson(dimensionId)}`, '"percent":'].join();
      dimensions.set(dimensionId, dimension);
    }
    text += `${last ? ',' : ''}${opening}${dimension}${percent},"records":${records}}`;
    last = cell;
  }
  return text;
}

export function serialiseDashboard({
  cells,
  overdue,
  ...rest
}: QualityDashboard): Serialised<QualityDashboard> {
  const overdueText = overdueTexts.get(overdue) ?? toJson(overdue);
  overdueTexts.set(overdue, overdueText);
  return new Serialised(
    `{"cells":[${cellsText(cells)}],"overdue":${overdueText},${toJson(rest).slice(1)}`
  );
}

import { changeBetween, type QualityDashboard } from '@sprout/core';

import { decimal } from './records-sheet';
import type { Cell, Worksheet } from '../../files/export-table';

type Template = QualityDashboard['templates'][number];

/** The heat map. Templates that name a dimension alike share its column, each on rows of its own. */
function scoresSheet({ classes, cells, ...dashboard }: QualityDashboard): Worksheet {
  const templates = dashboard.templates.filter(template => template.records > 0);
  const percents = new Map(
    cells.map(cell => [cell.templateId + cell.classId + cell.dimensionId, cell.percent])
  );
  const columnKey = ({ id, name }: Template['dimensions'][number]): string => `${id}\0${name}`;
  const columns = new Map(
    templates.flatMap(template => template.dimensions.map(each => [columnKey(each), each.name]))
  );
  return {
    name: 'Scores by class',
    header: [
      'Checklist',
      'Class',
      'Records',
      'Overall %',
      ...[...columns.values()].map(name => `${name} %`),
    ],
    rows: templates.flatMap(template => {
      const ownIds = new Map(template.dimensions.map(each => [columnKey(each), each.id]));
      const scores = new Map(template.classScores.map(score => [score.classId, score]));
      return [
        ...classes
          .filter(({ id }) => scores.has(id) || template.unvisitedClassIds.includes(id))
          .map(({ id, name }) => [
            template.name,
            name,
            scores.get(id)?.records ?? 0,
            decimal(scores.get(id)?.percent),
            ...[...columns.keys()].map(key =>
              decimal(percents.get(template.id + id + (ownIds.get(key) ?? '')))
            ),
          ]),
        [template.name, 'All classes', template.records, decimal(template.average)],
      ];
    }),
  };
}

/** A sheet for each part of the dashboard that has something to show. */
export function screenSheets(dashboard: QualityDashboard): Worksheet[] {
  const classNames = new Map(dashboard.classes.map(({ id, name }) => [id, name]));
  const perTemplate = (
    name: string,
    header: string[],
    rowsOf: (template: Template) => Cell[][]
  ): Worksheet => ({
    name,
    header: ['Checklist', ...header],
    rows: dashboard.templates.flatMap(template =>
      rowsOf(template).map(row => [template.name, ...row])
    ),
  });
  const sheets: Worksheet[] = [
    scoresSheet(dashboard),
    perTemplate('Trend', ['Month', 'Overall %', 'Records'], ({ trend }) =>
      trend.map(({ month, percent, records }) => [month, decimal(percent), records])
    ),
    perTemplate('Weakest items', ['Item', 'Score %', 'Classes under 60%'], ({ weakestItems }) =>
      weakestItems.map(({ text, percent, lowClasses }) => [text, decimal(percent), lowClasses])
    ),
    perTemplate(
      'Self-check against inspection',
      ['Class', 'Self-check %', 'Inspection %', 'Difference'],
      ({ comparison }) =>
        comparison.map(({ classId, selfcheck, inspection }) => [
          classNames.get(classId) ?? null,
          ...[selfcheck, inspection, changeBetween(inspection, selfcheck)].map(figure =>
            decimal(figure)
          ),
        ])
    ),
    {
      name: 'Overdue self-checks',
      header: ['Checklist', 'Class', 'Due'],
      rows: dashboard.overdue.map(({ templateName, className, dueOn }) => [
        templateName,
        className,
        dueOn === null ? null : { date: dueOn },
      ]),
    },
    {
      name: 'Action items',
      header: ['Month', 'Raised', 'Done'],
      rows: dashboard.actionItems.byMonth.map(({ month, raised, done }) => [month, raised, done]),
    },
    perTemplate('Direction', ['Class', 'Last record', 'Latest %', 'Change', 'Slipping'], template =>
      template.classScores.map(({ classId, lastOn, latest, change, slipping }) => [
        classNames.get(classId) ?? null,
        { date: lastOn },
        decimal(latest),
        decimal(change),
        slipping ? 'Yes' : 'No',
      ])
    ),
  ];
  return sheets.filter(sheet => sheet.rows.length > 0);
}

import {
  actionTitle,
  bandOf,
  changeBetween,
  formatChange,
  formatPercent,
  longDay,
  lowItems,
  entriesOf,
  type ActionItem,
  type FileData,
  type QualityResult,
} from '@sprout/core';

import { drawEvidence, drawItems } from './items';
import type { FileSource } from '../../files/file-store';
import {
  drawBars,
  drawFacts,
  drawTable,
  ink,
  PdfWriter,
  textStyles,
  type TableCell,
} from '../../files/pdf';
import { KIND_NAMES } from '../kind-names';

export interface QualityPdfInput extends QualityResult {
  kindergartenName: string;
  printedOn: string;
  /** By address. One that is missing is counted, not drawn. */
  photos: Map<string, FileSource>;
}

type Compared = QualityResult['previous'];

const METHOD =
  'A score is the points given as a share of the points possible, rounded to one decimal. Items that are not applicable count in neither. An item under 60% of its maximum is low and raises an action item.';

const percentIn = (record: Compared, dimensionId: string): number | null =>
  record?.dimensionScores.find(score => score.dimensionId === dimensionId)?.percent ?? null;

const change = (before: number | null = null, after: number | null = null): string =>
  before === null || after === null ? '–' : formatChange(changeBetween(before, after));

const colorOf = (percent: number | null): string | undefined =>
  percent !== null && bandOf(percent) === 'low' ? ink.low : undefined;

function drawSummary(pdf: PdfWriter, { record, template, previous }: QualityPdfInput): void {
  const low = lowItems(template.dimensions, entriesOf(record.scores));
  drawFacts(
    pdf,
    [
      {
        label: 'Overall score',
        value: formatPercent(record.percent),
        color: colorOf(record.percent),
      },
      {
        label: previous?.completedOn
          ? `Change since ${longDay(previous.completedOn)}`
          : 'No earlier record',
        value: change(previous?.percent, record.percent),
      },
      { label: 'Items under 60%', value: String(low.length) },
    ],
    18
  );
  pdf.heading('Score by dimension');
  drawBars(
    pdf,
    record.dimensionScores.map(({ dimensionId, name, percent }) => ({
      label: name,
      share: percent === null ? null : percent / 100,
      value: formatPercent(percent),
      note: previous ? change(percentIn(previous, dimensionId), percent) : undefined,
      color: colorOf(percent),
    }))
  );
}

function drawCounterpart(pdf: PdfWriter, { record, counterpart }: QualityPdfInput): void {
  if (!counterpart?.completedOn) return;
  const theirs = KIND_NAMES[counterpart.kind];
  const figure = { width: 76, align: 'right' } as const;
  pdf.heading(`Against the ${theirs.toLowerCase()} of ${longDay(counterpart.completedOn)}`);
  drawTable(
    pdf,
    [
      { header: 'Dimension' },
      { header: theirs, ...figure },
      { header: KIND_NAMES[record.kind], ...figure },
      { header: 'Difference', ...figure },
    ],
    record.dimensionScores.map(({ dimensionId, name, percent }) => {
      const other = percentIn(counterpart, dimensionId);
      return [name, formatPercent(other), formatPercent(percent), change(other, percent)];
    })
  );
}

function actionRow(item: ActionItem): TableCell[] {
  const remarks = [
    item.repeat && 'Low the time before too',
    item.note && `Follow-up: ${item.note}`,
  ];
  return [
    [actionTitle(item), ...remarks.flatMap(text => (text ? [{ text, ...textStyles.small }] : []))],
    item.assigneeName ?? 'Class teachers',
    longDay(item.dueOn),
    item.status === 'done'
      ? { text: 'Done', bold: true, color: ink.high }
      : { text: item.late ? 'Late' : 'Open', bold: true, color: item.late ? ink.low : ink.middle },
  ];
}

function drawActions(pdf: PdfWriter, { actionItems, printedOn }: QualityPdfInput): void {
  if (actionItems.length === 0) return;
  pdf.heading(`Action items as of ${longDay(printedOn)}`);
  drawTable(
    pdf,
    [
      { header: 'Action' },
      { header: 'Assigned to', width: 104 },
      { header: 'Due', width: 104 },
      { header: 'Status', width: 50, align: 'right' },
    ],
    actionItems.map(actionRow)
  );
}

/** A submitted inspection or self-check: the summary first, then every item with its evidence. */
export async function qualityPdf(input: QualityPdfInput): Promise<FileData> {
  const { record, template, actionItems, kindergartenName, printedOn, photos } = input;
  const { className, kind, raterName, dueOn } = record;
  const completedOn = record.completedOn ?? printedOn;
  const pdf = new PdfWriter(`${className} ${template.name} ${completedOn}`);
  pdf.startPart({
    owner: kindergartenName,
    kind: `${KIND_NAMES[kind]} record`,
    subject: `${className} · ${template.name} · ${longDay(completedOn)}`,
  });
  pdf.title(className, template.name);
  drawFacts(pdf, [
    { label: 'Completed', value: longDay(completedOn) },
    ...(dueOn ? [{ label: 'Due', value: longDay(dueOn) }] : []),
    { label: 'Scored by', value: raterName ?? '–' },
    { label: 'Checklist version', value: String(template.version) },
  ]);
  drawSummary(pdf, input);
  drawCounterpart(pdf, input);
  drawActions(pdf, input);
  await drawItems(pdf, input);
  await drawEvidence(
    pdf,
    'Follow-up photos',
    actionItems.map(({ text, photoUrls }) => ({ caption: text, photoUrls })),
    photos
  );
  pdf.heading('How the scores are worked out', 30);
  pdf.paragraph([template.description, METHOD].filter(Boolean).join('\n'), textStyles.small);
  return pdf.finish();
}

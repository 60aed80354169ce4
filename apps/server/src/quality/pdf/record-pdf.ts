import {
  actionTitle,
  bandOf,
  changeBetween,
  formatChange,
  formatPercent,
  longDay,
  lowItems,
  dateIn,
  entriesOf,
  instructionOf,
  type ActionItem,
  type FileData,
  type QualityResult,
} from '@sprout/core';

import { drawEvidence, drawItems, small } from './items';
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
  timeZone: string;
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
  pdf.heading('Result', 70);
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

function closingText({ doneByName, doneOn, note }: ActionItem): string | null {
  if (!doneOn) return null;
  return `Closed${doneByName ? ` by ${doneByName}` : ''} on ${longDay(doneOn)}${note ? `: ${note}` : ''}`;
}

function statusCell({ status, late, outcome }: ActionItem): TableCell {
  if (outcome === 'returned') return { text: 'Came back', bold: true, color: ink.low };
  if (status === 'done')
    return { text: outcome ? 'Confirmed' : 'Done', bold: true, color: ink.high };
  return { text: late ? 'Late' : 'Open', bold: true, color: late ? ink.low : ink.middle };
}

const actionRow = (item: ActionItem): TableCell[] => [
  [
    ...(item.critical
      ? [{ text: 'Critical', ...textStyles.small, bold: true, color: ink.low }]
      : []),
    actionTitle(item),
    ...small([
      instructionOf(item) && item.itemText,
      item.repeat && 'Low the time before too',
      closingText(item),
    ]),
  ],
  item.assigneeName ?? 'The teachers',
  longDay(item.dueOn),
  statusCell(item),
];

function drawWords(pdf: PdfWriter, { record }: QualityPdfInput): void {
  const words = { 'What went well': record.strengths, 'The agreed next step': record.nextStep };
  for (const [heading, text] of Object.entries(words)) {
    if (!text?.trim()) continue;
    pdf.heading(heading, 30);
    pdf.paragraph(text);
  }
}

function drawSettled(pdf: PdfWriter, { settled }: QualityPdfInput): void {
  if (settled.length === 0) return;
  pdf.heading('Earlier fixes that were checked');
  drawTable(
    pdf,
    [
      { header: 'Item' },
      { header: 'Found', width: 104 },
      { header: 'Outcome', width: 72, align: 'right' },
    ],
    settled.map(item => [
      [item.itemText ?? item.text, ...small([closingText(item)])],
      longDay(item.raisedOn),
      statusCell(item),
    ])
  );
}

function drawReplies(pdf: PdfWriter, { record, timeZone }: QualityPdfInput): void {
  if (record.kind !== 'inspection') return;
  pdf.heading('Read by the teachers', 40);
  if (record.acknowledgements.length === 0)
    pdf.paragraph('No teacher has acknowledged this visit yet.', textStyles.muted);
  for (const { name, at, reply } of record.acknowledgements) {
    const outdated = at < record.submittedAt! ? ', before it was corrected' : '';
    pdf.keep(40);
    pdf.paragraph(
      `${name}, ${longDay(dateIn(timeZone, Date.parse(at)))}${outdated}`,
      textStyles.small
    );
    if (reply) pdf.paragraph(reply);
  }
}

function drawActions(pdf: PdfWriter, { actionItems, printedOn }: QualityPdfInput): void {
  if (actionItems.length === 0) return;
  pdf.heading(`Action items as of ${longDay(printedOn)}`);
  drawTable(
    pdf,
    [
      { header: 'Action' },
      { header: 'Owner', width: 90 },
      { header: 'Due', width: 104 },
      { header: 'Status', width: 72, align: 'right' },
    ],
    actionItems.map(actionRow)
  );
}

/** A submitted inspection or self-check: the summary first, then every item with its evidence. */
export async function qualityPdf(input: QualityPdfInput): Promise<FileData> {
  const { record, template, actionItems, settled, kindergartenName, printedOn, photos } = input;
  const { className, kind, scorerNames, dueOn } = record;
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
    { label: 'Scored by', value: scorerNames.join(', ') },
    { label: 'Checklist version', value: String(template.version) },
  ]);
  drawWords(pdf, input);
  drawSummary(pdf, input);
  drawActions(pdf, input);
  drawSettled(pdf, input);
  drawReplies(pdf, input);
  drawCounterpart(pdf, input);
  await drawItems(pdf, input);
  await drawEvidence(
    pdf,
    'Follow-up photos',
    [...actionItems, ...settled].map(item => ({ ...item, caption: actionTitle(item) })),
    photos
  );
  pdf.heading('How the scores are worked out', 30);
  pdf.paragraph([template.description, METHOD].filter(Boolean).join('\n'), textStyles.small);
  return pdf.finish();
}

import { formatPercent, longDay, percentOf, type FileData } from '@sprout/core';

import { drawJourneys, drawShares, drawTrend, journeysHeight, TREND_HEIGHT } from './charts';
import type { ReportContent } from './content';
import { drawFindings } from './findings';
import {
  concernsOf,
  counted,
  findingsOf,
  storyOf,
  sumOf,
  totalChecks,
  totalVisits,
  visitsOf,
} from './story';
import {
  drawFacts,
  drawTable,
  ink,
  PdfWriter,
  textStyles,
  type TableCell,
  type TableColumn,
} from '../../files/pdf';
import { KIND_NAMES } from '../kind-names';

const METHOD = [
  'A record’s score is its points over the maximum of the items that applied. Checklists are never averaged together.',
  'An item scored under 60% of its maximum is a finding. The next record that scores it after it was closed settles it: confirmed if it is no longer low, returned if it is.',
  'A planned visit is made if the place had one in that month or term. Plans count from a checklist’s first visit.',
  'These are the kindergarten’s own judgements on its own checklists, which are not validated instruments. Nothing here is taken from children’s records.',
];

const TABLE_ROW = 23;
const ROWS_KEPT_TOGETHER = 16;

const periodText = ({ from, to }: ReportContent): string =>
  from ? `${longDay(from)} to ${longDay(to)}` : `Up to ${longDay(to)}`;

const figureColumns = (...headers: string[]): TableColumn[] =>
  headers.map(header => ({ header, width: 66, align: 'right' }));

const rowOf = (name: string, figures: (number | string)[], bold = false): TableCell[] =>
  [name, ...figures].map(each => ({ text: String(each), size: 9, bold }));

function drawFirstPage(pdf: PdfWriter, content: ReportContent): void {
  const { counts, checklists, punctuality } = content;
  const { onTime, late, missing } = totalChecks(punctuality.classes);
  const findings = findingsOf(content);
  pdf.title('Self-evaluation report', `${content.kindergartenName} · ${periodText(content)}`);
  drawFacts(
    pdf,
    [
      { label: 'Visits', value: String(visitsOf(content)) },
      {
        label: 'Self-checks on time',
        value: formatPercent(percentOf({ sum: onTime, of: onTime + late + missing })),
      },
      { label: 'Findings', value: String(findings) },
      { label: 'Fixes confirmed', value: String(counts.confirmed), color: ink.high },
    ],
    18
  );
  pdf.heading('In short');
  for (const paragraph of storyOf(content)) pdf.paragraph(paragraph);
  const concerns = concernsOf(content);
  if (concerns.length > 0) pdf.heading('What needs attention');
  for (const line of concerns) pdf.paragraph(line);
  if (findings > 0) {
    pdf.heading(`Where the findings stand on ${longDay(content.today)}`, 40);
    drawShares(pdf, [
      { label: 'confirmed fixed', count: counts.confirmed, color: ink.high },
      { label: 'closed, to be checked', count: counts.closed, color: ink.action },
      { label: 'returned', count: counts.returned, color: ink.low },
      { label: 'open', count: counts.open, color: ink.muted },
    ]);
  }
  const main = checklists.find(({ trend }) => trend.length > 1);
  if (main) {
    pdf.heading(`${main.name}: average by month, %`, TREND_HEIGHT);
    drawTrend(pdf, main.trend);
  }
}

function drawVisits(pdf: PdfWriter, { checklists }: ReportContent): void {
  pdf.heading('Visits made against those planned');
  const inspections = checklists.filter(({ kind }) => kind === 'inspection');
  if (inspections.length === 0) pdf.paragraph('No visit was made or planned.', textStyles.muted);
  for (const { name, plan, records } of inspections) {
    if (!plan) {
      pdf.paragraph(`${name}: ${counted(records, 'visit')}. No regular visits are planned.`);
      continue;
    }
    const all = plan.places.length > 1 ? [{ name: 'All', ...totalVisits(plan.places) }] : [];
    drawTable(
      pdf,
      [
        { header: `${name}, each ${plan.every}` },
        ...figureColumns('Planned', 'Made', 'Missed', 'Still due'),
      ],
      [...plan.places, ...all].map(({ name: place, made, missed, stillDue }, at) =>
        rowOf(place, [made + missed + stillDue, made, missed, stillDue], at === plan.places.length)
      )
    );
  }
}

function drawPunctuality(pdf: PdfWriter, { punctuality }: ReportContent): void {
  const places = punctuality.classes.filter(p => p.onTime + p.late + p.missing + p.excused > 0);
  pdf.heading('Self-checks on time', TABLE_ROW * Math.min(places.length + 2, ROWS_KEPT_TOGETHER));
  if (places.length === 0) return pdf.paragraph('No self-check fell due.', textStyles.muted);
  const all = places.length > 1 ? [{ className: 'All', ...totalChecks(places) }] : [];
  drawTable(
    pdf,
    [{ header: 'Place' }, ...figureColumns('On time', 'Late', 'Missing', 'Excused', 'On time, %')],
    [...places, ...all].map(({ className, onTime, late, missing, excused }, at) => {
      const share = formatPercent(percentOf({ sum: onTime, of: onTime + late + missing }));
      return rowOf(className, [onTime, late, missing, excused, share], at === places.length);
    })
  );
  const reasons = punctuality.excuses.map(({ reason, checks }) => `${reason} (${checks})`);
  if (reasons.length > 0) pdf.paragraph(`Excused for: ${reasons.join('; ')}.`, textStyles.small);
}

function drawScores(pdf: PdfWriter, { checklists }: ReportContent): void {
  const used = checklists.filter(({ records }) => records > 0);
  const roomFor = (places = 0): number => 68 + journeysHeight(Math.min(places, ROWS_KEPT_TOGETHER));
  pdf.heading('First against latest scores', 30 + roomFor(used[0]?.places.length));
  pdf.paragraph(
    used.length > 0
      ? 'A ring marks a place’s first score in the period and a dot its latest, in per cent.'
      : 'No record was submitted.',
    textStyles.muted
  );
  for (const { name, kind, records, average, places, weakestItems } of used) {
    pdf.space(6);
    pdf.keep(roomFor(places.length));
    pdf.paragraph(name, { size: 11, bold: true });
    pdf.space(-4);
    pdf.paragraph(
      `${KIND_NAMES[kind]} · ${counted(records, 'record')} · average ${formatPercent(average)}`,
      textStyles.small
    );
    drawJourneys(pdf, places);
    const weakest = weakestItems
      .slice(0, 3)
      .map(({ text, percent }) => `${text} (${formatPercent(percent)})`);
    if (weakest.length > 0)
      pdf.paragraph(`Weakest items: ${weakest.join('; ')}.`, textStyles.small);
  }
}

export async function selfEvaluationPdf(content: ReportContent): Promise<FileData> {
  const { kindergartenName, from, to, today, findings } = content;
  const pdf = new PdfWriter(
    `Self-evaluation report ${from ? `${from} ` : ''}to ${to}${content.withoutPhotosAndNotes ? ' without photos' : ''}`
  );
  pdf.startPart({
    owner: kindergartenName,
    kind: 'Self-evaluation report',
    subject: `${periodText(content)} · printed on ${longDay(today)}`,
  });
  drawFirstPage(pdf, content);
  pdf.newPage();
  drawVisits(pdf, content);
  drawPunctuality(pdf, content);
  drawScores(pdf, content);

  const [all, listed] = [findingsOf(content), sumOf(findings, ({ items }) => items.length)];
  pdf.heading('Findings and what was done', all > 0 ? 170 : 20);
  const preface = [
    all === 0
      ? 'There were none.'
      : `Outcomes are as of ${longDay(today)}. Those that are critical, open or have returned come first and in full; the rest are in brief.`,
    listed < all &&
      `Of ${counted(all, 'finding')}, the ${listed.toLocaleString('en')} that matter most are listed. The export of action items has them all.`,
    all > 0 && content.withoutPhotosAndNotes && 'Photos and notes are left out of this copy.',
  ];
  pdf.paragraph(preface.filter(Boolean).join(' '), textStyles.muted);
  await drawFindings(pdf, findings);

  pdf.heading('How the figures are worked out', 90);
  for (const line of METHOD) pdf.paragraph(line, textStyles.small);
  return pdf.finish();
}

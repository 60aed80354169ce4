import {
  ageOn,
  averagesNote,
  formatChange,
  formatFigure,
  frameworkNote,
  longDay,
  outlineReport,
  REPORT_CAVEAT,
  TOP_LEVEL,
  type FileData,
  type ReportContent,
  type ReportDomain,
  type ReportOutline,
} from '@sprout/core';

import { drawHighlights } from './highlights';
import { drawMoments, type Photos } from './moments';
import { CHART_HEIGHT, drawTermChart } from './term-chart';
import { drawFacts, drawTable, ink, PdfWriter, textStyles } from '../../files/pdf';

/** Of a one-line indicator. A domain's first few stay with its heading. */
const ROW_HEIGHT = 23;

const counted = (count: number, unit: string): string =>
  `${count} ${unit}${count === 1 ? '' : 's'}`;

function ageInWords(birthDate: string, date: string): string {
  const { years, months } = ageOn(birthDate, date);
  return `${counted(years, 'year')}${months > 0 ? ` ${counted(months, 'month')}` : ''}`;
}

function drawDomain(pdf: PdfWriter, { name, avg, lines }: ReportDomain): void {
  pdf.heading(`${name} · ${formatFigure(avg)}`, Math.min(lines.length, 4) * ROW_HEIGHT);
  drawTable(
    pdf,
    [{}, { width: 230 }, { width: 24, align: 'right' }],
    lines.map(({ text, subgroup, value, level = '', description = level, note }) => {
      // The other cells get a blank heading, so that a level stands beside its indicator.
      const headed = (heading = ' ') => (subgroup ? [{ text: heading, ...textStyles.label }] : []);
      return [
        [...headed(subgroup), text, ...(note ? [{ text: note, size: 9, color: ink.action }] : [])],
        [...headed(), { text: description, ...textStyles.muted, size: 9 }],
        [...headed(), { text: String(value), bold: true }],
      ];
    })
  );
  pdf.space(-10);
}

function drawFigures(pdf: PdfWriter, outline: ReportOutline, levels: readonly string[]): void {
  const { chart, earlier, domains } = outline;
  pdf.heading(`This term, out of ${TOP_LEVEL}`, Math.min(domains.length, 6) * ROW_HEIGHT);
  if (earlier.length > 0 && chart.terms.length === 1) pdf.paragraph(frameworkNote(chart));
  drawTable(
    pdf,
    [{}, { width: 250 }, { width: 30, align: 'right' }, { width: 36, align: 'right' }],
    domains.map(({ name, meaning = '', avg, change }) => [
      { text: name, bold: true },
      meaning,
      { text: formatFigure(avg), bold: true },
      { text: change === null ? '' : formatChange(change), ...textStyles.muted },
    ])
  );
  const key = levels.map((level, at) => `${at + 1}\u00a0${level}`).join(' · ');
  pdf.paragraph(`${averagesNote(chart.comparedWith)}\n${key}`, textStyles.small);

  if (chart.terms.length > 1) {
    pdf.heading('Across terms', CHART_HEIGHT);
    drawTermChart(pdf, chart);
  }
}

async function drawReport(pdf: PdfWriter, content: ReportContent, photos: Photos): Promise<void> {
  const { report, child, framework, date } = content;
  const outline = outlineReport(content);

  pdf.startPart(
    {
      owner: content.kindergartenName,
      kind: 'Development report',
      subject: `${child.name} · ${report.term}`,
    },
    { ownSheet: true }
  );
  pdf.title(child.name, `${report.term} · ${framework.name}`);
  drawFacts(pdf, [
    { label: 'Date', value: longDay(date) },
    { label: 'Born', value: longDay(child.birthDate) },
    { label: 'Age then', value: ageInWords(child.birthDate, date) },
    { label: 'Assessed by', value: content.assessorName },
  ]);

  if (report.comment.trim()) {
    pdf.heading('From the teacher', 30);
    pdf.paragraph(report.comment.trim(), { size: 11 });
  }
  await drawMoments(pdf, content.moments ?? [], photos);
  drawHighlights(pdf, outline);
  drawFigures(pdf, outline, framework.levels);
  pdf.space(4);
  pdf.paragraph(REPORT_CAVEAT, textStyles.small);

  for (const domain of outline.domains) drawDomain(pdf, domain);
}

/** Each report starts on a new page and numbers its own pages, so a class's can be handed out. */
export async function reportPdf({
  title,
  reports,
  photos,
}: {
  title: string;
  reports: ReportContent[];
  photos: Photos;
}): Promise<FileData> {
  const pdf = new PdfWriter(title);
  for (const content of reports) await drawReport(pdf, content, photos);
  return pdf.finish();
}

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
} from '@sprout/core';

import { drawHighlights } from './highlights';
import { CHART_HEIGHT, drawTermChart } from './term-chart';
import { drawBars, drawFacts, drawTable, ink, PdfWriter, textStyles } from '../../files/pdf';

/** Of a one-line indicator. A domain's first few stay with its heading. */
const ROW_HEIGHT = 25;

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
    [{}, { width: 150, align: 'right' }, { width: 24, align: 'right' }],
    lines.map(({ text, value, level = '', note }) => [
      note ? [text, { text: note, size: 9, color: ink.action }] : text,
      { text: level, ...textStyles.muted },
      { text: String(value), bold: true },
    ])
  );
  pdf.space(-10);
}

function drawReport(pdf: PdfWriter, content: ReportContent): void {
  const { report, child, framework, date } = content;
  const outline = outlineReport(content);
  const { chart, domains } = outline;

  pdf.startPart({
    owner: content.kindergartenName,
    kind: 'Development report',
    subject: `${child.name} · ${report.term}`,
  });
  pdf.title(child.name, `${report.term} · ${framework.name}`);
  drawFacts(pdf, [
    { label: 'Date', value: longDay(date) },
    { label: 'Age then', value: ageInWords(child.birthDate, date) },
    { label: 'Assessed by', value: content.assessorName },
  ]);

  pdf.heading('This term');
  drawBars(
    pdf,
    domains.map(({ name, avg, change }) => ({
      label: name,
      share: (avg ?? 0) / TOP_LEVEL,
      value: formatFigure(avg),
      note: change === null ? undefined : formatChange(change),
    }))
  );
  const levels = framework.levels.map((level, at) => `${at + 1}\u00a0${level}`).join(' · ');
  pdf.paragraph(`${averagesNote(chart.comparedWith)}\n${levels}`, textStyles.small);

  if (chart.terms.length > 1) {
    pdf.heading('Across terms', CHART_HEIGHT);
    drawTermChart(pdf, chart);
    const note = frameworkNote(chart.terms);
    if (note) pdf.paragraph(note, textStyles.small);
  }

  drawHighlights(pdf, outline);
  if (report.comment.trim()) {
    pdf.heading('From the teacher', 30);
    pdf.paragraph(report.comment.trim(), { size: 11 });
  }

  pdf.space(4);
  pdf.paragraph(REPORT_CAVEAT, textStyles.small);

  for (const domain of domains) drawDomain(pdf, domain);
}

/** Each report starts on a new page and numbers its own pages, so a class's can be handed out. */
export function reportPdf({
  title,
  reports,
}: {
  title: string;
  reports: ReportContent[];
}): Promise<FileData> {
  const pdf = new PdfWriter(title);
  for (const content of reports) drawReport(pdf, content);
  return pdf.finish();
}

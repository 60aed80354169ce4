import { attribute } from './shown-values';
import { columnNumber } from './workbook-limits';

const tagsNamed = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

interface Appearance {
  hidden: boolean;
  hiddenLines: Set<number>;
  /** By line, as `Row` has it. */
  mergedAcross: Map<number, number>;
}

function hiddenLinesIn(sheet: string): Set<number> {
  const lines = new Set<number>();
  let line = 0;
  // A row that does not state its number follows the one before.
  for (const row of sheet.match(/<(\w+:)?row\b[^<>]*>/g) ?? []) {
    line = Number(attribute(row, 'r') ?? line + 1);
    if (['1', 'true'].includes(attribute(row, 'hidden') ?? '')) lines.add(line);
  }
  return lines;
}

function mergesIn(sheet: string): Map<number, number> {
  const widths = new Map<number, number>();
  for (const tag of tagsNamed(sheet, 'mergeCell')) {
    const [, from = '', line, to = ''] =
      /^([A-Z]+)(\d+):([A-Z]+)/.exec(attribute(tag, 'ref') ?? '') ?? [];
    widths.set(
      Number(line),
      Math.max(widths.get(Number(line)) ?? 0, columnNumber(to) - columnNumber(from))
    );
  }
  return widths;
}

/** What is hidden and merged in each sheet, in the workbook's order. The workbook reader does not tell. */
export function appearanceOf(parts: Map<string, string>): Appearance[] {
  const targets = new Map(
    tagsNamed(parts.get('xl/_rels/workbook.xml.rels') ?? '', 'Relationship').map(tag => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target')?.replace(/^(\/xl\/)?/, 'xl/'),
    ])
  );
  return tagsNamed(parts.get('xl/workbook.xml') ?? '', 'sheet').map(sheet => {
    const xml = parts.get(targets.get(attribute(sheet, '\\w+:id')) ?? '') ?? '';
    const hidden = (attribute(sheet, 'state') ?? 'visible') !== 'visible';
    return { hidden, hiddenLines: hiddenLinesIn(xml), mergedAcross: mergesIn(xml) };
  });
}

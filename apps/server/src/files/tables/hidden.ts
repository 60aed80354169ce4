import { attribute } from './shown-values';

const tagsNamed = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<(\\w+:)?${name}\\s[^<>]*>`, 'g')) ?? [];

interface Hidden {
  sheet: boolean;
  lines: Set<number>;
}

/** What is hidden in each sheet, in the workbook's order. The workbook reader does not tell. */
export function hiddenIn(parts: Map<string, string>): Hidden[] {
  const targets = new Map(
    tagsNamed(parts.get('xl/_rels/workbook.xml.rels') ?? '', 'Relationship').map(tag => [
      attribute(tag, 'Id'),
      attribute(tag, 'Target')?.replace(/^(\/xl\/)?/, 'xl/'),
    ])
  );
  return tagsNamed(parts.get('xl/workbook.xml') ?? '', 'sheet').map(sheet => {
    const xml = parts.get(targets.get(attribute(sheet, '\\w+:id')) ?? '') ?? '';
    const lines = new Set<number>();
    let line = 0;
    // A row that does not state its number follows the one before.
    for (const row of xml.match(/<(\w+:)?row\b[^<>]*>/g) ?? []) {
      line = Number(attribute(row, 'r') ?? line + 1);
      if (['1', 'true'].includes(attribute(row, 'hidden') ?? '')) lines.add(line);
    }
    return { sheet: (attribute(sheet, 'state') ?? 'visible') !== 'visible', lines };
  });
}

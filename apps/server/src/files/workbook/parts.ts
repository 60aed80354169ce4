// The fixed parts of an XLSX package (ECMA-376), around its worksheets and its strings.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** The opening of a part whose root is `tag`. */
export const openPart = (tag: string): string =>
  `${DECLARATION}<${tag} xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}">`;

/** Excel writes what XML cannot hold as `_x0007_`, so text that looks like that is escaped too. */
const NEEDS_ESCAPE = /_(?=x[\da-f]{4}_)|(?![\t\n])[\p{Cc}\uFFFD-\uFFFF]/giu;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const xmlText = (text: string): string =>
  text
    .replace(
      NEEDS_ESCAPE,
      char => `_x${char.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`
    )
    .replace(/[&<>"]/g, char => ENTITIES[char] ?? char);

/** Each one's place in `cellXfs` below. */
export const STYLE = { number: 1, text: 2, header: 3, date: 4, decimal: 5 } as const;

const format = (numberFormat: number, font: number, wrap: 0 | 1): string =>
  `<xf numFmtId="${numberFormat}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1"><alignment vertical="top" wrapText="${wrap}"/></xf>`;

const TEXT_FORMAT = 49;
const FONT = '<sz val="11"/><name val="Calibri"/>';
const PLAIN = 'numFmtId="0" fontId="0" fillId="0" borderId="0"';
const STYLES = [
  openPart('styleSheet'),
  '<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/><numFmt numFmtId="165" formatCode="0.0"/></numFmts>',
  `<fonts count="2"><font>${FONT}</font><font><b/>${FONT}</font></fonts>`,
  '<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>',
  '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
  `<cellStyleXfs count="1"><xf ${PLAIN}/></cellStyleXfs>`,
  `<cellXfs count="6"><xf ${PLAIN} xfId="0"/>`,
  ...[
    format(0, 0, 0),
    format(TEXT_FORMAT, 0, 1),
    format(TEXT_FORMAT, 1, 1),
    format(164, 0, 0),
    format(165, 0, 0),
  ],
  '</cellXfs><cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>',
].join('');

export const sheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

type Link = [kind: string, path: string];

const relationships = (links: Link[]): string =>
  `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ([kind, path], at) =>
        `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`
    )
    .join('')}</Relationships>`;

/** Every part but the worksheets and the shared strings, by path. */
export function fixedParts(sheetNames: string[]): Record<string, string> {
  const links: Link[] = [
    ...sheetNames.map((_, at): Link => ['worksheet', sheetPath(at)]),
    ['styles', 'styles.xml'],
    ['sharedStrings', 'sharedStrings.xml'],
  ];
  const overrides = [['sheet.main', 'workbook.xml'], ...links].map(
    ([kind, path]) =>
      `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET_TYPE}.${kind}+xml"/>`
  );
  const sheets = sheetNames.map(
    (name, at) => `<sheet name="${xmlText(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`
  );
  return {
    '[Content_Types].xml': `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${openPart('workbook')}<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(links),
    'xl/styles.xml': STYLES,
  };
}

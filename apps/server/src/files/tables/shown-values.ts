import ssf from 'ssf';

const ENTITIES: Record<string, string> = { amp: '&', apos: "'", gt: '>', lt: '<', quot: '"' };
const CELL_WITH_VALUE = /<c( [^<>]*)>(?:<f\b[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]+)<\/v>/g;

/** The built-in formats of dates, with those that only East Asian editions have. */
const BUILT_IN_DATE = /^(1[4-7]|22|2[7-9]|3[01]|36|5[0-478])$/;

export const attribute = (tag: string, name: string): string | undefined =>
  tag
    .match(`\\s${name}=(["'])(.*?)\\1`)?.[2]
    ?.replace(/&(\w+);/g, (entity, word: string) => ENTITIES[word] ?? entity);

/** Each cell style's number format: a built-in one's id, or the workbook's own code. */
function numberFormats(styles: string): (number | string)[] {
  const codes = new Map(
    styles
      .match(/<numFmt [^<>]*>/g)
      ?.map(tag => [attribute(tag, 'numFmtId'), attribute(tag, 'formatCode')])
  );
  const cellStyles = styles.slice(styles.indexOf('<cellXfs')).match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map(tag => {
    const id = attribute(tag, 'numFmtId');
    return codes.get(id) ?? Number(id ?? 0);
  });
}

const isDateFormat = (format: number | string): boolean =>
  typeof format === 'number' ? BUILT_IN_DATE.test(String(format)) : ssf.is_date(format);

/**
 * The workbook reader gives a number without its format, and an error such as #REF! as an empty
 * cell. This rewrites both kinds of cell, in a sheet's XML, as the text that Excel shows.
 */
export function showingValues(
  workbook: string,
  styles: string,
  exactDates: boolean
): (sheet: string) => string {
  const formats = numberFormats(styles).map(format =>
    exactDates && isDateFormat(format) ? 'yyyy-mm-dd' : format
  );
  const options = { date1904: /date1904="(1|true)"/.test(workbook), dateNF: 'yyyy-mm-dd' };
  const show = (value: string, style = '0'): string => {
    try {
      return ssf.format(formats[Number(style)] ?? 0, Number(value), options);
    } catch {
      // A format that only Excel knows.
      return value;
    }
  };
  return sheet =>
    sheet.replace(CELL_WITH_VALUE, (cell, tag: string, value: string) => {
      const type = attribute(tag, 't') ?? 'n';
      if (type !== 'n' && type !== 'e') return cell;
      const shown = type === 'e' ? value : show(value, attribute(tag, 's'));
      const text = shown.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
      return `<c r="${attribute(tag, 'r')}" t="str"><v>${text}</v>`;
    });
}

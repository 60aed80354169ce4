import {
  ApiError,
  dateField,
  type DateOrder,
  dateOrderField,
  foldText,
  plusDays,
} from '@sprout/core';

/** The day that a text means in each order. It is missing where no such day exists. */
type Readings = Partial<Record<DateOrder, string>>;

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' '
  );
const TIME = /[t\s]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|z|[+-]\d\d:?\d\d)?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** Day 0 of a spreadsheet, whose dates show as numbers when they lose their format. */
const SERIAL_ZERO = '1899-12-30';

function dayOf(year = '', month = '', day = ''): string | undefined {
  const century = year.length === 2 ? '20' : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateField.safeParse(date).data;
}

const inEveryOrder = (day: string | undefined): Readings => ({ dmy: day, mdy: day, ymd: day });

function partsOf(text: string): string[] {
  const run = /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  if (run) return run.slice(1);
  return text.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '').match(/\d+|[a-z]+/g) ?? [];
}

/** Undefined if it is not written like a date at all. */
function readingsOf(cell: string): Readings | undefined {
  const text = foldText(cell.slice(0, 60)).replace(TIME, '').replace(WEEKDAY, '');
  if (/^[34]\d{4}$/.test(text)) return inEveryOrder(plusDays(SERIAL_ZERO, Number(text)));
  const parts = partsOf(text);
  if (parts.length !== 3) return undefined;

  const word = parts.find(part => /\D/.test(part));
  if (word) {
    const month = MONTHS.findIndex(name => word.length > 2 && name.startsWith(word)) + 1;
    const [one = '', other] = parts.filter(part => part !== word);
    const [year, day] = one.length === 4 ? [one, other] : [other, one];
    return month > 0 ? inEveryOrder(dayOf(year, String(month), day)) : undefined;
  }
  const [a = '', b, c] = parts;
  if (a.length === 4 || /[年년]/.test(text)) return inEveryOrder(dayOf(a, b, c));
  return { dmy: dayOf(c, b, a), mdy: dayOf(c, a, b), ymd: dayOf(a, b, c) };
}

export const looksLikeDate = (cell: string): boolean => readingsOf(cell) !== undefined;

function askForOrder(
  text: string,
  readings: Readings,
  orders: DateOrder[],
  message: string
): ApiError {
  const days = orders.flatMap(order => (readings[order] ? [{ order, day: readings[order] }] : []));
  return new ApiError('bad_input', message, { needs: 'dateOrder', dateExample: { text, days } });
}

/**
 * The one order that fits every date of a file. If several fit and differ, or none does, the user is asked.
 * A short year is taken to come first only where that gives a child's age.
 */
export function dateOrderOf(
  cells: string[],
  isChildsAge: (birthDate: string) => boolean
): DateOrder {
  const dates = cells.flatMap(text => {
    const { dmy, mdy, ymd } = readingsOf(text) ?? {};
    const readings = { dmy, mdy, ymd: ymd && (ymd === dmy || isChildsAge(ymd)) ? ymd : undefined };
    return dmy || mdy || readings.ymd ? [{ text, readings }] : [];
  });
  const fitting = dateOrderField.options.filter(order =>
    dates.every(({ readings }) => readings[order])
  );
  const orders = fitting.length > 0 ? fitting : dateOrderField.options;
  const meanings = ({ readings }: { readings: Readings }): number =>
    new Set(orders.map(order => readings[order]).filter(Boolean)).size;
  const example = dates.find(date => meanings(date) > 1);
  if (fitting[0] && !example) return fitting[0];

  const { text, readings } =
    example ?? dates.find(date => date.readings.dmy !== date.readings.mdy) ?? dates[0]!;
  const message = fitting[0]
    ? `“${text}” can be read in more than one way. Say whether the day or the month comes first.`
    : 'Some dates have the day first and others the month. Say which order to read them in.';
  throw askForOrder(text, readings, orders, message);
}

/** A cell's day, or why it has none. */
export function dateIn(cell: string, order: DateOrder): { day: string } | { fault: string } {
  const readings = readingsOf(cell);
  if (!readings) return { fault: 'is not a full date. Write it like 2022-07-04' };
  const day = readings[order];
  if (day) return { day };
  const swapped = readings.dmy ?? readings.mdy;
  return {
    fault: swapped
      ? 'has its day and month in another order than the rest'
      : 'is a day that does not exist',
  };
}

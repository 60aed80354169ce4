import fc from 'fast-check';
import { expect, test } from 'vitest';

import { serialiseDashboard } from '../../src/quality/dashboard/serialise';
import { dayNumber, Sheet } from '../../src/quality/dashboard/sheet';

const items = ['a', 'b'].map(id => ({ id, text: id, maxScore: 7 }));
const dimensions = items.map(item => ({ id: item.id, name: item.id, items: [item] }));
const day = fc.constantFrom('2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01', '2027-01-09');
const sumOf = numbers => numbers.reduce((sum, each) => sum + each, 0);

function entryOf({ completedOn, marks }, weight) {
  const parts = marks.map(mark => (mark === null ? [0, 0] : [mark, 7]));
  const totals = [[0, 1].map(at => sumOf(parts.map(part => part[at]))), ...parts].flat();
  return { completedOn, weight, marks: JSON.stringify(marks), totals: JSON.stringify(totals) };
}

test('running totals match plain sums as records come and go in any order', () => {
  const step = fc.record({
    completedOn: day,
    marks: fc.tuple(fc.nat(7), fc.option(fc.nat(7))),
    withdraw: fc.option(fc.nat(), { freq: 2 }),
    period: fc.tuple(day, day).map(days => days.sort()),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 80 }), steps => {
      const sheet = new Sheet('class', { templateId: 't', version: 1, dimensions, items });
      const held = [];
      for (const each of steps) {
        held.push(each);
        sheet.enter(entryOf(each, 1));
        if (each.withdraw !== null)
          sheet.enter(entryOf(held.splice(each.withdraw % held.length, 1)[0], -1));

        const [from, to] = each.period;
        const inPeriod = held.filter(({ completedOn }) => completedOn >= from && completedOn <= to);
        const days = inPeriod.map(({ completedOn }) => dayNumber(completedOn));
        expect(sheet.sum([dayNumber(from), dayNumber(to)])).toBe(days.sort().at(-1));
        if (inPeriod.length === 0) continue;
        const marks = inPeriod.map(record => record.marks[1]).filter(mark => mark !== null);
        expect([...sheet.sums.slice(-2)]).toEqual([sumOf(marks), marks.length]);
        expect(sheet.sums[1]).toBe(inPeriod.length);
        expect(sheet.sums[sheet.placeOf('b')]).toBeCloseTo(sumOf(marks) / 7, 10);
      }
    }),
    { numRuns: 40 }
  );
});

test('the dashboard’s text reads back as the same answer, whatever its ids hold', () => {
  const id = fc.oneof(fc.constantFrom('a', '"', '\\', '维度'), fc.string({ unit: 'binary' }));
  const percent = fc.nat(1000).map(tenths => tenths / 10);
  const cell = fc.record({
    templateId: id,
    classId: id,
    dimensionId: id,
    percent,
    records: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(cell), id, (cells, name) => {
      const dashboard = { cells, overdue: [{ className: name }], classes: [{ id: name, name }] };
      expect(serialiseDashboard(dashboard).toJSON()).toEqual(dashboard);
    })
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { ABSENT, layOut } from '../../src/quality/dashboard/layout';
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
      const sheet = new Sheet(layOut({ templateId: 't', version: 1, dimensions }));
      const held = [];
      for (const each of steps) {
        held.push(each);
        sheet.enter(entryOf(each, 1));
        if (each.withdraw !== null)
          sheet.enter(entryOf(held.splice(each.withdraw % held.length, 1)[0], -1));

        const [from, to] = each.period;
        const inPeriod = held.filter(({ completedOn }) => completedOn >= from && completedOn <= to);
        const days = inPeriod.map(({ completedOn }) => dayNumber(completedOn));
        const rows = sheet.rowsIn([dayNumber(from), dayNumber(to)]);
        const found = Array.from({ length: rows.end - rows.first }, (_, at) =>
          sheet.dayOf(rows.first + at)
        );
        expect(found).toEqual(days.sort());
        const marks = inPeriod.map(record => record.marks[1]).filter(mark => mark !== null);
        // Overall, one that this version lacks, the dimension "b" and the item "b".
        const tallies = new Float64Array(8);
        sheet.addShares(rows, [0, ABSENT, 2, 4], tallies);
        expect([...tallies.slice(1)]).toEqual([
          inPeriod.length,
          0,
          0,
          expect.closeTo(sumOf(marks) / 7, 10),
          marks.length,
          sumOf(marks) / 7,
          marks.length,
        ]);
      }
    }),
    { numRuns: 40 }
  );
});

test('the dashboard’s text reads back as the same answer, whatever its ids hold', () => {
  const id = fc.oneof(fc.constantFrom('a', '"', '\\', '维度'), fc.string({ unit: 'binary' }));
  const percent = fc.nat(1000).map(tenths => tenths / 10);
  const records = fc.oneof(fc.nat(), fc.constantFrom(0, 9, 10, 99, 100));
  const cell = fc.record({ templateId: id, classId: id, dimensionId: id, percent, records });
  const template = fc.record({
    name: fc.oneof(id, fc.constant('积'.repeat(20_000))),
    classScores: fc.array(fc.record({ classId: id, percent, records, lastOn: day })),
    comparison: fc.array(fc.record({ classId: id, selfcheck: percent, inspection: percent })),
  });
  const dashboards = fc.record({
    cells: fc.array(cell, { maxLength: 400, size: 'max' }),
    overdue: fc.array(fc.record({ className: id })),
    classes: fc.array(fc.record({ id, name: id })),
    templates: fc.array(template, { maxLength: 3 }),
  });
  fc.assert(
    fc.property(dashboards, dashboards, (first, second) => {
      // The two are held at once, in buffers that earlier answers have used.
      const answers = [first, second].map(serialiseDashboard);
      expect(answers.map(answer => answer.toJSON())).toEqual([first, second]);
      for (const answer of answers) answer.release();
    }),
    { numRuns: 50 }
  );
});

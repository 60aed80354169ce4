import fc from 'fast-check';

import { mergedClasses, suggestedPlan } from '@/screens/school-year/move-up/plan';
import { intakesOf } from '@/screens/school-year/roster/intakes';
import { plusMonths } from '@sprout/core';

const BANDS = ['small', 'middle', 'large'];

it('suggests a plan that takes every child up one band, and merges no classes', () => {
  const anyClass = fc.record({ ageBand: fc.constantFrom(...BANDS), childCount: fc.nat(1) });
  fc.assert(
    fc.property(fc.array(anyClass, { maxLength: 9 }), shapes => {
      const classes = shapes.map((shape, at) => ({ ...shape, id: `c${at}`, name: `C${at}` }));
      const plans = Object.fromEntries(
        classes.map(each => [each.id, suggestedPlan(each, classes)])
      );
      const filled = classes.filter(each => each.childCount > 0);
      expect(
        mergedClasses(
          plans,
          filled.map(({ id }) => ({ classId: id }))
        )
      ).toEqual([]);
      for (const { id, ageBand } of filled) {
        expect(plans[plans[id].toClassId]?.ageBand).toBe(BANDS[BANDS.indexOf(ageBand) + 1]);
      }
    }),
    { seed: 1 }
  );
});

it.each(['2026-07-15', '2026-09-01', '2027-03-15'])(
  'fits a band to each year group on %s',
  today => {
    const rows = ['2022', '2021', '2020'].flatMap((year, at) =>
      Array.from({ length: 12 }, (_, month) => ({
        className: `Class ${at}`,
        birthDate: plusMonths(`${year}-09-15`, month),
        problem: null,
        childId: null,
      }))
    );
    expect(intakesOf(rows, [], new Map(), today).map(intake => intake.ageBand)).toEqual(BANDS);
  }
);

import type { OperationName } from '@sprout/core';

import { assessmentsCases } from './assessments';
import type { Case, Cases } from './common';
import { familyCases } from './family';
import { formsCases } from './forms';
import { monitoringCases } from './monitoring';
import { peopleCases } from './people';
import { qualityCases } from './quality';
import { signInCases } from './sign-in';
import { uploadsCases } from './uploads';
import type { BusySchool } from '../../support/busy-school';

/** The first case of each operation is its usual call. */
export const CASES: Cases = {
  ...signInCases,
  ...peopleCases,
  ...assessmentsCases,
  ...uploadsCases,
  ...formsCases,
  ...qualityCases,
  ...monitoringCases,
  ...familyCases,
};

/** Every case in one list, each with a rightful caller if there is one. */
export const allCases = Object.entries<Case[]>(CASES).flatMap(([name, cases]) =>
  cases.map(([allowed, input], index) => ({
    name: name as OperationName,
    title: index === 0 ? name : `${name}, case ${index + 1}`,
    allowed,
    input,
    rightful: async (school: BusySchool) =>
      typeof allowed === 'string' ? school.signUp() : school[allowed[0]],
  }))
);

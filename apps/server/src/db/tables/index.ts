import { ASSESSMENT_TABLES, type AssessmentTables } from './assessments';
import { FAMILY_TABLES, type FamilyTables } from './family';
import { FORM_TABLES, type FormTables } from './forms';
import { PEOPLE_TABLES, type PeopleTables } from './people';
import { QUALITY_TABLES, type QualityTables } from './quality';

export interface Tables
  extends PeopleTables, FormTables, AssessmentTables, QualityTables, FamilyTables {
  migrations: { version: number };
}

/** Every table of data, each after those that it refers to. */
export const TABLE_NAMES: readonly (keyof Tables)[] = [
  ...PEOPLE_TABLES,
  ...FORM_TABLES,
  ...ASSESSMENT_TABLES,
  ...QUALITY_TABLES,
  ...FAMILY_TABLES,
];

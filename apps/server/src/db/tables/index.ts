import { ASSESSMENT_TABLES, type AssessmentTables } from './assessments';
import { FAMILY_TABLES, type FamilyTables } from './family';
import { FORM_TABLES, type FormTables } from './forms';
import { MONITORING_TABLES, type MonitoringTables } from './monitoring';
import { PEOPLE_TABLES, type PeopleTables } from './people';
import { QUALITY_TABLES, type QualityTables } from './quality';
import { REQUEST_TABLES, type RequestTables } from './requests';
import { SIGN_IN_TABLES, type SignInTables } from './sign-in';
import { UPLOAD_TABLES, type UploadTables } from './uploads';

export interface Tables
  extends
    PeopleTables,
    SignInTables,
    RequestTables,
    UploadTables,
    FormTables,
    AssessmentTables,
    MonitoringTables,
    QualityTables,
    FamilyTables {
  migrations: { version: number };
}

/** Every table of data, each after those that it refers to. */
export const TABLE_NAMES: readonly (keyof Tables)[] = [
  ...PEOPLE_TABLES,
  ...SIGN_IN_TABLES,
  ...REQUEST_TABLES,
  ...UPLOAD_TABLES,
  ...FORM_TABLES,
  ...ASSESSMENT_TABLES,
  ...MONITORING_TABLES,
  ...QUALITY_TABLES,
  ...FAMILY_TABLES,
];

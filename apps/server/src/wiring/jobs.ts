import * as slips from '../accounts/slips/jobs';
import * as assessments from '../assessments/jobs';
import * as files from '../files/file-jobs';
import type { Job } from '../files/jobs';
import * as forms from '../forms/jobs';
import * as actionExports from '../quality/actions/jobs';
import * as qualityExports from '../quality/export/jobs';
import * as qualityPdfs from '../quality/pdf/jobs';
import * as qualityReports from '../quality/report/jobs';
import * as resources from '../resources/jobs';
import * as schoolYear from '../school-year/jobs';

/** Every job that a worker thread can be asked for. */
export const JOBS = [
  slips,
  assessments,
  files,
  forms,
  actionExports,
  qualityExports,
  qualityPdfs,
  qualityReports,
  resources,
  schoolYear,
].flatMap(feature => Object.values<Job<never, unknown>>(feature));

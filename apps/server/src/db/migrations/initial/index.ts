import { createAssessmentTables } from './assessments';
import { createFamilyTables } from './family';
import { createFormTables } from './forms';
import { createPeopleTables } from './people';
import { createQualityTables } from './quality';
import type { Db } from '../../database';

export async function createInitialTables(db: Db): Promise<void> {
  await createPeopleTables(db);
  await createFormTables(db);
  await createAssessmentTables(db);
  await createQualityTables(db);
  await createFamilyTables(db);
}

import { z } from 'zod';

import { countFields, domainScoreSchema, frameworkAndTerm, levelField } from './assessments';
import {
  download,
  idField,
  maybeNum,
  maybeStr,
  nameField,
  num,
  sheetFormatField,
  str,
} from './fields';
import { about } from './operation';
import { childSchema } from './roster';

const summaryDomainSchema = domainScoreSchema.extend({ children: num, change: maybeNum });
const summaryFields = {
  childCount: num,
  submitted: num,
  excused: num.default(0),
  domainScores: z.array(summaryDomainSchema),
  /** The term that the changes count from. */
  previousTerm: maybeStr.default(null),
  /** How many children got each of 1 to 5. */
  spread: z.array(z.object({ indicatorId: str, domainId: str, text: str, counts: z.array(num) })),
};
export const assessmentSummarySchema = z.object({
  previousTerm: maybeStr,
  classes: z.array(
    z.object({
      classId: str,
      className: str,
      /** False if the class is assessed on another framework and nobody in it on this one. */
      usesFramework: z.boolean(),
      /** Whether it is the class's framework. If not, the counts are of those assessed on it. */
      ownFramework: z.boolean().default(true),
      ...summaryFields,
    })
  ),
  /** The means of all reports on the framework, and the counts of the classes whose framework it is. */
  overall: z.object(summaryFields),
});
export type AssessmentSummary = z.infer<typeof assessmentSummarySchema>;

export type SummaryFigures = AssessmentSummary['overall'];

const classProgressSchema = z.object({
  classId: str,
  className: str,
  /** Null while the kindergarten has no framework. */
  frameworkId: maybeStr,
  /** Every framework with an assessment in this class and term. */
  usedFrameworkIds: z.array(str),
  ...countFields,
  /** The drafts that the principal has sent back. */
  returned: num,
});
export type ClassProgress = z.infer<typeof classProgressSchema>;

const classDeliverySchema = z.object({
  classId: str,
  className: str,
  held: num,
  /** Of the held reports. */
  reviewed: num,
  noComment: num,
  /** Children with a released report, and those whose family has opened each of theirs. */
  families: num,
  opened: num,
  /** Some were released before openings were recorded. */
  partlyKnown: z.boolean(),
});
export type ClassDelivery = z.infer<typeof classDeliverySchema>;

const summaryInput = z.object({ ...frameworkAndTerm, classId: idField.optional() });
const termInput = z.object({
  kindergartenId: idField,
  term: nameField,
  classId: idField.optional(),
});

const { get } = about({ shows: ['assessments', 'forms', 'terms', 'roster'], outdates: [] });

export const summaryOperations = {
  getTermProgress: get(
    '/assessment-progress',
    'Each class’s framework and counts in a term, whatever its age band',
    termInput,
    z.object({ classes: z.array(classProgressSchema) })
  ),
  getTermDelivery: get(
    '/report-delivery',
    'How many of each class’s reports in a term are held, released and opened',
    termInput,
    z.object({ classes: z.array(classDeliverySchema) }),
    { shows: ['assessments', 'terms', 'members', 'roster'] }
  ),
  getAssessmentSummary: get(
    '/assessment-summary',
    'Completion and means per class',
    summaryInput,
    assessmentSummarySchema
  ),
  getChildrenAtLevel: get(
    '/assessment-summary/children',
    'The children behind one level of an indicator’s spread',
    summaryInput.extend({ indicatorId: idField, level: levelField }),
    z.object({
      children: z.array(z.object({ child: childSchema, className: str, reportId: str })),
      /** How many more there are, whom the caller may no longer see. */
      unseen: num,
    })
  ),
  exportAssessmentSummary: get(
    '/assessment-summary/export',
    'The summary as a row per child',
    summaryInput.extend({ format: sheetFormatField }),
    download
  ),
};

import { longDay } from '@/utils/dates';
import { dotted } from '@/utils/wording';
import type { QualityRecord } from '@sprout/core';

export const headingOf = (
  record: QualityRecord | undefined,
  placeName: (record: QualityRecord) => string
): { title: string; subtitle?: string } =>
  record
    ? {
        title: placeName(record),
        subtitle: dotted(record.templateName, record.completedOn && longDay(record.completedOn)),
      }
    : { title: 'Result' };

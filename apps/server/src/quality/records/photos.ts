import type { RecordRow } from './store';
import { fromJson } from '../../db/tables/common';
import type { WriteContext } from '../../kernel/context';
import { replaceAttachments } from '../../uploads/attachments';

type Holding = Pick<RecordRow, 'scores'> & Partial<Pick<RecordRow, 'beforeCorrection'>>;

/** A correction keeps the photos that were submitted too, since it may be cancelled. */
const photosOf = ({ scores, beforeCorrection }: Holding): string[] => [
  ...fromJson(scores).flatMap(score => score.photoUrls ?? []),
  ...(beforeCorrection ? photosOf(fromJson(beforeCorrection)) : []),
];

export const holdRecordPhotos = (
  ctx: WriteContext,
  id: string,
  before: Holding,
  after: Holding
): Promise<void> =>
  replaceAttachments(
    ctx,
    { kind: 'qualityRecords', id },
    photosOf(before),
    photosOf(after),
    'photoUrls'
  );

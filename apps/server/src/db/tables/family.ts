import type { GrowthBook, Observation } from '@sprout/core';

import type { Authored, Json } from './common';
import type { Flag } from '../database';

export interface BookPage extends Pick<GrowthBook['items'][number], 'kind' | 'refId'> {
  /** Its record was deleted before the whole family could read it. */
  neverShown?: true;
  /** For a report that was reopened, where its correction will come from. */
  assessmentId?: string;
}

export interface FamilyTables {
  observations: Authored & {
    childId: string;
    type: Observation['type'];
    text: string;
    photoUrls: Json<string[]>;
    indicatorIds: Json<string[]>;
    observedOn: string;
    /** What the author of a home observation chose. */
    sharedWithFamily: Flag;
    groupId: string | null;
  };
  /** Finds observations by indicator, in the order of their timeline. */
  observationLinks: {
    childId: string;
    indicatorId: string;
    observedOn: string;
    seq: number;
    observationId: string;
  };
  growthBooks: Authored & {
    childId: string;
    title: string;
    message: string;
    items: Json<BookPage[]>;
    status: GrowthBook['status'];
    publishedAt: string | null;
  };
  /** `seq` moves up with each message. */
  threads: {
    id: string;
    kindergartenId: string;
    childId: string;
    teacherId: string;
    guardianId: string;
    teacherUnread: number;
    guardianUnread: number;
    createdBy: string;
    seq: number;
  };
  messages: Authored & { threadId: string; text: string; photoUrl: string | null };
  notices: Authored & {
    kindergartenId: string;
    classId: string | null;
    title: string;
    body: string;
  };
  noticeReads: { noticeId: string; userId: string };
  resources: Authored & {
    kindergartenId: string;
    title: string;
    category: string;
    fileUrl: string | null;
    searchText: string;
    body: string;
  };
}

export const FAMILY_TABLES = [
  'observations',
  'observationLinks',
  'growthBooks',
  'threads',
  'messages',
  'notices',
  'noticeReads',
  'resources',
] as const;

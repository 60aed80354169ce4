import { randomUUID } from 'node:crypto';

import { createSchool, signUp, type Connector } from './people';
import { uploadPhoto } from './photos';

export const TERM = 'Spring';
export const domains = [{ id: 'd', name: 'Language', indicators: [{ id: 'a', text: 'Talks' }] }];
export const dimensions = [
  { id: 'd', name: 'Safety', items: [{ id: 'a', text: 'Exits', maxScore: 10 }] },
];

/** Text that marks a kind of data, so that a test can search any answer for it. */
export const MARKS = {
  draft: 'Unfinished-work',
  quality: 'Quality-finding',
  draftInspection: 'Half-inspected',
  thread: 'Private-words',
  notice: 'Sunflower-outing',
};

/**
 * A kindergarten with a record of every kind in Sunflower, about Amara, and with the people who
 * must not see them. `make` adds a further record, for a call that uses one up.
 */
export async function createBusySchool(server: Connector, name?: string) {
  const school = await createSchool(server, { name });
  const { kindergartenId, classId, childId, principal, teacher, parent } = school;
  const maple = await school.addClass('Maple');
  const classmate = await school.addChild(classId, 'Bruno K.');
  const otherTeacher = await school.addMember('teacher', 'Mo Maple', { classId: maple.id });
  const otherFamily = await school.addMember('parent', 'Olga Other', { childId: classmate.id });
  const unlinked = await school.addMember('parent', 'Una Unlinked', { classId });

  const form = { kindergartenId, name: 'Form' };
  const framework = await principal.api.createFramework({ ...form, domains });
  const template = (kind: 'inspection' | 'selfcheck') =>
    principal.api.createQualityTemplate({ ...form, name: MARKS.quality, kind, dimensions });
  const [inspectionTemplate, selfCheckTemplate] = [
    await template('inspection'),
    await template('selfcheck'),
  ];
  const lowScore = (note: string, photoUrls: string[] = []) => [
    { itemId: 'a', value: 2, note, photoUrls },
  ];

  const make = {
    child: () => school.addChild(classId, 'Newcomer'),
    invite: () => principal.api.createInvite({ kindergartenId, role: 'parent', classId }),
    term: () =>
      principal.api.createTerm({ kindergartenId, name: randomUUID(), startsOn: '2020-01-01' }),
    draft: (term: string = randomUUID(), comment = MARKS.draft, of = childId) =>
      teacher.api.createAssessment({
        childId: of,
        frameworkId: framework.id,
        term,
        comment,
        scores: [{ indicatorId: 'a', value: 4 }],
      }),
    report: async (term?: string, of?: string) =>
      teacher.api.submitAssessment(await make.draft(term, 'Well done', of)),
    selfCheck: () =>
      teacher.api.createQualityRecord({
        classId,
        templateId: selfCheckTemplate.id,
        scores: lowScore(MARKS.quality),
      }),
    draftInspection: (note = MARKS.draftInspection, photoUrls?: string[]) =>
      principal.api.createQualityRecord({
        classId,
        templateId: inspectionTemplate.id,
        scores: lowScore(note, photoUrls),
      }),
    inspection: async (photoUrls?: string[]) =>
      principal.api.submitQualityRecord({
        id: (await make.draftInspection(MARKS.quality, photoUrls)).id,
      }),
    assignment: () =>
      principal.api.createAssignment({
        templateId: selfCheckTemplate.id,
        classIds: [classId],
        firstDueOn: '2025-01-06',
        repeat: 'none',
      }),
    observation: (photoUrls?: string[]) =>
      teacher.api.createObservation({
        childId,
        text: 'Built a tower',
        observedOn: '2025-01-06',
        indicatorIds: ['a'],
        photoUrls,
      }),
    draftBook: (title = MARKS.draft) =>
      teacher.api.createGrowthBook({
        childId,
        title,
        items: [
          { kind: 'report', refId: report.id },
          { kind: 'observation', refId: observation.id },
        ],
      }),
    book: async () => teacher.api.publishGrowthBook(await make.draftBook('Our year')),
    message: (photoUrl?: string) =>
      teacher.api.createMessage({ threadId: thread.id, text: MARKS.thread, photoUrl }),
    resource: (fileUrl?: string) =>
      teacher.api.createResource({
        kindergartenId,
        title: 'Songs',
        category: 'Music',
        body: '<p>La</p>',
        fileUrl,
      }),
  };

  const photos = {
    observation: await uploadPhoto(teacher.api),
    message: await uploadPhoto(teacher.api),
    resource: await uploadPhoto(teacher.api),
    loose: await uploadPhoto(teacher.api),
    inspection: await uploadPhoto(principal.api),
    draftInspection: await uploadPhoto(principal.api),
  };
  const report = await make.report(TERM);
  const observation = await make.observation([photos.observation]);
  const thread = await teacher.api.createThread({ childId, participantId: parent.id });
  const { record: inspection, actionItems } = await make.inspection([photos.inspection]);
  const notice = await teacher.api.createNotice({
    kindergartenId,
    classId,
    title: MARKS.notice,
    body: 'Bring boots',
  });
  for (const reader of [parent, otherFamily]) await reader.api.markNoticeRead(notice);

  return {
    ...school,
    server,
    maple,
    classmate,
    otherTeacher,
    otherFamily,
    unlinked,
    make,
    photos,
    framework,
    inspectionTemplate,
    selfCheckTemplate,
    report,
    observation,
    thread,
    inspection,
    notice,
    actionItem: actionItems[0],
    classmateReport: await make.report(TERM, classmate.id),
    guardianship: (await principal.api.listGuardianships({ childId })).items[0],
    invite: await make.invite(),
    draft: await make.draft(),
    selfCheck: await make.selfCheck(),
    draftInspection: await make.draftInspection(undefined, [photos.draftInspection]),
    assignment: await make.assignment(),
    draftBook: await make.draftBook(),
    book: await make.book(),
    message: await make.message(photos.message),
    resource: await make.resource(photos.resource),
    signUp: () => signUp(server),
  };
}

export type BusySchool = Awaited<ReturnType<typeof createBusySchool>>;

import { uploadIdOf } from '@sprout/core';

import { Model, Person, type Child } from './model';
import { signUp } from '../../support';
import { dimensions, domains } from '../../support/busy-school';
import { uploadPhoto } from '../../support/photos';
import { setUp } from '../../support/vitest';

type Audience = (person: Person) => boolean;

/** A record, the first segment of its address, and who should be able to read it. */
export interface Secret {
  segment: string;
  id: string;
  isFor: Audience;
  /** Text that only this record holds. */
  mark?: string;
}

export const TERM = 'Spring';

/** A kindergarten with two classes, three children, records of every kind, and four outsiders. */
export async function createWorld() {
  const { backend, principal, kindergartenId, addClass, addChild } = await setUp();
  const { api } = principal;
  const people = await Promise.all(
    [1, 2, 3, 4].map(async () => {
      const account = await signUp(backend);
      const asParent = backend.connect({ token: account.token, role: 'parent' });
      return Object.assign(new Person(), account, { asParent });
    })
  );
  const secrets: Secret[] = [];
  let marks = 0;

  const know = (segment: string, { id }: { id: string }, isFor: Audience, mark?: string) =>
    void secrets.push({ segment, id, isFor, mark });
  async function plant<T extends { id: string }>(
    segment: string,
    isFor: Audience,
    make: (mark: string) => Promise<T>
  ) {
    const mark = `secret-${marks++}-word`;
    const record = await make(mark);
    know(segment, record, isFor, mark);
    return record;
  }
  const observe = (author: typeof api, child: Child, isFor: Audience) =>
    plant('observations', isFor, async text => {
      const photoUrl = await uploadPhoto(author);
      know('uploads', { id: uploadIdOf(photoUrl) }, isFor);
      return author.createObservation({
        childId: child.id,
        text,
        observedOn: '2027-02-01',
        indicatorIds: ['a'],
        photoUrls: [photoUrl],
      });
    });

  const here = { kindergartenId };
  const members: Audience = person => person.isMember();
  const staff: Audience = person => !!person.roles.teacher?.active;
  const present: Audience = person => person.getsNotices();
  const framework = await api.createFramework({ ...here, name: 'Framework', domains });
  const template = await api.createQualityTemplate({
    ...here,
    name: 'List',
    kind: 'inspection',
    dimensions,
  });
  know('kindergartens', { id: kindergartenId }, members);
  know('frameworks', framework, members);
  know('quality-templates', template, staff);
  know('terms', await api.createTerm({ ...here, name: TERM, startsOn: '2027-01-01' }), members);
  await plant(
    'areas',
    () => false,
    name => api.createArea({ ...here, name })
  );
  await plant('notices', present, title => api.createNotice({ ...here, title, body: 'To all' }));
  await plant('resources', present, mark =>
    api.createResource({ ...here, title: mark, category: mark, body: 'Songs' })
  );
  await api.updateKindergarten({ id: kindergartenId, reviewReports: true });

  const classIds = [(await addClass('Maple')).id, (await addClass('Robin')).id];
  for (const classId of classIds) {
    const teachers: Audience = person => person.isIn('teacher', classId);
    const inClass: Audience = person => teachers(person) || person.isIn('parent', classId);
    know('classes', { id: classId }, inClass);
    await plant('notices', inClass, title =>
      api.createNotice({ ...here, classId, title, body: 'Zoo' })
    );
    await plant('action-items', teachers, text => api.createActionItem({ classId, text }));
    await plant('quality-records', teachers, async note => {
      const scores = [{ itemId: 'a', value: 10, note }];
      const draft = await api.createQualityRecord({ classId, templateId: template.id, scores });
      return (await api.submitQualityRecord({ id: draft.id })).record;
    });
  }

  const children: Child[] = [];
  const released = new Set<string>();
  const reportIds: string[] = [];
  for (const classId of [classIds[0], ...classIds]) {
    const family: Audience = person => person.sees(child);
    const teachers: Audience = person => person.teaches(child);
    const { id: childId } = await plant('children', family, name => addChild(classId, name));
    const child: Child = { id: childId, classId, archived: false };
    children.push(child);

    const assess = (term: string, comment: string) =>
      api.createAssessment({
        childId,
        frameworkId: framework.id,
        term,
        comment,
        scores: [{ indicatorId: 'a', value: 4 }],
      });
    await plant('assessments', teachers, comment => assess('Summer', comment));
    const onceReleased: Audience = person => (released.has(report.id) ? family : teachers)(person);
    const report = await plant('reports', onceReleased, async comment =>
      api.submitAssessment({ id: (await assess(TERM, comment)).id })
    );
    know('assessments', { id: report.assessmentId }, onceReleased);
    reportIds.push(report.id);

    const items = [{ kind: 'observation', refId: (await observe(api, child, family)).id } as const];
    await plant('growth-books', teachers, title => api.createGrowthBook({ childId, title, items }));
    await plant('growth-books', family, async title =>
      api.publishGrowthBook(await api.createGrowthBook({ childId, title, items }))
    );
  }

  for (const person of people) {
    const sharesAClass: Audience = other =>
      classIds.some(id => person.isIn('parent', id) && other.isIn('teacher', id));
    know('users', person, other => other === person || sharesAClass(other), person.phoneOrEmail);
  }

  const model = new Model(people);
  return {
    api,
    kindergartenId,
    frameworkId: framework.id,
    classIds,
    children,
    people,
    model,
    secrets,
    reportIds,
    released,
    know,
    plant,
    observe,
    advance: backend.advance,
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

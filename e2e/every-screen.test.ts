import type { Page } from 'playwright-core';
import { expect } from 'vitest';

import { ROUTES } from '@/navigation/routes';
import type { RouteName } from '@/navigation/types';

import { layoutFaults } from './support/layout';
import { demoTest } from './support/test';
import type { Person, Visit } from './support/visit';
import type { Demo } from '../apps/server/src/demo/types';
import { signUp } from '../apps/server/tests/support';

type Stop = [person: Person | null, params?: Record<string, string>];

/** Who opens each route, and with which parameters. A route that is missing here fails the test. */
async function stopsIn(demo: Demo, newcomer: Person): Promise<Partial<Record<RouteName, Stop[]>>> {
  const { principal, teacher, parent, kindergartenId } = demo;
  const [{ id: classId, children }] = demo.classes;
  const [{ id: childId }] = children;
  const here = { kindergartenId };
  const firstId = async (list: Promise<{ items: { id: string }[] }>) => (await list).items[0].id;
  const record = (status: 'draft' | 'submitted') =>
    firstId(principal.api.listQualityRecords({ ...here, status }));
  const [recordId, draftId, actionId, frameworkId, templateId] = await Promise.all([
    record('submitted'),
    record('draft'),
    firstId(principal.api.listActionItems(here)),
    firstId(principal.api.listFrameworks(here)),
    firstId(principal.api.listQualityTemplates(here)),
  ]);
  const [reportId, bookId, threadId, noticeId, resourceId] = await Promise.all([
    firstId(teacher.api.listReports({ childId })),
    firstId(teacher.api.listGrowthBooks({ childId })),
    firstId(teacher.api.listThreads(here)),
    firstId(teacher.api.listNotices(here)),
    firstId(teacher.api.listResources(here)),
  ]);
  const each = (person: Person, name: string, values: string[], params = {}): Stop[] =>
    values.map(value => [person, { ...params, [name]: value }]);

  return {
    SignIn: [[null]],
    Register: [[null]],
    JoinOrCreate: [[newcomer]],
    Me: [[parent]],
    Home: [[principal], [teacher], [parent]],
    Classes: [[principal]],
    ClassDetail: [[principal, { classId }]],
    Members: [[principal]],
    Children: [[teacher]],
    ChildDetail: each(teacher, 'tab', ['observations', 'assessments', 'books', 'guardians'], {
      childId,
    }),
    ChildEditor: [[teacher, { childId }]],
    Frameworks: [[principal]],
    Terms: [[principal]],
    FormEditor: [
      [principal, { kind: 'framework', id: frameworkId }],
      [principal, { kind: 'template', id: templateId }],
    ],
    ClassAssessments: [[teacher, { classId }]],
    AssessmentForm: [[teacher, { childId: children[children.length - 1].id }]],
    QualityForm: [[principal, { recordId: draftId }]],
    Quality: each(principal, 'part', ['dashboard', 'checklists', 'actions']),
    QualityResult: [[principal, { recordId }]],
    QualityItems: [[principal, { recordId }]],
    QualityRecords: [[principal, { classId }]],
    SelfChecks: [[teacher], ...each(principal, 'part', ['assignments', 'punctuality'])],
    ActionItem: [[principal, { actionId }]],
    ActionItems: [[teacher]],
    Growth: [[parent]],
    Report: [[parent, { reportId }]],
    AssessmentSummary: [[principal], [teacher, { classId }]],
    ObservationEditor: [[teacher, { childId }]],
    BookBuilder: [[teacher, { childId, bookId }]],
    Book: [[parent, { bookId }]],
    Messages: each(teacher, 'part', ['threads', 'notices']),
    Thread: [[parent, { threadId }]],
    Notice: [[teacher, { noticeId }]],
    Resources: [[parent]],
    Resource: [[parent, { resourceId }]],
    ResourceEditor: [[teacher]],
    NeedsAttention: [[parent]],
  };
}

function addressOf(name: RouteName, params: Record<string, string> = {}): string {
  const query = new URLSearchParams(params);
  const path = ROUTES[name].path.replace(/:(\w+)/g, (_, field: string) => {
    query.delete(field);
    return params[field];
  });
  return `${path}?${query}`;
}

const FAILED = /^(No access|Not found|Could not load this|This screen could not be shown)$/;

/** Like an edited address, without the cost of loading the app again. It needs the tabs beneath. */
const moveTo = (page: Page, address: string) =>
  page.evaluate(to => {
    document.documentElement.style.fontSize = '';
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${address}`);

async function faultsOf(
  visit: Visit,
  name: RouteName,
  address: string,
  isMember: boolean
): Promise<string[]> {
  const { page } = visit;
  await visit.setDark(false);
  await (isMember ? moveTo(page, address) : visit.goto(address));
  const found: Record<string, string[]> = { light: await visit.accessibilityFaults() };
  const opened = new URL(page.url()).pathname === `/app/${address.split('?')[0]}`;
  found['not opened'] = opened
    ? await page.getByRole('heading', { name: FAILED }).allInnerTexts()
    : [page.url()];
  await visit.setDark(true);
  found['dark'] = await visit.accessibilityFaults();
  found['320 px'] = await layoutFaults(page, '100%');
  found['200% text'] = await layoutFaults(page, '200%');
  return Object.entries(found).flatMap(([how, faults]) =>
    faults.map(fault => `${name}, ${how}. ${fault}`)
  );
}

demoTest(
  'every screen is accessible in light and dark, and fits 320 px and 200% text',
  { timeout: 600_000 },
  async ({ sprout, demo }) => {
    const newcomer = await signUp(sprout);
    const stops = await stopsIn(demo, newcomer);
    const names = Object.keys(ROUTES) as RouteName[];
    expect(names.filter(name => !stops[name]?.length)).toEqual([]);

    const tour = names.flatMap(name =>
      stops[name]!.map(([person, params]) => ({ name, person, params }))
    );
    const tours = [...new Set(tour.map(({ person }) => person))].map(async person => {
      const visit = await sprout.open(person, { width: 320, height: 640 });
      const isMember = person !== null && person !== newcomer;
      const faults: string[] = [];
      for (const { name, params } of tour.filter(stop => stop.person === person)) {
        faults.push(...(await faultsOf(visit, name, addressOf(name, params), isMember)));
      }
      return faults;
    });
    expect((await Promise.all(tours)).flat()).toEqual([]);
  }
);

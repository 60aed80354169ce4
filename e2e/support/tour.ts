import type { Page } from 'playwright-core';

import { ROUTES } from '@/navigation/routes';
import type { RouteName } from '@/navigation/types';

import type { Sprout } from './sprout';
import type { Person } from './visit';
import type { Demo } from '../../apps/server/src/demo/types';
import { signUp } from '../../apps/server/tests/support';

type Stop = [person: Person | null, params?: Record<string, string>];

/** Who opens each route, and with which parameters. A route that is missing here fails the tour. */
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
    RosterImport: [[principal]],
    MoveUp: [[principal]],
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
    Areas: [[principal]],
    PlaceQuality: [[principal, { classId }]],
    SelfChecks: [[teacher], ...each(principal, 'part', ['assignments', 'punctuality'])],
    ActionItem: [[principal, { actionId }]],
    ActionItems: [[teacher]],
    Growth: [[parent]],
    Report: [[parent, { reportId }]],
    Reports: [[principal]],
    ReportReview: [[principal, { classId: demo.classes.at(-1).id, term: demo.terms.at(-1).id }]],
    AssessmentSummary: [[principal], [teacher, { classId }]],
    ObservationEditor: [[teacher, { childId }]],
    ClassObservations: [[teacher, { classId }]],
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

export interface Tour {
  person: Person | null;
  isMember: boolean;
  screens: { name: RouteName; address: string }[];
}

/** Every route of the app, shared out among the people who open it. */
export async function toursOf(sprout: Sprout, demo: Demo): Promise<Tour[]> {
  const newcomer = await signUp(sprout);
  const stops = await stopsIn(demo, newcomer);
  const tours = new Map<Person | null, Tour>();
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    if (!stops[name]?.length) throw new Error(`Nobody opens ${name}`);
    for (const [person, params] of stops[name]) {
      const isMember = person !== null && person !== newcomer;
      const tour = tours.get(person) ?? { person, isMember, screens: [] };
      tour.screens.push({ name, address: addressOf(name, params) });
      tours.set(person, tour);
    }
  }
  return [...tours.values()];
}

/** Like an edited address, without the cost of loading the app again. It needs the tabs beneath. */
export const moveTo = (page: Page, address: string) =>
  page.evaluate(to => {
    document.documentElement.style.fontSize = '';
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${address}`);

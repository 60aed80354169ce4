import { can, type Caller } from './caller';
import type { Located } from './locate';
import { needs, type ReadRules } from './read-rule';

type Participants = Pick<Located<'threads'>, 'teacherId' | 'guardianId' | 'scope'>;

/** The side of a thread on which the caller may still take part. */
export function sideIn(
  caller: Caller,
  { teacherId, guardianId, scope }: Participants
): 'teacher' | 'guardian' | undefined {
  if (caller.userId === teacherId && can(caller, 'thread.joinAsTeacher', scope)) return 'teacher';
  if (caller.userId === guardianId && can(caller, 'thread.joinAsGuardian', scope))
    return 'guardian';
  return undefined;
}

const mayFollow = (caller: Caller, thread: Participants): boolean =>
  sideIn(caller, thread) !== undefined || can(caller, 'thread.oversee', thread.scope);

export const familyRules: ReadRules<
  'observations' | 'growthBooks' | 'threads' | 'messages' | 'notices' | 'resources'
> = {
  observations: ['observation', needs('child.read')],
  growthBooks: [
    'growth book',
    (caller, { status, scope }) =>
      can(caller, status === 'draft' ? 'book.write' : 'child.read', scope),
  ],
  threads: ['thread', mayFollow],
  messages: ['message', mayFollow],
  notices: [
    'notice',
    (caller, { classId, scope }) =>
      can(caller, classId === null ? 'kindergarten.read' : 'class.read', scope),
  ],
  resources: ['resource', needs('kindergarten.read')],
};

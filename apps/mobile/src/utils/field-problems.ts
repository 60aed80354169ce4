import type { ErrorDetails } from '@sprout/core';

/** What people call the fields whose problems can show away from the field itself. */
const NAMES: Record<string, string> = {
  birthDate: 'Birth date',
  classId: 'Class',
  comment: 'Comment',
  completedOn: 'Day of the visit',
  dueOn: 'Due date',
  endsOn: 'Last day',
  firstDueOn: 'First due date',
  name: 'Name',
  nextStep: 'Next step',
  note: 'Note',
  observedOn: 'Date',
  photoUrl: 'Photo',
  photoUrls: 'Photos',
  startsOn: 'First day',
  strengths: 'What went well',
  title: 'Title',
  value: 'Score',
};

/** A refusal of some fields in people's words; its own message names them as a program would. */
export function problemText({
  message,
  details,
}: {
  message: string;
  details?: ErrorDetails;
}): string {
  const problems = Object.entries(details?.fields ?? {}).map(([path, problem]) => {
    const name = NAMES[path.split('.').at(-1)!];
    return name ? `${name}: ${problem}` : problem;
  });
  return [...new Set(problems)].slice(0, 3).join('. ') || message;
}

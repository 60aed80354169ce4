// The latest reads' answers with their tags, so that the server need not send an unchanged one again.
// Answers are `no-store`, since a browser's own cache would outlast a sign-out.

const MOST_CHARACTERS = 2_000_000;

export interface TaggedAnswer {
  etag: string;
  text: string;
}

/** The one that was used longest ago comes first. */
const answers = new Map<string, TaggedAnswer>();
let characters = 0;

export const lastAnswer = (request: string): TaggedAnswer | undefined => answers.get(request);

function forget(request: string): void {
  characters -= answers.get(request)?.text.length ?? 0;
  answers.delete(request);
}

export function rememberAnswer(request: string, answer: TaggedAnswer): void {
  forget(request);
  answers.set(request, answer);
  characters += answer.text.length;
  for (const oldest of answers.keys()) if (characters > MOST_CHARACTERS) forget(oldest);
}

export const forgetAnswers = (): void => [...answers.keys()].forEach(forget);

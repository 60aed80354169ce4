/**
 * Work that is too heavy for the main thread: a pure function of one argument, whose input and
 * output survive `structuredClone`. It is imported on first use, so the server starts without the
 * libraries behind it.
 */
export interface Job<Input, Output> {
  name: string;
  load(): Promise<(input: Input) => Output | Promise<Output>>;
}

/** A feature declares these in its `jobs.ts`, where the worker threads find them by name. */
export const job = <Input, Output>(
  name: string,
  load: Job<Input, Output>['load']
): Job<Input, Output> => ({ name, load });

export interface Jobs {
  /** Never call this inside a transaction. An `ApiError` thrown by the job arrives as one. */
  run<Input, Output>(job: Job<Input, Output>, input: NoInfer<Input>): Promise<Output>;
  close(): Promise<void>;
}

/** Runs jobs on the calling thread. */
export const inlineJobs = (): Jobs => ({
  run: async ({ load }, input) => (await load())(input),
  close: () => Promise.resolve(),
});

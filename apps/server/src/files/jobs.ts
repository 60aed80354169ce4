/** Each lane has threads of its own, so no job waits for one of another lane. */
export type Lane = 'short' | 'long' | 'largePhoto' | 'upkeep';

/**
 * Work that is too heavy for the main thread: a pure function of one argument, whose input and
 * output survive `structuredClone`. It is imported on first use, so the server starts without the
 * libraries behind it.
 */
export interface Job<Input, Output> {
  name: string;
  load(): Promise<(input: Input) => Output | Promise<Output>>;
  lane: Lane;
}

/**
 * A feature declares these in its `jobs.ts`, where the worker threads find them by name.
 * A `short` job usually takes well under a second.
 */
export const job = <Input, Output>(
  name: string,
  load: Job<Input, Output>['load'],
  lane: Lane = 'long'
): Job<Input, Output> => ({ name, load, lane });

export interface Jobs {
  /**
   * Never call this inside a transaction. An `ApiError` thrown by the job arrives as one.
   * The job is dropped if it is `abandoned` by the time its turn comes.
   */
  run<Input, Output>(
    job: Job<Input, Output>,
    input: NoInfer<Input>,
    abandoned?: () => boolean
  ): Promise<Output>;
  close(): Promise<void>;
}

/** Runs jobs on the calling thread. */
export const inlineJobs = (): Jobs => ({
  run: async ({ load }, input) => (await load())(input),
  close: () => Promise.resolve(),
});

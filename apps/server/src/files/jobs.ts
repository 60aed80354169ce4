/**
 * A `short` job usually takes well under a second, and has threads that no `long` one may use.
 * A `photo` job only waits for sharp, so several share one thread.
 * One that runs `apart` gets a process of its own: only then does a library's memory all come back.
 */
export type Lane = 'short' | 'long' | 'photo' | 'apart';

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

/** A feature declares these in its `jobs.ts`, where the workers find them by name. */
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

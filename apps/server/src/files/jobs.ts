/**
 * The work that is too heavy for the main thread. A job is a pure function of one argument, whose
 * input and output survive `structuredClone`. Each is imported on first use, so the server starts
 * without the libraries behind them.
 */
const jobTable = {
  cleanArticle: async () => (await import('../resources/clean-article')).cleanArticle,
  cleanPhoto: async () => (await import('./clean-photo')).cleanPhoto,
  exportTable: async () => (await import('./export-table')).exportTable,
  qualityExport: async () => (await import('../quality/export/job')).qualityExport,
  qualityPdf: async () => (await import('../quality/pdf/record-pdf')).qualityPdf,
  readForm: async () => (await import('../forms/import/read-form')).readForm,
  reportPdf: async () => (await import('../assessments/pdf/report-pdf')).reportPdf,
};

export type JobName = keyof typeof jobTable;
type Job<Name extends JobName> = Awaited<ReturnType<(typeof jobTable)[Name]>>;
export type JobInput<Name extends JobName> = Parameters<Job<Name>>[0];
export type JobOutput<Name extends JobName> = Awaited<ReturnType<Job<Name>>>;

export interface Jobs {
  /** Never call this inside a transaction. An `ApiError` thrown by the job arrives as one. */
  run<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobOutput<Name>>;
  close(): Promise<void>;
}

/** Runs jobs on the calling thread. */
export function inlineJobs(): Jobs {
  return {
    async run<Name extends JobName>(name: Name, input: JobInput<Name>): Promise<JobOutput<Name>> {
      const job = (await jobTable[name]()) as (input: JobInput<Name>) => Promise<JobOutput<Name>>;
      return await job(input);
    },
    close: () => Promise.resolve(),
  };
}

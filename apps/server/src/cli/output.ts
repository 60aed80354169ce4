/** The command's result, on standard output. */
export function print(...lines: string[]): void {
  process.stdout.write(`${lines.join('\n')}\n`);
}

/** Progress and warnings, on standard error. */
export function tell(...lines: string[]): void {
  process.stderr.write(`${lines.join('\n')}\n`);
}

/** Runs work that reports its stages, and repeats the present stage while it lasts. */
export async function withProgress<T>(
  work: (stage: (label: string) => void) => Promise<T>
): Promise<T> {
  let ticker: NodeJS.Timeout | undefined;
  try {
    return await work(label => {
      const started = Date.now();
      const seconds = (): number => Math.round((Date.now() - started) / 1000);
      clearInterval(ticker);
      ticker = setInterval(() => tell(`  still going after ${seconds()} s`), 5000);
      tell(`${label}...`);
    });
  } finally {
    clearInterval(ticker);
  }
}

export const missingFiles = ({ length }: string[]): string =>
  length === 1 ? '1 uploaded file is missing' : `${length} uploaded files are missing`;

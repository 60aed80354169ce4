/** Splits rows for statements that stay under both databases' limits on parameters. */
export function inBatches<T>(items: readonly T[], size: number = 500): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );
}

/** Runs `tasks` concurrently, so that one failure does not stop the others. Resolves to false if any failed. */
export async function runIndependently(tasks: (() => Promise<unknown> | void)[]): Promise<boolean> {
  const results = await Promise.allSettled(tasks.map(async task => task()));
  const failures = results.filter(result => result.status === 'rejected');
  failures.forEach(failure => console.error(failure.reason));
  return failures.length === 0;
}

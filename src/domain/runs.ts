/** The maximal runs of consecutive `items` that satisfy `predicate`. */
export function findRuns<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let isInRun = false;
  for (const item of items) {
    const isMatch = predicate(item);
    if (isMatch && !isInRun) runs.push([]);
    if (isMatch) runs[runs.length - 1].push(item);
    isInRun = isMatch;
  }
  return runs;
}

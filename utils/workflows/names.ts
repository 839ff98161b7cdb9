const MAX_LISTED_NAMES = 5;

/** For example `build, test` or `a, b, c, d, e and 3 more`. */
export function formatNameList(names: readonly string[], maxCount = MAX_LISTED_NAMES): string {
  const list = names.slice(0, maxCount).join(', ');
  const omittedCount = names.length - maxCount;
  return omittedCount > 0 ? `${list} and ${omittedCount.toLocaleString('en-US')} more` : list;
}

/** Every word must occur, so `nightly etl` finds `Nightly_ETL`. */
export function matchesSearch(name: string, searchText: string): boolean {
  const words = searchText.toLowerCase().split(/[\s_-]+/);
  return words.every((word) => name.toLowerCase().includes(word));
}

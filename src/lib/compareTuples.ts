/** Compares equally long tuples lexicographically; the result is negative when `first` sorts before `second`. */
export function compareTuples(first: readonly number[], second: readonly number[]): number {
  const index = first.findIndex((value, valueIndex) => value !== second[valueIndex]);
  return index === -1 ? 0 : first[index]! - second[index]!;
}

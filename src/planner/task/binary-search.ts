/** The first index at which `predicate` holds, or the length. It must hold for every later element too. */
export function findFirstIndex<Element>(
  elements: readonly Element[],
  predicate: (element: Element) => boolean,
): number {
  let low = 0;
  let high = elements.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(elements[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

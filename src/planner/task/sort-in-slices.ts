import type { Task, WorkMeter } from './work-meter';

/** The longest array that the built-in sort handles within one yield interval. */
const MAX_NATIVE_SORT_LENGTH = 512;

/** Returns a stably sorted copy of `values`. */
export function* sortInSlices<Value>(
  values: readonly Value[],
  compare: (first: Value, second: Value) => number,
  meter: WorkMeter,
): Task<Value[]> {
  if (values.length <= MAX_NATIVE_SORT_LENGTH) {
    if (meter.spend(values.length * 8)) yield;
    return values.slice().sort(compare);
  }
  const middle = values.length >> 1;
  const left = yield* sortInSlices(values.slice(0, middle), compare, meter);
  const right = yield* sortInSlices(values.slice(middle), compare, meter);
  const merged: Value[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.length && rightIndex < right.length) {
    merged.push(compare(left[leftIndex], right[rightIndex]) <= 0 ? left[leftIndex++] : right[rightIndex++]);
    if (meter.spend(3)) yield;
  }
  return merged.concat(left.slice(leftIndex), right.slice(rightIndex));
}

/** Removes `value` from the ascending list `values`, or inserts it if it is absent. */
export function toggleNumber(values: number[], value: number): number[] {
  return values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value].sort((first, second) => first - second);
}

/** Maps the extent of `values` linearly onto `start`…`end`. A single value maps to the middle. */
export function createLinearScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const span = Math.max(...values) - min;
  return (value: number): number =>
    span === 0 ? (start + end) / 2 : start + ((value - min) / span) * (end - start);
}

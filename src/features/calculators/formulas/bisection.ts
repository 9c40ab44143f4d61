const ITERATION_COUNT = 48;

/** Finds a zero of `evaluate`, whose values at `low` and `high` must differ in sign. */
export function findRoot(
  evaluate: (x: number) => number,
  low: number,
  high: number,
): number {
  const lowSign = Math.sign(evaluate(low));
  if (lowSign === 0) {
    return low;
  }
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const middle = (low + high) / 2;
    if (Math.sign(evaluate(middle)) === lowSign) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return (low + high) / 2;
}

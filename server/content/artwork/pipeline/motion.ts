/** A sine wave from -1 to 1 that completes `cycleCount` (an integer) cycles in one loop. */
export function getOscillation(
  phase: number,
  cycleCount = 1,
  offset = 0,
): number {
  return Math.sin(2 * Math.PI * (phase * cycleCount + offset));
}

/** A ramp from 0 to 1 that restarts `cycleCount` (an integer) times in one loop. */
export function getProgress(phase: number, cycleCount = 1, offset = 0): number {
  return (phase * cycleCount + offset) % 1;
}

/** An opacity that is 0 at both ends of `progress`, which hides the restart of a ramp. */
export function getFadeOpacity(progress: number): number {
  return Math.min(1, 6 * progress, 6 * (1 - progress));
}

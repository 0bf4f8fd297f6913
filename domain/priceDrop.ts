/** Returns the drop as a whole percentage from 1 to 99, so that a badge never reads 0% or 100%. */
export function calculateDropPercent(previousMinor: number, currentMinor: number): number {
  return Math.min(99, Math.max(1, Math.round(100 - (100 * currentMinor) / previousMinor)));
}

/** The shortest turn from `headingDeg` to `bearingDeg`, in [-180, 180). Positive is to the right. */
export function computeTurnDeg(headingDeg: number, bearingDeg: number): number {
  'worklet';
  const unwrappedDeg = bearingDeg - headingDeg;
  return unwrappedDeg - 360 * Math.round(unwrappedDeg / 360);
}

/** The turn between the two angles in whole degrees, so that it matches their readouts. */
export function computeDisplayedTurnDeg(headingDeg: number, bearingDeg: number): number {
  return computeTurnDeg(Math.round(headingDeg), Math.round(bearingDeg));
}

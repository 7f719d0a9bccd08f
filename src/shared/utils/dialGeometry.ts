export type Point = { x: number; y: number };

/** Angles on a dial run clockwise from the top. */
export function getDialPoint(center: Point, radius: number, angleDeg: number): Point {
  'worklet';
  const angleRad = (angleDeg * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}

/** An SVG arc of less than 360°. It runs counter-clockwise when `endDeg` is below `startDeg`. */
export function buildArcPath(
  center: Point,
  radius: number,
  startDeg: number,
  endDeg: number,
): string {
  'worklet';
  const start = getDialPoint(center, radius, startDeg);
  const end = getDialPoint(center, radius, endDeg);
  const largeArcFlag = Math.abs(endDeg - startDeg) > 180 ? 1 : 0;
  const sweepFlag = endDeg >= startDeg ? 1 : 0;
  return `M${start.x.toFixed(2)} ${start.y.toFixed(2)}A${radius} ${radius} 0 ${largeArcFlag} ${sweepFlag} ${end.x.toFixed(2)} ${end.y.toFixed(2)}`;
}

/** Every multiple of `step` from `start` to `end`, both included. */
export function listSteps(start: number, end: number, step: number): number[] {
  return Array.from(
    { length: Math.floor((end - start) / step + 1e-9) + 1 },
    (_, index) => start + index * step,
  );
}

/** One SVG path with a radial tick at each angle, drawn inwards from `radius`. */
export function buildTicksPath(
  center: Point,
  radius: number,
  length: number,
  anglesDeg: number[],
): string {
  return anglesDeg
    .map(angleDeg => {
      const outer = getDialPoint(center, radius, angleDeg);
      const inner = getDialPoint(center, radius - length, angleDeg);
      return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
    })
    .join('');
}

declare module 'lineclip' {
  type Point = [number, number];
  /** `[minX, minY, maxX, maxY]` */
  type Bounds = [number, number, number, number];

  const lineclip: {
    polyline(points: Point[], bounds: Bounds): Point[][];
    polygon(points: Point[], bounds: Bounds): Point[];
  };
  export default lineclip;
}

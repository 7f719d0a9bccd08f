import { z } from 'zod';

import type { GpxPoint } from '../gpx/gpxDocument';

/** Stored integers per unit: about 1 cm of position, 1 cm of elevation, 1 ms and 1 cm/s. */
const SCALES = { lat: 1e7, lon: 1e7, ele: 100, timestampMillis: 1, speedMs: 100 };
const MAX_NAME_LENGTH = 200;

// `z.array` runs a schema per element, which is several times slower over the million values of a long track.
const requiredColumnSchema = z.custom<number[]>(
  column => Array.isArray(column) && column.every(Number.isFinite),
);
const optionalColumnSchema = z.custom<(number | null)[]>(
  column =>
    Array.isArray(column) && column.every(value => value === null || typeof value === 'number'),
);

/** Each value is the scaled difference from the previous value that is not null. */
export const pointColumnsSchema = z
  .object({
    lat: requiredColumnSchema,
    lon: requiredColumnSchema,
    ele: optionalColumnSchema,
    timestampMillis: optionalColumnSchema,
    speedMs: optionalColumnSchema,
    /** By point index. */
    names: z.record(z.string(), z.string()),
  })
  .refine(({ lat, lon }) => lat.length === lon.length);

export type PointColumns = z.infer<typeof pointColumnsSchema>;

/** Bounds the size of a stored value. */
export function limitName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH);
}

function encodeColumn<Value extends number | null>(values: Value[], scale: number) {
  let previous = 0;
  return values.map(value => {
    if (value === null) {
      return value;
    }
    const delta = Math.round(value * scale) - previous;
    previous += delta;
    return delta;
  });
}

function decodeColumn(deltas: (number | null)[], scale: number): (number | null)[] {
  let sum = 0;
  return deltas.map(delta => (delta === null ? null : (sum += delta) / scale));
}

export function encodePoints(points: GpxPoint[]): PointColumns {
  const encodeField = <Field extends keyof typeof SCALES>(field: Field) =>
    encodeColumn(
      points.map(point => point[field]),
      SCALES[field],
    );
  const names: PointColumns['names'] = {};
  points.forEach(({ name }, index) => {
    if (name !== undefined) {
      names[index] = limitName(name);
    }
  });
  return {
    lat: encodeField('lat'),
    lon: encodeField('lon'),
    ele: encodeField('ele'),
    timestampMillis: encodeField('timestampMillis'),
    speedMs: encodeField('speedMs'),
    names,
  };
}

export function decodePoints(columns: PointColumns): GpxPoint[] {
  const decodeField = (field: keyof typeof SCALES) => decodeColumn(columns[field], SCALES[field]);
  const lons = decodeField('lon');
  const elevations = decodeField('ele');
  const timestamps = decodeField('timestampMillis');
  const speeds = decodeField('speedMs');
  return decodeField('lat').map((lat, index) => {
    const point: GpxPoint = {
      lat: lat ?? 0,
      lon: lons[index] ?? 0,
      ele: elevations[index] ?? null,
      timestampMillis: timestamps[index] ?? null,
      speedMs: speeds[index] ?? null,
    };
    const name = columns.names[index];
    return name === undefined ? point : { ...point, name };
  });
}

/** The point as it will be read back, so that live statistics equal those of the stored track. */
export function roundPoint(point: GpxPoint): GpxPoint {
  return decodePoints(encodePoints([point]))[0] ?? point;
}

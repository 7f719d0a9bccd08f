import type { UnitSystem } from '../types/units';

/** Converts between a stored value and the unit that it is displayed in. */
export type DisplayUnit = {
  symbol: string;
  fromStored(storedValue: number): number;
  toStored(displayValue: number): number;
};

export type Dimension =
  | 'length'
  | 'longDistance'
  | 'speed'
  | 'temperature'
  | 'pressure'
  | 'area'
  | 'landArea'
  | 'precipitation';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

function createLinearUnit(symbol: string, storedPerUnit: number): DisplayUnit {
  return {
    symbol,
    fromStored: storedValue => storedValue / storedPerUnit,
    toStored: displayValue => displayValue * storedPerUnit,
  };
}

/** Stored values are in m, m/s, °C, hPa, m² and mm. */
export const DISPLAY_UNITS: Record<UnitSystem, Record<Dimension, DisplayUnit>> = {
  metric: {
    length: createLinearUnit('m', 1),
    longDistance: createLinearUnit('km', 1000),
    speed: createLinearUnit('km/h', 1000 / 3600),
    temperature: createLinearUnit('°C', 1),
    pressure: createLinearUnit('hPa', 1),
    area: createLinearUnit('m²', 1),
    landArea: createLinearUnit('ha', 10_000),
    precipitation: createLinearUnit('mm', 1),
  },
  imperial: {
    length: createLinearUnit('ft', METERS_PER_FOOT),
    longDistance: createLinearUnit('mi', METERS_PER_MILE),
    speed: createLinearUnit('mph', METERS_PER_MILE / 3600),
    temperature: {
      symbol: '°F',
      fromStored: celsius => celsius * 1.8 + 32,
      toStored: fahrenheit => (fahrenheit - 32) / 1.8,
    },
    pressure: createLinearUnit('inHg', 33.863886),
    area: createLinearUnit('ft²', METERS_PER_FOOT ** 2),
    landArea: createLinearUnit('acres', 4046.8564224),
    precipitation: createLinearUnit('in', 25.4),
  },
};

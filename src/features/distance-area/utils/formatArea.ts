import type { Quantity } from '../../../shared/types/units';
import type { Formatter } from '../../../shared/utils/formatter';

/** From this many m² or ft² on, an area is shown in km² or mi². */
const MAX_SMALL_AREA = 10_000_000;
/** From this many m or ft on, a side or perimeter is shown in km or mi. */
const MAX_SHORT_LENGTH = 10_000;

/** Four significant digits for a large value, and at least two for a small one. */
function chooseFractionDigits(value: number): number {
  return [0.01, 0.1, 100, 1000].filter(limit => value < limit).length;
}

/** In m² or ft², or for a very large area in km² or mi². */
export function formatArea(formatter: Formatter, areaM2: number): Quantity {
  const { area, longDistance } = formatter.displayUnits;
  const smallValue = area.fromStored(areaM2);
  if (smallValue < MAX_SMALL_AREA) {
    return formatter.formatQuantity('area', areaM2, smallValue < 100 ? 1 : 0);
  }
  const largeValue = areaM2 / longDistance.toStored(1) ** 2;
  return {
    value: formatter.formatNumber(largeValue, chooseFractionDigits(largeValue)),
    unit: `${longDistance.symbol}²`,
  };
}

/** In hectares or acres. */
export function formatLandArea(formatter: Formatter, areaM2: number | null): Quantity {
  const value = formatter.displayUnits.landArea.fromStored(areaM2 ?? 0);
  return formatter.formatQuantity('landArea', areaM2, chooseFractionDigits(value));
}

/** A side or a perimeter. It stays in m or ft longer than a distance does: 0.27 mi is too coarse for a fence. */
export function formatBoundaryLength(formatter: Formatter, lengthM: number | null): Quantity {
  const value = formatter.displayUnits.length.fromStored(lengthM ?? 0);
  return value < MAX_SHORT_LENGTH
    ? formatter.formatQuantity('length', lengthM, value < 20 ? 1 : 0)
    : formatter.formatDistance(lengthM);
}

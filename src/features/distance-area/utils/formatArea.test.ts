import { createFormatter, joinQuantity } from '../../../shared/utils/formatter';
import { formatArea, formatBoundaryLength, formatLandArea } from './formatArea';

const createFormatterFor = units =>
  createFormatter({ units, coordinateFormat: 'decimal', locale: 'en-GB', uses24HourClock: true });

it.each([
  [12.34, 'metric', '12.3 m²', '0.0012 ha'],
  [640, 'metric', '640 m²', '0.064 ha'],
  [10_000, 'metric', '10,000 m²', '1.00 ha'],
  [25_000_000, 'metric', '25.00 km²', '2,500 ha'],
  [10_000, 'imperial', '107,639 ft²', '2.47 acres'],
  [2_589_988.11, 'imperial', '1.00 mi²', '640.0 acres'],
])('shows %d m² in %s units as %s and %s', (areaM2, units, area, landArea) => {
  const formatter = createFormatterFor(units);

  expect(
    [formatArea(formatter, areaM2), formatLandArea(formatter, areaM2)].map(joinQuantity),
  ).toEqual([area, landArea]);
});

it.each([
  [3.44, 'metric', '3.4 m'],
  [1120, 'metric', '1,120 m'],
  [433, 'imperial', '1,421 ft'],
  [25_000, 'metric', '25.0 km'],
])('shows a boundary of %d m in %s units as %s', (lengthM, units, expected) => {
  expect(joinQuantity(formatBoundaryLength(createFormatterFor(units), lengthM))).toBe(expected);
});

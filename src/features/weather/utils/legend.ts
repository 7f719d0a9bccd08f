import type { WeatherLayer } from '../../../shared/services/weatherSource';
import type { Formatter } from '../../../shared/utils/formatter';
import { formatTemperature } from './forecastFormatter';

/** Whole numbers from 1 up, and one significant digit below: 0.1 mm is 0.004 in. */
function formatRate(formatter: Formatter, rateMm: number): string {
  const rate = formatter.displayUnits.precipitation.fromStored(rateMm);
  const magnitude = Math.floor(Math.log10(Number(rate.toPrecision(1))));
  return formatter.formatNumber(rate, Math.max(0, -magnitude));
}

/** A label for each stop of the legend, in the user's units. */
export function listLegendLabels({ id, legend }: WeatherLayer, formatter: Formatter): string[] {
  return legend.map(({ value }, index) => {
    if (id === 'temperature') {
      return formatTemperature(formatter, value);
    }
    return formatRate(formatter, value) + (index === legend.length - 1 ? '+' : '');
  });
}

import type { Formatter } from './formatter';

/** Like `formatNumber`, with a plus sign unless the value rounds to zero or below. */
export function formatSignedNumber(
  { formatNumber }: Formatter,
  value: number | null,
  fractionDigits = 0,
): string {
  const isPositive = value !== null && Number(value.toFixed(fractionDigits)) > 0;
  return `${isPositive ? '+' : ''}${formatNumber(value, fractionDigits, false)}`;
}

/** Reads a number typed with a decimal point or a decimal comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalized = text.normalize('NFKC').replace(/\s/g, '').replace('−', '-').replace(',', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

import { z } from 'zod';

import { i18n } from '../../../i18n';

export const CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;

/** Crockford's base32 reads O as 0, and I and L as 1. Separators and full-width forms come from keyboards. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s.\u200B-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Converts a typed or pasted code to its canonical form. */
export const typedCodeSchema = z
  .string()
  .transform(normalizeCode)
  .pipe(
    z
      .string()
      .length(8, { error: () => i18n.t('findDevice.lookup.wrongLength'), abort: true })
      .regex(CODE_PATTERN, { error: () => i18n.t('findDevice.lookup.wrongCharacter') }),
  );

export function formatCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

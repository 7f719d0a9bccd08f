import { i18n } from '../../i18n';
import { normalizeBearingDeg } from './geodesy';

const DIRECTION_KEYS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** The nearest of the eight compass points, such as "NE". */
export function describeDirection(bearingDeg: number): string {
  const index = Math.round(normalizeBearingDeg(bearingDeg) / 45) % DIRECTION_KEYS.length;
  return i18n.t(`common.directions.${DIRECTION_KEYS[index] ?? 'n'}`);
}

/** An elapsed time in words, such as "4 min ago". */
export function describeAge(ageMillis: number): string {
  const minutes = Math.floor(ageMillis / 60_000);
  if (ageMillis < 10_000) {
    return i18n.t('common.age.now');
  }
  if (minutes < 1) {
    return i18n.t('common.age.seconds', { count: Math.floor(ageMillis / 10_000) * 10 });
  }
  if (minutes < 60) {
    return i18n.t('common.age.minutes', { count: minutes });
  }
  const hours = Math.floor(minutes / 60);
  return hours < 24
    ? i18n.t('common.age.hours', { count: hours })
    : i18n.t('common.age.days', { count: Math.floor(hours / 24) });
}

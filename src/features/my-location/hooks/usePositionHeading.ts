import { useTranslation } from 'react-i18next';

import type { CurrentAddress } from '../../../core/geocoding/useCurrentAddress';
import { useLocation } from '../../../core/location/useLocation';
import { selectLocationStatus } from '../../../store/locationStore';

/** The address as two lines, or the reason why there is none. */
export function usePositionHeading(lookup: CurrentAddress): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const status = useLocation(selectLocationStatus);
  if (status !== 'live' && status !== 'stale') {
    const key = status === 'waiting' ? 'waiting' : 'off';
    return { title: t(`myLocation.heading.${key}`), subtitle: t(`myLocation.detail.${key}`) };
  }
  if (status === 'stale') {
    return {
      title: t('myLocation.heading.lastKnown'),
      subtitle: lookup.address?.title ?? t('myLocation.detail.idle'),
    };
  }
  if (lookup.status === 'found') {
    return lookup.address;
  }
  return {
    title: t(`myLocation.heading.${lookup.status === 'moving' ? 'moving' : 'position'}`),
    subtitle: t(`myLocation.detail.${lookup.status}`),
  };
}

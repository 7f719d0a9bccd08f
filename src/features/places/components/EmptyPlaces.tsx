import { useTranslation } from 'react-i18next';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation } from '../../../core/location/useLocation';
import type { AddressDescription } from '../../../core/geocoding/useReverseGeocode';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { FullState } from '../../../shared/components/FullState';
import { ListRow } from '../../../shared/components/ListRow';
import { colors } from '../../../shared/constants/theme';
import { joinQuantity } from '../../../shared/utils/formatter';
import { selectLiveFix } from '../../../store/locationStore';

export function EmptyPlaces({ address }: { address: AddressDescription | null }) {
  const { t } = useTranslation();
  const { formatPosition, formatAccuracy } = useFormatter();
  const fix = useLocation(selectLiveFix);
  const title = address?.streetAddress
    ? t('places.empty.youAreAt', { address: address.title })
    : (address?.title ?? t('places.empty.youAreHere'));
  return (
    <FullState
      icon="map-marker-star"
      title={t('places.empty.title')}
      message={t('places.empty.message')}
    >
      <LocationBanner />
      {fix && (
        <Card variant="list">
          <ListRow
            icon="crosshairs-gps"
            title={title}
            subtitle={`${formatPosition(fix)} · ${joinQuantity(formatAccuracy(fix.accuracyM))}`}
            isMultiline
          />
        </Card>
      )}
      {fix && address && (
        <AppText variant="small" color={colors.textMuted} isCentered>
          {address.attribution}
        </AppText>
      )}
    </FullState>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../shared/components/Banner';
import { spacing } from '../../../shared/constants/theme';
import type { GeocodeResponse } from '../../../shared/services/geocoder';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Destination } from '../store';
import { getDestinationKey } from '../utils/destinations';
import { DestinationRow } from './DestinationRow';

type Props = {
  results: Destination[];
  /** Null when the result is pasted coordinates. */
  response: GeocodeResponse | null;
  isLoading: boolean;
  onSelect(destination: Destination): void;
  onRetry(): void;
};

export function ResultList({ results, response, isLoading, onSelect, onRetry }: Props) {
  const { t } = useTranslation();
  useAnnouncement(isLoading ? null : t('addressFinder.resultCount', { count: results.length }));
  return (
    <>
      {response?.precision === 'town' && (
        <View style={styles.banner}>
          {response.isDegraded ? (
            <Banner
              tone="warning"
              icon="city-variant-outline"
              title={t('addressFinder.townsOnly')}
              message={t('addressFinder.townsOnlyDegraded')}
              onPress={onRetry}
            />
          ) : (
            <Banner
              tone="neutral"
              icon="city-variant-outline"
              title={t('addressFinder.townsOnly')}
              message={t('addressFinder.townsOnlyUnconfigured')}
            />
          )}
        </View>
      )}
      {results.map((result, index) => (
        <DestinationRow
          key={getDestinationKey(result)}
          destination={result}
          badge={result.kind === 'point' ? 'crosshairs-gps' : index + 1}
          hasDivider={index > 0}
          onPress={onSelect}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.sm, paddingBottom: 0 } });

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useDeclinationDeg } from '../../../core/sensors/useHeading';
import { AppText } from '../../../shared/components/AppText';
import { Button, TextButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FullState } from '../../../shared/components/FullState';
import { InlineState } from '../../../shared/components/InlineState';
import { ListRow } from '../../../shared/components/ListRow';
import { colors, spacing } from '../../../shared/constants/theme';
import type { LatLon } from '../../../shared/types/geo';
import { coarsenPosition } from '../../../shared/utils/geodesy';
import { getDishStore } from '../store';
import { computeDishPointing } from '../utils/computeDishPointing';
import { describeSatellite, findSatelliteName } from '../utils/tvSatellites';
import { ElevationCard, SkewCard } from './AngleCards';
import { AzimuthCard } from './AzimuthCard';
import { SatelliteSheet, type SatelliteSheetName } from './SatelliteSheet';

type AnglesProps = { position: LatLon | null; satelliteLonDeg: number; onChoose(): void };

function PointingAngles({ position, satelliteLonDeg, onChoose }: AnglesProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const declinationDeg = useDeclinationDeg();
  if (position === null || declinationDeg === null) {
    return (
      <InlineState
        title={t('common.location.waitingTitle')}
        message={t('common.location.waitingMessage')}
      />
    );
  }

  const { azimuthDeg, elevationDeg, skewDeg } = computeDishPointing(position, satelliteLonDeg);
  if (elevationDeg < 0) {
    return (
      <FullState
        icon="weather-sunset-down"
        color={colors.warning}
        title={t('satellites.belowHorizon.title')}
        message={t('satellites.belowHorizon.message', { angle: formatNumber(-elevationDeg, 1) })}
      >
        <Button label={t('satellites.belowHorizon.action')} onPress={onChoose} />
      </FullState>
    );
  }
  return (
    <>
      <AzimuthCard azimuthDeg={azimuthDeg} declinationDeg={declinationDeg} />
      <View style={styles.angles}>
        <ElevationCard elevationDeg={elevationDeg} />
        <SkewCard skewDeg={skewDeg} />
      </View>
      <AppText variant="detail" color={colors.textSecondary} isCentered>
        {t('satellites.dish.note')}
      </AppText>
    </>
  );
}

export function DishView() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const satelliteLonDeg = useStore(getDishStore(useRuntime()), state => state.satelliteLonDeg);
  // The angles change by about 0.01° a kilometre, so a coarse position saves a render per fix.
  const position = useLocation(state => state.fix && coarsenPosition(state.fix));
  const [sheetName, setSheetName] = useState<SatelliteSheetName | null>(null);
  const openList = (): void => setSheetName('list');

  return (
    <>
      {satelliteLonDeg === null ? (
        <FullState
          icon="satellite-uplink"
          color={colors.tintSky}
          title={t('satellites.empty.title')}
          message={t('satellites.empty.message')}
        >
          <Button label={t('satellites.choose.title')} onPress={openList} />
        </FullState>
      ) : (
        <>
          {position && <LocationBanner />}
          <Card variant="list">
            <ListRow
              icon="satellite-uplink"
              tint={colors.tintSky}
              title={describeSatellite(satelliteLonDeg, formatter)}
              subtitle={t(
                findSatelliteName(satelliteLonDeg)
                  ? 'satellites.dish.listed'
                  : 'satellites.dish.typed',
              )}
              action={
                <TextButton
                  label={t('satellites.choose.change')}
                  accessibilityLabel={t('satellites.choose.changeLabel')}
                  onPress={openList}
                />
              }
            />
          </Card>
          <PointingAngles
            position={position}
            satelliteLonDeg={satelliteLonDeg}
            onChoose={openList}
          />
        </>
      )}
      {sheetName && (
        <SatelliteSheet
          name={sheetName}
          position={position}
          selectedLonDeg={satelliteLonDeg}
          onChange={setSheetName}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ angles: { flexDirection: 'row', gap: spacing.md } });

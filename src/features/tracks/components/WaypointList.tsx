import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { GpxPoint } from '../gpx/gpxDocument';
import { getWaypointName } from '../hooks/useWaypointMarkers';

const MAX_ROW_COUNT = 50;

type Props = { waypoints: GpxPoint[]; onSelect(waypoint: GpxPoint): void };

export function WaypointList({ waypoints, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatPosition, formatQuantity } = useFormatter();
  return (
    <View style={styles.rows}>
      {waypoints.slice(0, MAX_ROW_COUNT).map((waypoint, index) => (
        <ListRow
          key={index}
          icon="map-marker"
          tint={colors.tintSky}
          title={getWaypointName(waypoint, index)}
          subtitle={formatPosition(waypoint)}
          trailing={
            waypoint.ele !== null && (
              <Readout {...formatQuantity('length', waypoint.ele)} size={20} />
            )
          }
          hasDivider={index > 0}
          onPress={() => onSelect(waypoint)}
        />
      ))}
      {waypoints.length > MAX_ROW_COUNT && (
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t('tracks.detail.moreWaypoints', { count: waypoints.length - MAX_ROW_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });

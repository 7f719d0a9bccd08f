import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { Readout } from '../../../shared/components/Readout';
import { colors, radii } from '../../../shared/constants/theme';
import { getPlaceAddress, type Place } from '../../../store/placesStore';
import { useOffsetToPlace } from '../hooks/useOffsetToPlace';

type Props = { place: Place; isFirst: boolean; isLast: boolean; onPress(place: Place): void };

/** Subscribes to the position by itself, so that a fix does not re-render the row or the list. */
function DistanceLabel({ place }: { place: Place }) {
  const offset = useOffsetToPlace(place);
  return (
    offset && (
      <View style={styles.distance}>
        <Readout value={offset.value} unit={offset.unit} size={20} />
        {offset.direction !== null && (
          <AppText variant="small" color={colors.textMuted}>
            {offset.direction}
          </AppText>
        )}
      </View>
    )
  );
}

/** The rows of a virtualised list draw one card together. */
export const PlaceRow = memo(function PlaceRowView({ place, isFirst, isLast, onPress }: Props) {
  const { formatPosition } = useFormatter();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        icon="star"
        title={place.name}
        subtitle={getPlaceAddress(place) ?? formatPosition(place)}
        trailing={<DistanceLabel place={place} />}
        hasDivider={!isFirst}
        onPress={() => onPress(place)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  distance: { alignItems: 'flex-end' },
});

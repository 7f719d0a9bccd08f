import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { sharePosition } from '../../../core/runtime/userActions';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Icon } from '../../../shared/components/Icon';
import { MapSheet } from '../../../shared/components/MapSheet';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { IconName } from '../../../shared/types/icon';
import { useSelectionDetails } from '../hooks/useSelectionDetails';
import type { Destination } from '../store';
import { SelectionStats } from './SelectionStats';

function ActionTile({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} size={24} color={colors.accent} />
      <AppText variant="detailStrong">{label}</AppText>
    </Touchable>
  );
}

type Props = { destination: Destination; onHeightChange(height: number): void; onClose(): void };

export function SelectionSheet({ destination, onHeightChange, onClose }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { title, subtitle, attribution, position, place } = useSelectionDetails(destination);

  async function setCompassTarget(): Promise<void> {
    const target = { ...position, address: position.address && subtitle };
    await runtime.stores.compassTarget.update({ target });
    navigation.navigate('Compass', undefined, { pop: true });
  }

  return (
    <MapSheet onHeightChange={onHeightChange} onClose={onClose}>
      <View accessible aria-live="polite">
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText color={colors.textSecondary} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {attribution !== null && (
          <AppText variant="small" color={colors.textMuted}>
            {attribution}
          </AppText>
        )}
      </View>
      <SelectionStats position={position} />
      {place ? (
        <Button
          variant="secondary"
          icon="star"
          label={t('addressFinder.selection.edit')}
          onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
        />
      ) : (
        <Button
          icon="star-outline"
          label={t('addressFinder.selection.save')}
          onPress={() => navigation.navigate('PlaceForm', { pickedPosition: position })}
        />
      )}
      <ButtonRow>
        <ActionTile
          icon="compass-outline"
          label={t('addressFinder.selection.setCompassTarget')}
          onPress={setCompassTarget}
        />
        <ActionTile
          icon="bell-ring-outline"
          label={t('addressFinder.selection.setAlarm')}
          onPress={() => navigation.navigate('GpsAlarmEditor', { pickedPosition: position })}
        />
        <ActionTile
          icon="share-variant"
          label={t('common.share')}
          onPress={() => sharePosition(runtime, position)}
        />
      </ButtonRow>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceRaised,
  },
});

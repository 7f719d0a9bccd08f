import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { copyText, sharePosition } from '../../../core/runtime/userActions';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card, Divider } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { ModalSheet } from '../../../shared/components/ModalSheet';
import { Readout } from '../../../shared/components/Readout';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import { MISSING_VALUE } from '../../../shared/utils/formatter';
import { convertPlaceToPosition, getPlaceAddress, type Place } from '../../../store/placesStore';
import { useOffsetToPlace } from '../hooks/useOffsetToPlace';
import { deletePlaceWithUndo } from '../placeActions';

function PlaceStats({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const offset = useOffsetToPlace(place);
  return (
    <StatRow>
      <Stat
        label={t('places.detail.distance')}
        value={offset?.value ?? MISSING_VALUE}
        unit={offset?.unit}
        size={24}
      />
      <Stat
        label={t('places.detail.direction')}
        value={offset?.direction ?? MISSING_VALUE}
        size={24}
      />
      <Stat
        label={t('places.detail.altitude')}
        {...formatQuantity('length', place.alt)}
        size={24}
      />
    </StatRow>
  );
}

export function PlaceSheet({ place, onClose }: { place: Place; onClose(): void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { formatPosition, formatDate } = useFormatter();
  const address = getPlaceAddress(place);
  const savedOn = t('places.detail.savedOn', { date: formatDate(Date.parse(place.createdAt)) });

  function navigateWithCompass(): void {
    onClose();
    runtime.stores.compassTarget.update({ target: convertPlaceToPosition(place) });
    navigation.navigate('Compass');
  }

  function editPlace(): void {
    onClose();
    navigation.navigate('PlaceForm', { placeId: place.id });
  }

  function deletePlace(): void {
    onClose();
    deletePlaceWithUndo(runtime, place);
  }

  return (
    <ModalSheet title={place.name} onClose={onClose}>
      <View style={styles.subtitle}>
        {address !== null && <AppText color={colors.textSecondary}>{address}</AppText>}
        <AppText variant="detail" color={colors.textMuted}>
          {savedOn}
        </AppText>
      </View>
      {place.note !== '' && <AppText selectable>{place.note}</AppText>}
      <Card variant="inset">
        <PlaceStats place={place} />
        <Divider />
        <View style={styles.coordinates}>
          <Readout value={formatPosition(place)} size={20} style={styles.coordinatesText} />
          <IconButton
            icon="content-copy"
            color={colors.accent}
            label={t('places.detail.copy')}
            onPress={() => copyText(runtime, formatPosition(place))}
          />
        </View>
      </Card>
      <Button
        icon="compass-outline"
        label={t('places.detail.navigate')}
        onPress={navigateWithCompass}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="share-variant"
          label={t('common.share')}
          onPress={() => sharePosition(runtime, place)}
        />
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={editPlace}
        />
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={deletePlace}
        />
      </ButtonRow>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -spacing.sm },
  coordinates: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm - 2,
    marginRight: -spacing.sm,
  },
  coordinatesText: { flex: 1 },
});

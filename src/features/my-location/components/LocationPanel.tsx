import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createNamedPosition } from '../../../core/geocoding/createNamedPosition';
import { useCurrentAddress } from '../../../core/geocoding/useCurrentAddress';
import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { copyText } from '../../../core/runtime/userActions';
import { ActionSheet, type SheetAction } from '../../../shared/components/ActionSheet';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Chip } from '../../../shared/components/Chip';
import { colors, fonts, spacing } from '../../../shared/constants/theme';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { MapHandle } from '../../../shared/services/map';
import { usePositionHeading } from '../hooks/usePositionHeading';
import {
  type SharedLocation,
  shareLocationImage,
  shareLocationText,
  takeCenteredSnapshot,
} from '../shareLocation';
import { PositionStats } from './PositionStats';

export function LocationPanel({ map }: { map: RefObject<MapHandle | null> }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { formatPosition } = useFormatter();
  const fix = useLocation(state => state.fix);
  const isStale = useLocation(state => state.isStale);
  const lookup = useCurrentAddress();
  const { address } = lookup;
  const { title, subtitle } = usePositionHeading(lookup);
  const [isChoosingShare, setIsChoosingShare] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  async function shareText(location: SharedLocation): Promise<void> {
    setIsSharing(true);
    await shareLocationText(runtime, location);
    setIsSharing(false);
  }

  async function shareMap(location: SharedLocation): Promise<void> {
    const mapHandle = map.current;
    if (mapHandle) {
      setIsSharing(true);
      await shareLocationImage(runtime, location, () =>
        takeCenteredSnapshot(mapHandle, location.fix),
      );
      setIsSharing(false);
    }
  }

  function listShareActions(location: SharedLocation): SheetAction[] {
    return [
      {
        icon: 'text',
        label: t('myLocation.share.text'),
        detail: t('myLocation.share.textDetail'),
        onPress: () => shareText(location),
      },
      {
        icon: 'map-outline',
        label: t('myLocation.share.map'),
        detail: t('myLocation.share.mapDetail'),
        onPress: () => shareMap(location),
      },
      {
        icon: 'camera-outline',
        label: t('myLocation.share.photo'),
        detail: t('myLocation.share.photoDetail'),
        onPress: () => navigation.navigate('PhotoShare'),
      },
    ];
  }

  return (
    <>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {fix && !isStale ? (
            <Chip tone="success" label={t('myLocation.live')} />
          ) : (
            <AccuracyChip />
          )}
        </View>
        <AppText color={colors.textSecondary} numberOfLines={2}>
          {subtitle}
        </AppText>
        <AppText variant="small" color={colors.textMuted} style={styles.credit}>
          {address?.attribution}
        </AppText>
      </View>
      <PositionStats fix={fix} isStale={isStale} />
      <ButtonRow>
        <Button
          icon="map-marker-plus"
          label={t('myLocation.tag')}
          isDisabled={fix === null}
          onPress={() =>
            fix &&
            navigation.navigate('PlaceForm', { pickedPosition: createNamedPosition(fix, address) })
          }
        />
        <Button
          variant="secondary"
          icon="share-variant"
          label={t('common.share')}
          isDisabled={fix === null}
          isBusy={isSharing}
          onPress={() => setIsChoosingShare(true)}
        />
        <Button
          variant="secondary"
          icon="content-copy"
          label={t('common.copy')}
          isDisabled={fix === null}
          onPress={() => fix && copyText(runtime, formatPosition(fix))}
        />
      </ButtonRow>
      {isChoosingShare && fix && (
        <ActionSheet
          title={t('myLocation.share.title')}
          actions={listShareActions({
            fix,
            isStale,
            streetAddress: address?.streetAddress ?? null,
          })}
          onClose={() => setIsChoosingShare(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  credit: { minHeight: 16, fontFamily: fonts.regular },
});

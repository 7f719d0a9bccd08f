import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItemInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { MapScreen, useMapHeaderHeight } from '../../../core/map/MapScreen';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { sharePosition } from '../../../core/runtime/userActions';
import { AppText } from '../../../shared/components/AppText';
import { MapButton } from '../../../shared/components/IconButton';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { SHARED_SHEET_PROPS } from '../../../shared/components/sheetStyles';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useBottomPadding } from '../../../shared/hooks/useBottomPadding';
import type { DeviceFix } from '../../../shared/services/deviceLogApi';
import type { MapLayer } from '../../../shared/services/map';
import { computeDistanceM } from '../../../shared/utils/geodesy';
import { getFixMillis } from '../utils/deviceFixes';
import { FixMap } from './FixMap';
import { FixRow } from './FixRow';
import { LastSeenSummary } from './LastSeenSummary';

const SHEET_WINDOW_FRACTION = 0.47;
/** The camera frames the latest few fixes, but not so widely that the streets around the latest one vanish. */
const FRAMED_FIX_COUNT = 5;
const MAX_FRAMED_DISTANCE_M = 1500;

type Props = {
  title: string;
  /** Latest first, and not empty. */
  fixes: DeviceFix[];
  latestFix: DeviceFix;
  isOwnPhone?: boolean;
  chip: ReactNode;
  /** A further `MapButton`. */
  button?: ReactNode;
};

/** A device's whole log: a map under a sheet that lists every fix. */
export function FixLogView({ title, fixes, latestFix, isOwnPhone = false, chip, button }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const sheet = useRef<BottomSheet>(null);
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [selectedFix, setSelectedFix] = useState<DeviceFix | null>(null);
  const [isCameraFree, setIsCameraFree] = useState(false);
  const highlightedFix = selectedFix ?? latestFix;
  const latestMillis = getFixMillis(latestFix);

  const windowHeight = useWindowDimensions().height;
  const top = useMapHeaderHeight();
  const bottom = Math.round(windowHeight * SHEET_WINDOW_FRACTION);
  const paddingBottom = useBottomPadding();
  const padding = useMemo(() => ({ top, bottom, right: sizes.touchTarget }), [top, bottom]);
  const snapPoints = useMemo(
    () => [bottom, windowHeight - top - spacing.sm],
    [bottom, top, windowHeight],
  );

  const framedFixes = useMemo(
    () =>
      selectedFix
        ? [selectedFix]
        : fixes
            .slice(0, FRAMED_FIX_COUNT)
            .filter(fix => computeDistanceM(fix, latestFix) <= MAX_FRAMED_DISTANCE_M),
    [fixes, latestFix, selectedFix],
  );

  const selectFix = useCallback((fix: DeviceFix | null) => {
    setSelectedFix(fix);
    setIsCameraFree(false);
    sheet.current?.snapToIndex(0);
  }, []);

  return (
    <MapScreen
      title={title}
      map={
        <FixMap
          fixes={fixes}
          highlightedFix={highlightedFix}
          framedFixes={isCameraFree ? null : framedFixes}
          layer={layer}
          padding={padding}
          isOwnPhone={isOwnPhone}
          onGesture={() => setIsCameraFree(true)}
        />
      }
      buttons={
        <>
          <MapLayerButton layer={layer} onChange={setLayer} />
          <MapButton
            icon="cellphone-marker"
            label={t('findDevice.log.showLatest')}
            isActive={selectedFix === null && !isCameraFree}
            onPress={() => selectFix(null)}
          />
          <MapButton
            icon="share-variant"
            label={t('findDevice.log.share')}
            onPress={() => sharePosition(runtime, { ...highlightedFix, name: null, address: null })}
          />
          {button}
        </>
      }
    >
      <BottomSheet
        {...SHARED_SHEET_PROPS}
        ref={sheet}
        snapPoints={snapPoints}
        enableDynamicSizing={false}
      >
        <BottomSheetFlatList
          data={fixes}
          extraData={highlightedFix}
          keyExtractor={(fix: DeviceFix) => fix.time}
          initialNumToRender={15}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={
            <View style={styles.header}>
              <LastSeenSummary fix={latestFix} chip={chip} showsDistance={!isOwnPhone} />
              <SectionHeader
                title={formatter.formatDate(latestMillis)}
                trailing={
                  <AppText variant="small" color={colors.textMuted}>
                    {t('findDevice.log.count', { count: fixes.length })}
                  </AppText>
                }
              />
            </View>
          }
          renderItem={({ item, index }: ListRenderItemInfo<DeviceFix>) => (
            <FixRow
              fix={item}
              previousFix={fixes[index - 1]}
              impliedDayMillis={latestMillis}
              isSelected={item.time === highlightedFix.time}
              onPress={selectFix}
            />
          )}
        />
      </BottomSheet>
    </MapScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingHorizontal: spacing.lg } });

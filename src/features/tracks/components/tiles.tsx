import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { TileContent } from '../../../shared/components/TileContent';
import { applyOpacity, colors } from '../../../shared/constants/theme';
import { getTrackSummaries } from '../library/trackLibrary';

const LINE_PROPS = {
  fill: 'none',
  stroke: colors.tintOutdoor,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function TrekkingTile() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distanceM = useStore(useRuntime().stores.recordings, state => state.trek?.distanceM);
  const readout =
    distanceM === undefined ? { value: t('tracks.trekking.ready') } : formatDistance(distanceM);
  return (
    <TileContent {...readout}>
      <Path d="M6 36C4 22 12 24 18 27S29 26 26 17 30 7 38 8" {...LINE_PROPS} />
      <Circle cx={6} cy={37} r={3.5} {...LINE_PROPS} strokeWidth={2} fill={colors.surface} />
      <Circle cx={38} cy={8} r={4} fill={colors.text} />
    </TileContent>
  );
}

export function TracksTile() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const trackCount = useStore(getTrackSummaries(useRuntime()), state => state.items.length);
  const readout =
    trackCount === 0
      ? { value: t('tracks.library.tileEmpty') }
      : { value: formatNumber(trackCount), unit: t('tracks.library.tileUnit') };
  return (
    <TileContent {...readout}>
      <Path
        d="M15 37C8 33 3 24 6 16S17 4 23 8 36 7 39 15 33 25 31 31 22 41 15 37Z"
        {...LINE_PROPS}
        fill={applyOpacity(colors.tintOutdoor, 0.14)}
      />
      <Circle cx={15} cy={37} r={4} fill={colors.text} />
    </TileContent>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Readout } from '../../../shared/components/Readout';
import { fonts } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { joinQuantity, MISSING_VALUE } from '../../../shared/utils/formatter';
import { selectSpeedMs } from '../utils/displaySpeed';
import { chooseFullScale } from '../utils/gaugeRange';
import { GaugeDial } from './GaugeDial';
import { CENTER } from './GaugeScale';
import { LimitSign } from './LimitSign';
import type { Palette } from './palette';

/** The arc and the sign, in view box units. The glow may extend beyond it. */
const FRAME = { width: 358, height: 348, centerY: 184 };
const MAX_SCALE = 1.25;
const SIGN_SIZE = 72;

/** The largest size at which the digits stay clear of the scale's labels. */
function chooseReadoutSize(value: string): number {
  if (value === MISSING_VALUE || value.length > 3) {
    return 72;
  }
  return value.length === 3 ? 100 : 128;
}

type Props = { limit: number | null; palette: Palette; onPressSign(): void };

/** Fills the height that the cards leave. */
export function SpeedGauge({ limit, palette, onPressSign }: Props) {
  const { t } = useTranslation();
  const { units, displayUnits, formatQuantity } = useFormatter();
  const speedMs = useLocation(selectSpeedMs);
  const speed = speedMs === null ? null : displayUnits.speed.fromStored(speedMs);
  const quantity = formatQuantity('speed', speedMs);

  const [previousFullScale, setPreviousFullScale] = useState(0);
  const fullScale = chooseFullScale(units, { speed: speed ?? 0, limit, previousFullScale });
  if (fullScale !== previousFullScale) {
    setPreviousFullScale(fullScale);
  }

  const [area, handleLayout] = useElementSize(FRAME);
  const scale = Math.min(MAX_SCALE, area.width / FRAME.width, area.height / FRAME.height);
  const centerY = (area.height - FRAME.height * scale) / 2 + FRAME.centerY * scale;
  const getRowStyle = (offsetY: number, height: number) => [
    styles.row,
    { top: centerY + (offsetY - height / 2) * scale, height: height * scale },
  ];

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={getRowStyle(0, 2 * CENTER.y)}>
        <GaugeDial {...{ speed, limit, fullScale, scale, palette }} />
      </View>
      <View
        accessible
        aria-label={
          speed === null
            ? t('speedometer.speedUnknown')
            : t('speedometer.speed', { speed: joinQuantity(quantity) })
        }
        style={getRowStyle(-14, 160)}
      >
        <Readout
          value={quantity.value}
          size={chooseReadoutSize(quantity.value) * scale}
          color={speed === null ? palette.textMuted : palette.text}
        />
      </View>
      <View aria-hidden style={getRowStyle(59, 36)}>
        <AppText color={palette.textSecondary} maxFontSizeMultiplier={1} style={styles.unit}>
          {quantity.unit}
        </AppText>
      </View>
      <View style={getRowStyle(126, SIGN_SIZE)}>
        <LimitSign limit={limit} size={SIGN_SIZE * scale} onPress={onPressSign} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 232 },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  unit: { fontFamily: fonts.medium, fontSize: 17 },
});

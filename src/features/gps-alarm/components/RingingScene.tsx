import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../shared/components/AppText';
import { Fade } from '../../../shared/components/Fade';
import { MapBackdrop } from '../../../shared/components/MapBackdrop';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import type { GpsAlarm } from '../store';
import { PulsingBell } from './PulsingBell';
import { ZoneMap } from './ZoneMap';

/** About the share of the map that a fitted circle fills. */
const BELL_FRACTION = 0.74;

/** The bell over the alarm's circle. A test has no alarm, and shows a drawing of streets. */
export function RingingScene({ alarm }: { alarm: GpsAlarm | undefined }) {
  const { t } = useTranslation();
  const insetTop = useSafeAreaInsets().top;
  const [{ width, height }, handleLayout] = useElementSize();
  const padding = { top: insetTop + spacing.xl, bottom: spacing.lg };
  const innerSize = Math.min(width, height - padding.top - padding.bottom);
  return (
    <View onLayout={handleLayout} style={styles.scene}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {alarm ? <ZoneMap alarms={[alarm]} padding={padding} /> : <MapBackdrop />}
      </View>
      <Fade edge="top" style={{ height: padding.top + spacing.xxl * 2 }} />
      {/* The map provider's logo, just above the padding, must stay legible. */}
      <Fade edge="bottom" style={{ top: height - (alarm ? spacing.xl : height / 4) }} />
      <View style={[styles.header, { marginTop: insetTop }]}>
        <AppText variant="overline" color={colors.textSecondary} isCentered>
          {t('gpsAlarm.title')}
        </AppText>
      </View>
      <View style={[styles.bell, padding]}>
        {innerSize > 0 && <PulsingBell size={innerSize * BELL_FRACTION} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
  header: { height: sizes.header + spacing.sm, justifyContent: 'center' },
  bell: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { applyOpacity, colors, radii, spacing } from '../constants/theme';
import type { MapCamera } from '../services/map';
import type { UnitSystem } from '../types/units';
import { computeScale } from './geometry/scale';

type Props = {
  camera: MapCamera;
  units?: UnitSystem;
  /** The covered distances from the map's edges. */
  inset: { left: number; bottom: number };
};

export function ScaleBar({ camera, units = 'metric', inset }: Props) {
  const { width, label } = computeScale(camera, units);
  return (
    <View
      aria-hidden
      style={[
        styles.row,
        { left: inset.left + spacing.sm + 2, bottom: inset.bottom + spacing.md + 2 },
      ]}
    >
      <View style={[styles.bar, { width }]} />
      <AppText variant="small" allowFontScaling={false} color={colors.textSecondary}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radii.sm,
    // Keeps the contrast over satellite imagery and weather overlays.
    backgroundColor: applyOpacity(colors.background, 0.7),
    pointerEvents: 'none',
  },
  bar: {
    height: 6,
    marginTop: 2,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
});

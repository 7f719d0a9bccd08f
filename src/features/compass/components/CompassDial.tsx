import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { colors, DISABLED_OPACITY } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import { buildTicksPath } from '../../../shared/utils/dialGeometry';
import { CompassRose } from './CompassRose';
import { CENTER, DIAL_RADIUS, DialLayer, VIEW_SIZE } from './DialLayer';
import { TargetPointer } from './TargetPointer';

const MAX_SIZE = 440;
const INDEX_PATH = buildTicksPath(CENTER, DIAL_RADIUS + 10, 34, [0]);

type Props = {
  magneticDialDeg: SharedValue<number>;
  correctionDeg: number;
  hasHeading: boolean;
  /** Without a bearing, a needle points north. */
  bearingDeg: number | null;
  pointerColor: string;
};

/** Fills the height that the rest of the screen leaves. */
export const CompassDial = memo(function CompassDialContent(props: Props) {
  const { magneticDialDeg, correctionDeg, hasHeading, bearingDeg, pointerColor } = props;
  const [area, handleLayout] = useElementSize({ width: VIEW_SIZE, height: VIEW_SIZE });
  const size = Math.min(MAX_SIZE, area.width, area.height);
  const headingDeg = useDerivedValue(() => magneticDialDeg.get() + correctionDeg);
  return (
    <View aria-hidden style={styles.area} onLayout={handleLayout}>
      <View style={[styles.dial, { width: size, height: size }, !hasHeading && styles.waiting]}>
        <CompassRose
          size={size}
          headingDeg={headingDeg}
          hasNeedle={hasHeading && bearingDeg === null}
        />
        <DialLayer size={size}>
          <Path d={INDEX_PATH} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
        </DialLayer>
        {hasHeading && bearingDeg !== null && (
          <TargetPointer
            size={size}
            bearingDeg={bearingDeg}
            headingDeg={headingDeg}
            color={pointerColor}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: 232, alignItems: 'center', justifyContent: 'center' },
  dial: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  waiting: { opacity: DISABLED_OPACITY },
});

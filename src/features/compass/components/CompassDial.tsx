import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { DialFrame } from '../../../shared/components/DialFrame';
import { colors, DISABLED_OPACITY } from '../../../shared/constants/theme';
import { buildTicksPath } from '../../../shared/utils/dialGeometry';
import { CompassRose } from './CompassRose';
import { CENTER, DIAL_RADIUS, DIAL_SIZE, DialLayer } from './DialLayer';
import { TargetPointer } from './TargetPointer';

const INDEX_PATH = buildTicksPath(CENTER, DIAL_RADIUS + 10, 34, [0]);

type Props = {
  magneticDialDeg: SharedValue<number>;
  correctionDeg: number;
  hasHeading: boolean;
  /** Without a bearing, a needle points north. */
  bearingDeg: number | null;
  pointerColor: string;
};

export const CompassDial = memo(function CompassDialContent(props: Props) {
  const { magneticDialDeg, correctionDeg, hasHeading, bearingDeg, pointerColor } = props;
  const headingDeg = useDerivedValue(() => magneticDialDeg.get() + correctionDeg);
  return (
    <DialFrame size={DIAL_SIZE} minSize={232}>
      <View aria-hidden style={[styles.dial, !hasHeading && styles.waiting]}>
        <CompassRose headingDeg={headingDeg} hasNeedle={hasHeading && bearingDeg === null} />
        <DialLayer>
          <Path d={INDEX_PATH} stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
        </DialLayer>
        {hasHeading && bearingDeg !== null && (
          <TargetPointer bearingDeg={bearingDeg} headingDeg={headingDeg} color={pointerColor} />
        )}
      </View>
    </DialFrame>
  );
});

const styles = StyleSheet.create({
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  waiting: { opacity: DISABLED_OPACITY },
});

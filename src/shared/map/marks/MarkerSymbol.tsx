import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, fonts, radii } from '../../constants/theme';
import type { MapMarker } from '../../services/map';
import type { IconName } from '../../types/icon';
import { getSymbolBox, isInteractiveMarker, PIN_BOX, PIN_HEAD_OFFSET } from './markerLayout';
import { ValuePill } from './ValuePill';

const PIN_OUTLINE = 'M22 48C16 41.5 3.5 33 3.5 20a18.5 18.5 0 0 1 37 0C40.5 33 28 41.5 22 48Z';
const PIN_ICON_SIZE = 20;
export const DOT_SIZE = 20;

function Pin({ icon, color }: { icon: IconName; color: string }) {
  const outline = { fill: color, stroke: colors.background, strokeLinejoin: 'round' } as const;
  return (
    <>
      <Svg width={PIN_BOX.width} height={PIN_BOX.height}>
        <Path d={PIN_OUTLINE} strokeWidth={2} {...outline} />
        <Circle cx={PIN_BOX.anchorX} cy={PIN_BOX.anchorY} r={3.5} strokeWidth={1.5} {...outline} />
      </Svg>
      <View style={styles.pinIcon}>
        <Icon name={icon} size={PIN_ICON_SIZE} color={colors.onAccent} />
      </View>
    </>
  );
}

export function RingedDot({ color }: { color: string }) {
  const isLight = color === colors.white || color === colors.text;
  return (
    <View
      style={[
        styles.dot,
        { backgroundColor: color, borderColor: isLight ? colors.accent : colors.white },
      ]}
    />
  );
}

function SymbolContent({ marker }: { marker: MapMarker }) {
  const color = marker.color ?? colors.accent;
  switch (marker.kind) {
    case 'pin':
      return <Pin icon={marker.icon} color={color} />;
    case 'badge':
      return (
        <View style={[styles.disc, { backgroundColor: color }]}>
          <Icon name={marker.icon} size={16} color={colors.onAccent} />
        </View>
      );
    case 'number':
      return (
        <View style={[styles.disc, { backgroundColor: color }]}>
          <AppText allowFontScaling={false} color={colors.onAccent} style={styles.number}>
            {marker.number}
          </AppText>
        </View>
      );
    case 'dot':
      return <RingedDot color={color} />;
    case 'vertex':
      return isInteractiveMarker(marker) ? (
        <View style={[styles.handle, { borderColor: marker.color ?? colors.white }]} />
      ) : (
        <View style={[styles.vertex, { borderColor: color }]} />
      );
    case 'label':
      return <ValuePill text={marker.text} />;
  }
}

/** A marker's graphic, at the size of `getSymbolBox`. */
export function MarkerSymbol({ marker }: { marker: MapMarker }) {
  const { width, height } = getSymbolBox(marker);
  return (
    <View style={[styles.box, { width, height }]}>
      <SymbolContent marker={marker} />
    </View>
  );
}

const round = { borderRadius: radii.full } as const;
const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  box: centered,
  pinIcon: { position: 'absolute', top: PIN_BOX.anchorY - PIN_HEAD_OFFSET - PIN_ICON_SIZE / 2 },
  disc: {
    ...round,
    ...centered,
    width: 28,
    height: 28,
    borderWidth: 2,
    borderColor: colors.background,
  },
  number: { fontFamily: fonts.readout, fontSize: 15, lineHeight: 18 },
  dot: { ...round, width: DOT_SIZE, height: DOT_SIZE, borderWidth: 3 },
  handle: { ...round, width: 19, height: 19, borderWidth: 3, backgroundColor: colors.background },
  vertex: { ...round, width: 11, height: 11, borderWidth: 2, backgroundColor: colors.background },
});

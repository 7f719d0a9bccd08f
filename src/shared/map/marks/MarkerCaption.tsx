import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors } from '../../constants/theme';
import type { MapMarker } from '../../services/map';
import { getCaptionBox, getCaptionGap, PILL_HEIGHT } from './markerLayout';
import { ValuePill } from './ValuePill';

/** A marker's caption, at the size of `getCaptionBox`. A dot's caption is a value, and is drawn as a pill. */
export function MarkerCaption({ marker }: { marker: MapMarker }) {
  const { kind, caption = '', captionSide = 'right' } = marker;
  const { width, height } = getCaptionBox(marker);
  const gap = getCaptionGap(marker);
  const alignment = {
    left: { alignItems: 'flex-end', paddingRight: gap },
    right: { alignItems: 'flex-start', paddingLeft: gap },
    top: { alignItems: 'center' },
  } as const;
  return (
    <View style={[{ width, height }, alignment[captionSide]]}>
      {kind === 'dot' ? (
        <ValuePill text={caption} />
      ) : (
        <AppText
          variant="detailStrong"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.text}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    maxWidth: '100%',
    lineHeight: PILL_HEIGHT,
    textShadowColor: colors.background,
    textShadowRadius: 4,
  },
});

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { colors, spacing } from '../../../shared/constants/theme';

type Props = {
  title: string;
  note?: string | null;
  noteColor?: string;
  style?: StyleProp<ViewStyle>;
};

export function CardHeading({ title, note, noteColor = colors.textMuted, style }: Props) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="overline" color={colors.textMuted}>
        {title}
      </AppText>
      {note ? (
        <AppText variant="detail" color={noteColor}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import type { IconName } from '../types/icon';
import { AppText } from './AppText';
import { Divider } from './Card';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

const TEXT_INSET = 68;

type Props = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tint?: string;
  titleColor?: string;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  /** Part of the row's touch target. Put a control in `action`. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Draws a divider above the row. */
  hasDivider?: boolean;
  /** Lets the title and subtitle wrap. */
  isMultiline?: boolean;
  isSelected?: boolean;
  onPress?(): void;
};

export function ListRow(props: Props) {
  const {
    title,
    subtitle,
    icon,
    tint,
    titleColor,
    leading,
    trailing,
    action,
    hasChevron,
    hasDivider,
    isMultiline,
    onPress,
  } = props;
  const lineCount = isMultiline ? undefined : 1;
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} color={tint} />)}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={lineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color={colors.textSecondary} numberOfLines={lineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" color={colors.textMuted} />}
    </>
  );
  const contentStyle = [styles.content, action ? styles.contentBeforeAction : null];
  return (
    <View>
      {hasDivider && <Divider inset={icon || leading ? TEXT_INSET : spacing.lg} />}
      <View style={styles.row}>
        {onPress ? (
          <Touchable
            aria-selected={props.isSelected}
            onPress={() => onPress()}
            style={contentStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View style={contentStyle}>{content}</View>
        )}
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 63,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  contentBeforeAction: { paddingRight: spacing.sm },
  text: { flex: 1 },
  action: { paddingRight: spacing.md },
});

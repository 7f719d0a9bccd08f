import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../constants/theme';
import { useIsMountedRef } from '../hooks/useIsMountedRef';
import type { IconName } from '../types/icon';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';

export type SheetAction = {
  label: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress(): void;
};

type Props = { title: string; actions: SheetAction[]; onClose(): void };

/** A menu. Choosing an action calls `onClose`, then the action. */
export function ActionSheet({ title, actions, onClose }: Props) {
  const isMounted = useIsMountedRef();

  function chooseAction(onPress: () => void): void {
    // The rows stay on screen during the closing animation, where a double tap would repeat the action.
    if (isMounted.current) {
      onClose();
      onPress();
    }
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.map(({ label, detail, icon, isDestructive, isSelected, onPress }, index) => (
          <ListRow
            key={label}
            title={label}
            subtitle={detail}
            icon={icon}
            tint={isDestructive ? colors.danger : colors.accent}
            titleColor={isDestructive ? colors.danger : colors.text}
            trailing={isSelected && <Icon name="check" color={colors.accent} />}
            isSelected={isSelected}
            hasDivider={index > 0}
            onPress={() => chooseAction(onPress)}
          />
        ))}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.lg } });

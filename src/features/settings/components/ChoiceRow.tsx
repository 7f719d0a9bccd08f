import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../shared/components/ListRow';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';

type Props<Value> = {
  icon: IconName;
  tint?: string;
  title: string;
  subtitle: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  value: Value;
  onChange(value: Value): void;
};

/** A setting's name and effect, above its options. */
export function ChoiceRow<Value extends string>(props: Props<Value>) {
  const { icon, tint, title, subtitle, values, getLabel, value, onChange } = props;
  return (
    <View style={styles.row}>
      <ListRow icon={icon} tint={tint} title={title} subtitle={subtitle} isMultiline />
      <View style={styles.options}>
        <SegmentedControl
          label={title}
          options={values.map(option => ({ value: option, label: getLabel(option) }))}
          value={value}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  options: { paddingHorizontal: spacing.lg },
});

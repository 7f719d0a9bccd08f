import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Tool } from '../../../core/runtime/featureModule';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { colors, spacing } from '../../../shared/constants/theme';
import { tileStyles } from './tileStyles';
import { ToolName } from './ToolName';

export function UnavailableTile({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  return (
    <View accessible style={[tileStyles.frame, tileStyles.dashed]}>
      <View style={styles.header}>
        <Icon name={tool.icon} size={20} color={colors.textMuted} />
        <View style={styles.name}>
          <ToolName tool={tool} />
        </View>
      </View>
      <AppText variant="small" color={colors.warning}>
        {t('common.unavailableInRegion')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  name: { flex: 1 },
});

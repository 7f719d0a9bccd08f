import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Tool } from '../../../core/runtime/featureModule';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Touchable } from '../../../shared/components/Touchable';
import { colors } from '../../../shared/constants/theme';
import { tileStyles } from './tileStyles';
import { ToolName } from './ToolName';

export function HiddenTile({ tool, onShow }: { tool: Tool; onShow(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('home.edit.show', { name: t(tool.nameKey) })}
      onPress={onShow}
      style={[tileStyles.frame, tileStyles.dashed]}
    >
      <IconCircle icon={tool.icon} color={colors.textMuted} />
      <ToolName tool={tool} />
      <View style={tileStyles.corner}>
        <Icon name="plus-circle" color={colors.accent} />
      </View>
    </Touchable>
  );
}

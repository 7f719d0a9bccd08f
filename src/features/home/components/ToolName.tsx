import { useTranslation } from 'react-i18next';

import type { Tool } from '../../../core/runtime/featureModule';
import { AppText } from '../../../shared/components/AppText';
import { colors } from '../../../shared/constants/theme';
import { tileStyles } from './tileStyles';

export function ToolName({ tool, color = colors.textSecondary }: { tool: Tool; color?: string }) {
  const { t } = useTranslation();
  return (
    <AppText
      variant="detail"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={tileStyles.name}
    >
      {t(tool.nameKey)}
    </AppText>
  );
}

import { useTranslation } from 'react-i18next';

import { colors } from '../constants/theme';
import type { IconName } from '../types/icon';
import { Button } from './Button';
import { FullState } from './FullState';
import { Screen } from './Screen';
import { StepList } from './StepList';

type Props = {
  /** The tool's name, for the header. */
  screenTitle: string;
  icon: IconName;
  title: string;
  message: string;
  steps: string[];
  onOpenSettings(): void;
};

/** Replaces a tool that needs a change in the system settings, and lists the steps of that change. */
export function OpenSettingsScreen({ screenTitle, steps, onOpenSettings, ...state }: Props) {
  const { t } = useTranslation();
  return (
    <Screen
      title={screenTitle}
      footer={
        <Button icon="cog-outline" label={t('common.openSettings')} onPress={onOpenSettings} />
      }
    >
      <FullState {...state} color={colors.warning}>
        <StepList steps={steps} />
      </FullState>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { useServices } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { colors } from '../../../shared/constants/theme';
import { PermissionButtons } from './PermissionButtons';
import { PointList } from './PointList';
import { StepLayout } from './StepLayout';

/**
 * Google Play's prominent disclosure. Before the system prompt, it must name location data,
 * every feature that uses it, and that this happens "when the app is closed or not in use".
 */
export function BackgroundStep({ onBack, onNext }: { onBack(): void; onNext(): void }) {
  const { t } = useTranslation();
  const { platform } = useServices().deviceInfo;
  return (
    <StepLayout
      stepIndex={2}
      onBack={onBack}
      icon="bell-ring-outline"
      color={colors.tintSafety}
      title={t('onboarding.background.title')}
      message={t('onboarding.background.message')}
      footer={
        <>
          <AppText variant="detail" color={colors.textSecondary} isCentered>
            {t(`onboarding.background.hint.${platform}`)}
          </AppText>
          <PermissionButtons
            permission="backgroundLocation"
            label={t('onboarding.background.action')}
            onNext={onNext}
          />
        </>
      }
    >
      <PointList
        points={[
          {
            icon: 'toggle-switch-outline',
            tint: colors.tintSafety,
            title: t('onboarding.background.activeTitle'),
            subtitle: t('onboarding.background.activeDetail'),
          },
          {
            icon: 'shield-check-outline',
            tint: colors.success,
            title: t('onboarding.background.privacyTitle'),
            subtitle: t('onboarding.background.privacyDetail'),
          },
        ]}
      />
    </StepLayout>
  );
}

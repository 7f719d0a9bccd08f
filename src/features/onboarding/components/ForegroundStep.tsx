import { useTranslation } from 'react-i18next';

import { colors } from '../../../shared/constants/theme';
import { PermissionButtons } from './PermissionButtons';
import { PointList } from './PointList';
import { StepLayout } from './StepLayout';

export function ForegroundStep({ onBack, onNext }: { onBack(): void; onNext(): void }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      stepIndex={1}
      onBack={onBack}
      title={t('onboarding.foreground.title')}
      message={t('onboarding.foreground.message')}
      footer={
        <PermissionButtons
          permission="location"
          label={t('onboarding.foreground.action')}
          onNext={onNext}
        />
      }
    >
      <PointList
        points={[
          {
            icon: 'crosshairs-gps',
            title: t('onboarding.foreground.openTitle'),
            subtitle: t('onboarding.foreground.openDetail'),
          },
          {
            icon: 'bell-ring-outline',
            tint: colors.tintSafety,
            title: t('onboarding.foreground.backgroundTitle'),
            subtitle: t('onboarding.foreground.backgroundDetail'),
          },
        ]}
      />
    </StepLayout>
  );
}

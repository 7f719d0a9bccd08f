import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { colors } from '../../../shared/constants/theme';
import { PointList } from './PointList';
import { StepLayout } from './StepLayout';

export function WelcomeStep({ onNext }: { onNext(): void }) {
  const { t } = useTranslation();
  return (
    <StepLayout
      stepIndex={0}
      title={t('onboarding.welcome.title')}
      message={t('onboarding.welcome.message')}
      footer={<Button label={t('onboarding.welcome.action')} onPress={onNext} />}
    >
      <PointList
        points={[
          {
            icon: 'compass-outline',
            title: t('onboarding.welcome.navigateTitle'),
            subtitle: t('onboarding.welcome.navigateDetail'),
          },
          {
            icon: 'ruler',
            tint: colors.tintMeasure,
            title: t('onboarding.welcome.measureTitle'),
            subtitle: t('onboarding.welcome.measureDetail'),
          },
          {
            icon: 'image-filter-hdr',
            tint: colors.tintOutdoor,
            title: t('onboarding.welcome.offlineTitle'),
            subtitle: t('onboarding.welcome.offlineDetail'),
          },
        ]}
      />
    </StepLayout>
  );
}

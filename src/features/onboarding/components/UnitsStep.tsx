import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors } from '../../../shared/constants/theme';
import type { UnitSystem } from '../../../shared/types/units';
import { StepLayout } from './StepLayout';

const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];
const EXAMPLE = { speedMs: 25, altitudeM: 850, temperatureC: 20 };

export function UnitsStep({ onBack }: { onBack(): void }) {
  const { t } = useTranslation();
  const { settings } = useRuntime().stores;
  const { units, formatQuantity } = useFormatter();
  return (
    <StepLayout
      stepIndex={3}
      onBack={onBack}
      icon="ruler"
      color={colors.tintMeasure}
      title={t('onboarding.units.title')}
      message={t('onboarding.units.message')}
      footer={
        <Button
          label={t('onboarding.units.action')}
          onPress={() => settings.update({ isOnboarded: true })}
        />
      }
    >
      <Card>
        <SegmentedControl
          label={t('onboarding.units.label')}
          options={UNIT_SYSTEMS.map(value => ({ value, label: t(`onboarding.units.${value}`) }))}
          value={units}
          onChange={value => settings.update({ units: value })}
        />
        <StatRow>
          <Stat label={t('onboarding.units.speed')} {...formatQuantity('speed', EXAMPLE.speedMs)} />
          <Stat
            label={t('onboarding.units.altitude')}
            {...formatQuantity('length', EXAMPLE.altitudeM)}
          />
          <Stat
            label={t('onboarding.units.temperature')}
            {...formatQuantity('temperature', EXAMPLE.temperatureC)}
          />
        </StatRow>
      </Card>
    </StepLayout>
  );
}

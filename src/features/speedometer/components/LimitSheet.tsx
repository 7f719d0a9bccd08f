import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Button } from '../../../shared/components/Button';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import { createLimitSchema } from '../utils/speedLimit';

export function LimitSheet({ limit, onClose }: { limit: number | null; onClose(): void }) {
  const { t } = useTranslation();
  const { speedSettings } = useRuntime().stores;
  const { units, displayUnits } = useFormatter();
  const schema = useMemo(() => createLimitSchema(units), [units]);

  async function removeLimit(): Promise<void> {
    if (await speedSettings.update({ limitMs: null })) {
      onClose();
    }
  }

  return (
    <PromptSheet
      title={t('speedometer.limit.title')}
      field={{
        label: t('speedometer.limit.field', { unit: displayUnits.speed.symbol }),
        hint: t('speedometer.limit.hint'),
        keyboardType: 'number-pad',
        selectTextOnFocus: true,
      }}
      initialText={limit === null ? '' : String(limit)}
      schema={schema}
      onSubmit={limitMs => speedSettings.update({ limitMs })}
      onClose={onClose}
    >
      {limit !== null && (
        <Button variant="plain" label={t('speedometer.limit.remove')} onPress={removeLimit} />
      )}
    </PromptSheet>
  );
}

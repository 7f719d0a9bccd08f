import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { MapButton } from '../../../shared/components/IconButton';
import { exportTrack } from '../library/exportTrack';
import type { TrackSummary } from '../library/trackSummary';

export function ExportButton({ track }: { track: TrackSummary }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isExporting, setIsExporting] = useState(false);

  async function handleExport(): Promise<void> {
    setIsExporting(true);
    await exportTrack(runtime, track);
    setIsExporting(false);
  }

  return (
    <MapButton
      icon={isExporting ? 'timer-sand' : 'export-variant'}
      label={t('tracks.detail.export')}
      isDisabled={isExporting}
      onPress={handleExport}
    />
  );
}

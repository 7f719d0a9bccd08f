import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { Card } from '../../../shared/components/Card';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Readout } from '../../../shared/components/Readout';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { getTrackImporter } from '../library/trackImporter';

function ImportProgress({ fileName, pct }: { fileName: string; pct: number }) {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('tracks.import.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
    >
      <View style={styles.row}>
        <IconCircle icon="file-download-outline" />
        <View style={styles.titles}>
          <AppText variant="label">{t('tracks.import.progress')}</AppText>
          <AppText variant="detail" color={colors.textSecondary} numberOfLines={1}>
            {fileName}
          </AppText>
        </View>
        <Readout value={t('tracks.import.pct', { pct })} size={24} />
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${pct}%` }]} />
      </View>
    </Card>
  );
}

/** The Import button, or the progress of an import, or why the last one failed. */
export function ImportPanel() {
  const { t } = useTranslation();
  const { store, pickAndImport, cancel, dismissFailure } = getTrackImporter(useRuntime());
  const { progress, failure } = useStore(store);
  if (progress) {
    return (
      <>
        <ImportProgress {...progress} />
        <Button variant="secondary" label={t('common.cancel')} onPress={cancel} />
      </>
    );
  }
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          icon="file-alert-outline"
          title={t('tracks.import.failed')}
          message={t(`tracks.import.cause.${failure.reason}`, { value: failure.value })}
        />
      )}
      <ButtonRow>
        {failure && (
          <Button variant="secondary" label={t('tracks.import.dismiss')} onPress={dismissFailure} />
        )}
        <Button icon="tray-arrow-down" label={t('tracks.import.action')} onPress={pickAndImport} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
});

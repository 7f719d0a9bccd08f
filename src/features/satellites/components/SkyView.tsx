import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation } from '../../../core/location/useLocation';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { hasSkyPosition, type Sky } from '../../../core/sensors/summarizeSky';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { InlineState } from '../../../shared/components/InlineState';
import { Stat, StatRow } from '../../../shared/components/Stat';
import { colors, spacing } from '../../../shared/constants/theme';
import { SignalCard } from './SignalCard';
import { SkyPlot } from './SkyPlot';

export function SkyView({ sky }: { sky: Sky | null }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isPrecise = useLocation(state => state.isPrecise);
  const satellites = sky?.satellites ?? [];
  const unplottedCount = satellites.filter(satellite => !hasSkyPosition(satellite)).length;
  const emptyState = isPrecise ? 'searching' : 'approximate';
  return (
    <>
      {!isPrecise && <LocationBanner />}
      <SkyPlot satellites={satellites} />
      {unplottedCount > 0 && (
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t('satellites.sky.unplotted', { count: unplottedCount })}
        </AppText>
      )}
      {sky ? (
        <>
          <Card style={styles.counts}>
            <StatRow weights={[1.1, 0.9, 1.1]}>
              <Stat label={t('satellites.sky.used')} value={formatNumber(sky.usedCount)} />
              <Stat label={t('satellites.sky.inView')} value={formatNumber(satellites.length)} />
              <Stat
                label={t('satellites.sky.strongest')}
                value={formatNumber(sky.strongestCn0DbHz)}
                unit={t('satellites.signal.unit')}
              />
            </StatRow>
          </Card>
          <SignalCard sky={sky} />
        </>
      ) : (
        <Card variant="list">
          <InlineState
            icon={isPrecise ? undefined : 'satellite-variant'}
            title={t(`satellites.${emptyState}.title`)}
            message={t(`satellites.${emptyState}.message`)}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: spacing.sm + 2, marginBottom: -spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from '../../../core/location/LocationBanner';
import { LocationGuard } from '../../../core/location/LocationGuard';
import { useLocation } from '../../../core/location/useLocation';
import { useServices } from '../../../core/runtime/RuntimeContext';
import { Banner } from '../../../shared/components/Banner';
import { Chip, HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { colors, spacing } from '../../../shared/constants/theme';
import { describeAge } from '../../../shared/utils/describe';
import { ClockFace } from '../components/ClockFace';
import { DifferenceCard } from '../components/DifferenceCard';
import { TimeCard } from '../components/TimeCard';
import { useClocks } from '../hooks/useClocks';
import { formatUtcOffset } from '../utils/formatClock';
import type { SatelliteTime } from '../utils/satelliteClock';

const TICK_MILLIS = 1000;
const SIGNAL_TIMEOUT_MILLIS = 10_000;

const STATUS_CHIPS = {
  synced: { tone: 'success', icon: 'satellite-variant' },
  lost: { tone: 'warning', icon: 'clock-alert-outline' },
  searching: { tone: 'neutral', icon: 'crosshairs' },
  approximate: { tone: 'warning', icon: 'crosshairs-off' },
} as const;

function selectStatus(
  satellite: SatelliteTime | null,
  isPrecise: boolean,
): keyof typeof STATUS_CHIPS {
  if (satellite === null) {
    return isPrecise ? 'searching' : 'approximate';
  }
  return satellite.syncAgeMillis < SIGNAL_TIMEOUT_MILLIS ? 'synced' : 'lost';
}

function SatelliteClock() {
  const { t } = useTranslation();
  const { deviceMillis, satellite } = useClocks({ tickMillis: TICK_MILLIS, usesReceiver: true });
  const isPrecise = useLocation(state => state.isPrecise);
  const status = selectStatus(satellite, isPrecise);
  const utcMillis = satellite?.utcMillis ?? null;
  const chip = (
    <Chip
      {...STATUS_CHIPS[status]}
      label={t(`gpsTime.status.${status}`)}
      style={HEADER_CHIP_STYLE}
    />
  );
  return (
    <Screen title={t('gpsTime.name')} headerTrailing={chip}>
      {status === 'approximate' && <LocationBanner />}
      {status === 'searching' && (
        <Banner
          tone="neutral"
          icon="satellite-variant"
          title={t('gpsTime.searching.title')}
          message={t('gpsTime.searching.message')}
        />
      )}
      {status === 'lost' && satellite && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('gpsTime.lost.title', { age: describeAge(satellite.syncAgeMillis) })}
          message={t('gpsTime.lost.message')}
        />
      )}
      <ClockFace
        utcMillis={utcMillis}
        label={t('gpsTime.satelliteUtc')}
        icon="satellite-variant"
        color={status === 'synced' ? colors.tintSky : colors.textSecondary}
      />
      <View style={styles.times}>
        <TimeCard
          label={t('gpsTime.localTime')}
          timestampMillis={utcMillis}
          detail={t('gpsTime.satelliteZone', { zone: formatUtcOffset(utcMillis ?? deviceMillis) })}
        />
        <TimeCard
          label={t('gpsTime.phoneClock')}
          timestampMillis={deviceMillis}
          detail={t('gpsTime.phoneZone', { zone: formatUtcOffset(deviceMillis) })}
        />
      </View>
      <DifferenceCard errorMillis={satellite?.deviceErrorMillis ?? null} />
    </Screen>
  );
}

/** For a phone without satellite time. Every time on it is labelled as the phone's own. */
function PhoneClock() {
  const { t } = useTranslation();
  const { deviceMillis } = useClocks({ tickMillis: TICK_MILLIS, usesReceiver: false });
  const chip = (
    <Chip
      tone="neutral"
      icon="cellphone"
      label={t('gpsTime.phoneClock')}
      style={HEADER_CHIP_STYLE}
    />
  );
  return (
    <Screen title={t('gpsTime.name')} headerTrailing={chip}>
      <Banner
        tone="neutral"
        icon="information-outline"
        title={t('gpsTime.unsupported.title')}
        message={t('gpsTime.unsupported.message')}
      />
      <ClockFace
        utcMillis={deviceMillis}
        label={t('gpsTime.phoneUtc')}
        icon="cellphone"
        color={colors.accent}
      />
      <View style={styles.times}>
        <TimeCard
          label={t('gpsTime.localTime')}
          timestampMillis={deviceMillis}
          detail={t('gpsTime.phoneZone', { zone: formatUtcOffset(deviceMillis) })}
        />
        <TimeCard
          label={t('gpsTime.satelliteTime')}
          timestampMillis={null}
          detail={t('gpsTime.unsupported.detail')}
        />
      </View>
    </Screen>
  );
}

export function GpsTimeScreen() {
  const { t } = useTranslation();
  const { gnss } = useServices();
  return gnss.isSupported ? (
    <LocationGuard title={t('gpsTime.name')} explanation={t('gpsTime.permission')}>
      <SatelliteClock />
    </LocationGuard>
  ) : (
    <PhoneClock />
  );
}

const styles = StyleSheet.create({ times: { flexDirection: 'row', gap: spacing.md } });

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Icon } from '../../../shared/components/Icon';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, sizes, spacing } from '../../../shared/constants/theme';
import type { IconName } from '../../../shared/types/icon';
import { type Problem, type ProblemName, useReadiness } from '../hooks/useReadiness';

const ICONS: Record<ProblemName, IconName> = {
  locationDenied: 'map-marker-off',
  locationOff: 'crosshairs-off',
  backgroundDenied: 'map-marker-alert-outline',
  trackerFailed: 'map-marker-alert-outline',
  notificationsOff: 'bell-off-outline',
  approximate: 'map-marker-question-outline',
  alarmVolumeOff: 'volume-off',
  fullScreenOff: 'cellphone-lock',
};

function Note({ icon, color, text }: { icon: IconName; color: string; text: string }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="detail" color={colors.textSecondary} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function ProblemRow({ name, resolve }: Problem) {
  const { t } = useTranslation();
  const content = (
    <>
      <Icon name={ICONS[name]} color={colors.warning} />
      <AppText variant="detailStrong" color={colors.warning} style={styles.text}>
        {t(`gpsAlarm.readiness.${name}.title`)}
      </AppText>
    </>
  );
  return resolve ? (
    <Touchable
      accessibilityHint={t(`gpsAlarm.readiness.${name}.message`)}
      onPress={() => resolve()}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color={colors.warning} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type Props = {
  /** Set to false while something else, such as a lost position, keeps alarms from ringing. */
  showsConfirmation?: boolean;
};

/** Says whether an alarm would ring on this phone. The most serious problem is a banner, and the others are rows. */
export function ReadinessNotes({ showsConfirmation = true }: Props) {
  const { t } = useTranslation();
  const readiness = useReadiness();
  if (readiness === null) {
    return null;
  }
  const [firstProblem, ...otherProblems] = readiness.problems;
  return (
    <>
      {firstProblem && (
        <View>
          <Banner
            tone="warning"
            icon={ICONS[firstProblem.name]}
            title={t(`gpsAlarm.readiness.${firstProblem.name}.title`)}
            message={t(`gpsAlarm.readiness.${firstProblem.name}.message`)}
            onPress={firstProblem.resolve}
          />
          {otherProblems.map(problem => (
            <ProblemRow key={problem.name} {...problem} />
          ))}
        </View>
      )}
      {!firstProblem && showsConfirmation && (
        <Note icon="check-circle" color={colors.success} text={t('gpsAlarm.readiness.ready')} />
      )}
      {readiness.hasMuteSwitch && (
        <Note icon="volume-off" color={colors.warning} text={t('gpsAlarm.readiness.muteSwitch')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    // Aligns the icons with those of the banner above.
    paddingHorizontal: spacing.md + 3,
  },
});

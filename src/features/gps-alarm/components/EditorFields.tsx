import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { AppText } from '../../../shared/components/AppText';
import { Icon } from '../../../shared/components/Icon';
import { Stat } from '../../../shared/components/Stat';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, fonts, radii, spacing } from '../../../shared/constants/theme';
import type { AlarmForm } from '../hooks/useAlarmForm';
import { formatRadius } from '../utils/radius';
import { RadiusSlider } from './RadiusSlider';

type Props = { form: AlarmForm; onEditLabel(): void; onOpenPlaces(): void };

export function EditorFields({ form, onEditLabel, onOpenPlaces }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { center, label, labelAttribution, radiusM, setRadiusM } = form;
  return (
    <>
      <View style={styles.labelRow}>
        <Touchable
          aria-label={t('gpsAlarm.editor.editLabel', { label })}
          onPress={onEditLabel}
          style={[styles.field, styles.labelField]}
        >
          <View style={styles.labelText}>
            <AppText variant="small" color={colors.textMuted}>
              {labelAttribution ?? t('gpsAlarm.editor.label')}
            </AppText>
            <AppText variant="heading" numberOfLines={1}>
              {label}
            </AppText>
          </View>
          <Icon name="pencil-outline" color={colors.textSecondary} />
        </Touchable>
        <Touchable onPress={onOpenPlaces} style={[styles.field, styles.placesButton]}>
          <Icon name="star-outline" color={colors.accent} />
          <AppText variant="small" style={styles.placesLabel}>
            {t('gpsAlarm.editor.places')}
          </AppText>
        </Touchable>
      </View>
      <View>
        <View style={styles.radiusRow}>
          <Stat
            label={t('gpsAlarm.editor.radius')}
            size={44}
            {...formatRadius(formatter, radiusM)}
          />
          <AppText
            variant="detail"
            color={center ? colors.textSecondary : colors.accent}
            style={styles.hint}
          >
            {t(center ? 'gpsAlarm.editor.moveHint' : 'gpsAlarm.editor.setHint')}
          </AppText>
        </View>
        <RadiusSlider radiusM={radiusM} onChange={setRadiusM} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  field: {
    minHeight: 60,
    alignItems: 'center',
    borderRadius: radii.inset,
    backgroundColor: colors.surfaceRaised,
  },
  labelField: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  labelText: { flex: 1 },
  placesButton: { minWidth: 72, justifyContent: 'center', gap: 2, paddingHorizontal: spacing.sm },
  placesLabel: { fontFamily: fonts.semiBold },
  radiusRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  hint: { flex: 1, marginBottom: spacing.sm, textAlign: 'right' },
});

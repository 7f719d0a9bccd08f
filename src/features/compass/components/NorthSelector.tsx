import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { i18n } from '../../../i18n';
import { AppText } from '../../../shared/components/AppText';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { colors, spacing } from '../../../shared/constants/theme';
import type { NorthReference } from '../../../shared/types/units';
import { formatBearing } from '../../../shared/utils/formatter';
import type { CompassReading } from '../hooks/useCompass';

type Props = Pick<CompassReading, 'northRef' | 'declinationDeg' | 'magneticDeg'>;

function describeDeclination({ northRef, declinationDeg, magneticDeg }: Props): string {
  if (declinationDeg === null) {
    return i18n.t('compass.north.needsPosition');
  }
  const roundedDeg = Math.round(declinationDeg);
  const values = { magnetic: formatBearing(magneticDeg), declination: Math.abs(roundedDeg) };
  const side = roundedDeg < 0 ? 'west' : 'east';
  return northRef === 'true' && magneticDeg !== null
    ? i18n.t(`compass.north.sum.${side}`, values)
    : i18n.t(`compass.north.declination.${side}`, values);
}

export function NorthSelector(props: Props) {
  const { t } = useTranslation();
  const { settings } = useRuntime().stores;
  return (
    <View style={styles.selector}>
      <SegmentedControl<NorthReference>
        label={t('compass.north.label')}
        options={[
          { value: 'true', label: t('compass.north.true') },
          { value: 'magnetic', label: t('compass.north.magnetic') },
        ]}
        value={props.northRef}
        isDisabled={props.declinationDeg === null}
        onChange={northRef => settings.update({ northRef })}
      />
      <AppText variant="detail" color={colors.textSecondary} isCentered>
        {describeDeclination(props)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ selector: { gap: spacing.sm + 2 } });

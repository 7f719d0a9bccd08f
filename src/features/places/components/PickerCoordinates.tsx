import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card } from '../../../shared/components/Card';
import { Readout } from '../../../shared/components/Readout';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { TextField } from '../../../shared/components/TextField';
import { colors, spacing } from '../../../shared/constants/theme';
import type { LatLon } from '../../../shared/types/geo';
import type { CoordinateFormat } from '../../../shared/types/units';
import { formatCoordinates } from '../../../shared/utils/coordinates/formatCoordinates';

const EXAMPLE_POSITION: LatLon = { lat: 45.97639, lon: 7.65861 };
const EXAMPLE_FORMATS: CoordinateFormat[] = ['decimal', 'dms', 'utm', 'mgrs'];

type Props = {
  text: string;
  /** The position that `text` parses to. */
  position: LatLon | null;
  hasError: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
};

export function PickerCoordinates({ text, position, hasError, onChangeText, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <TextField
        label={t('places.picker.coordinates')}
        isLabelHidden
        icon="crosshairs"
        placeholder={`${EXAMPLE_POSITION.lat}, ${EXAMPLE_POSITION.lon}`}
        hint={t('places.picker.coordinatesHint')}
        error={hasError ? t('places.picker.coordinatesInvalid') : null}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      {position && (
        <Banner
          tone="success"
          icon="check-circle"
          title={formatCoordinates(position, 'decimal')}
          message={t('places.picker.recognized')}
        />
      )}
      <Card>
        <SectionHeader title={t('places.picker.examples')} />
        {EXAMPLE_FORMATS.map(format => (
          <View key={format} accessible style={styles.example}>
            <AppText variant="detail" color={colors.textSecondary}>
              {t(`places.picker.format.${format}`)}
            </AppText>
            <Readout
              value={formatCoordinates(EXAMPLE_POSITION, format)}
              size={18}
              style={styles.exampleValue}
            />
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  exampleValue: { flex: 1, textAlign: 'right' },
});

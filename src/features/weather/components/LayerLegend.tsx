import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../core/runtime/useFormatter';
import { Readout } from '../../../shared/components/Readout';
import { colors, spacing } from '../../../shared/constants/theme';
import type { WeatherLayer } from '../../../shared/services/weatherSource';
import { listLegendLabels } from '../utils/legend';
import { CardHeading } from './CardHeading';
import { GradientBar } from './GradientBar';

const BAR_HEIGHT = 10;

export function LayerLegend({ layer }: { layer: WeatherLayer }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stopColors = layer.legend.map(stop => stop.color);
  return (
    <View style={styles.legend}>
      <CardHeading
        title={t(`weather.map.layers.${layer.id}`)}
        note={
          layer.id === 'precipitation'
            ? t(`weather.map.perHour.${formatter.units}`)
            : formatter.displayUnits.temperature.symbol
        }
      />
      {layer.isContinuous ? (
        <GradientBar stopColors={stopColors} height={BAR_HEIGHT} />
      ) : (
        <View style={styles.row}>
          {stopColors.map(color => (
            <View key={color} style={[styles.band, { backgroundColor: color }]} />
          ))}
        </View>
      )}
      <View style={styles.row}>
        {listLegendLabels(layer, formatter).map(label => (
          <Readout
            key={label}
            value={label}
            size={15}
            color={colors.textSecondary}
            style={styles.label}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', gap: 2 },
  band: { flex: 1, height: BAR_HEIGHT, borderRadius: 3 },
  label: { flex: 1, textAlign: 'center' },
});

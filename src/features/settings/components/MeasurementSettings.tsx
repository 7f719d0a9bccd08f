import { useTranslation } from 'react-i18next';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime, useSetting } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useDeclinationDeg } from '../../../core/sensors/useHeading';
import { Divider } from '../../../shared/components/Card';
import { colors } from '../../../shared/constants/theme';
import type { LatLon } from '../../../shared/types/geo';
import { ChoiceRow } from './ChoiceRow';

const EXAMPLE_POSITION: LatLon = { lat: 45.97639, lon: 7.65861 };

export function MeasurementSettings() {
  const { t } = useTranslation();
  const { settings } = useRuntime().stores;
  const { units, coordinateFormat, displayUnits, formatNumber, formatPosition } = useFormatter();
  const northRef = useSetting('northRef');
  const declinationDeg = useDeclinationDeg();
  const coordinates = useLocation(({ fix }) => formatPosition(fix ?? EXAMPLE_POSITION));
  const { speed, length, temperature, pressure } = displayUnits;

  return (
    <>
      <ChoiceRow
        icon="ruler"
        tint={colors.tintMeasure}
        title={t('settings.units.title')}
        subtitle={[speed, length, temperature, pressure].map(unit => unit.symbol).join(', ')}
        values={['metric', 'imperial']}
        getLabel={value => t(`settings.units.${value}`)}
        value={units}
        onChange={value => settings.update({ units: value })}
      />
      <Divider />
      <ChoiceRow
        icon="compass-outline"
        title={t('settings.north.title')}
        subtitle={
          declinationDeg === null
            ? t('settings.north.noDeclination')
            : t('settings.north.declination', {
                angle: formatNumber(Math.abs(declinationDeg)),
                direction: t(declinationDeg < 0 ? 'common.directions.w' : 'common.directions.e'),
              })
        }
        values={['true', 'magnetic']}
        getLabel={value => t(`settings.north.${value}`)}
        value={northRef}
        onChange={value => settings.update({ northRef: value })}
      />
      <Divider />
      <ChoiceRow
        icon="web"
        tint={colors.tintSky}
        title={t('settings.coordinates.title')}
        subtitle={coordinates}
        values={['decimal', 'dms', 'utm', 'mgrs']}
        getLabel={value => t(`settings.coordinates.${value}`)}
        value={coordinateFormat}
        onChange={value => settings.update({ coordinateFormat: value })}
      />
    </>
  );
}

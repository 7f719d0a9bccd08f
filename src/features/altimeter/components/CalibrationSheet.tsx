import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocation } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { Button } from '../../../shared/components/Button';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import { joinQuantity } from '../../../shared/utils/formatter';
import { getAltimeterStore } from '../store';
import { type Calibration, createCalibration, createElevationSchema } from '../utils/calibration';
import { selectReferenceAltitude } from '../utils/gpsAltitude';

type Props = { pressureHpa: number; isCalibrated: boolean; onClose(): void };

export function CalibrationSheet({ pressureHpa, isCalibrated, onClose }: Props) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const formatter = useFormatter();
  const gpsAltitude = useLocation(selectReferenceAltitude);
  const schema = useMemo(() => createElevationSchema(formatter), [formatter]);

  async function saveCalibration(calibration: Calibration | null): Promise<boolean> {
    const isStored = await getAltimeterStore(runtime).update({ calibration });
    if (isStored) {
      runtime.services.vibration.vibrate('confirm');
      onClose();
    }
    return isStored;
  }

  const gpsLabel = gpsAltitude
    ? t('altimeter.calibration.useGps', {
        altitude: joinQuantity(formatter.formatQuantity('length', gpsAltitude.altitudeM)),
        accuracy: joinQuantity(formatter.formatAccuracy(gpsAltitude.accuracyM)),
      })
    : t('altimeter.calibration.gpsUnavailable');

  return (
    <PromptSheet
      title={t('altimeter.calibration.title')}
      field={{
        label: t(`altimeter.calibration.field.${formatter.units}`),
        hint: t('altimeter.calibration.hint'),
        // The numeric keypad of iOS has no minus sign.
        keyboardType:
          runtime.services.deviceInfo.platform === 'ios' ? 'numbers-and-punctuation' : 'numeric',
        autoFocus: false,
      }}
      schema={schema}
      submitLabel={t('altimeter.calibration.useElevation')}
      onSubmit={altitudeM =>
        saveCalibration(createCalibration('elevation', pressureHpa, altitudeM))
      }
      onClose={onClose}
    >
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={gpsLabel}
        isDisabled={gpsAltitude === null}
        onPress={() =>
          gpsAltitude &&
          saveCalibration(createCalibration('gps', pressureHpa, gpsAltitude.altitudeM))
        }
      />
      {isCalibrated && (
        <Button
          variant="plain"
          label={t('altimeter.calibration.remove')}
          onPress={() => saveCalibration(null)}
        />
      )}
    </PromptSheet>
  );
}

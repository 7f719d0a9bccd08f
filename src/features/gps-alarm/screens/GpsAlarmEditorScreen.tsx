import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationUpdates } from '../../../core/location/useLocation';
import { MapLayerButton } from '../../../core/map/MapLayerButton';
import { MapScreen } from '../../../core/map/MapScreen';
import { useFollowPosition } from '../../../core/map/useFollowPosition';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useDiscardConfirmation } from '../../../core/runtime/useDiscardConfirmation';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { MapSheet } from '../../../shared/components/MapSheet';
import { PromptSheet } from '../../../shared/components/PromptSheet';
import type { MapHandle, MapLayer } from '../../../shared/services/map';
import type { ScreenProps } from '../../../shared/types/navigation';
import { nameSchema } from '../../../shared/utils/schemas';
import { EditorFields } from '../components/EditorFields';
import { EditorMap } from '../components/EditorMap';
import { ReadinessNotes } from '../components/ReadinessNotes';
import { armAlarm, testAlarm } from '../controllers/alarmActions';
import { useAlarmForm } from '../hooks/useAlarmForm';
import { findAlarm } from '../store';

const CITY_ZOOM = 14.5;

export function GpsAlarmEditorScreen({ navigation, route }: ScreenProps<'GpsAlarmEditor'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { alarmId, pickedPosition } = route.params ?? {};
  const [savedAlarm] = useState(() => findAlarm(runtime, alarmId));
  const form = useAlarmForm(savedAlarm, pickedPosition);
  const map = useRef<MapHandle>(null);
  const [layer, setLayer] = useState<MapLayer>('standard');
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isEditingLabel, setIsEditingLabel] = useState(false);
  const [isArming, setIsArming] = useState(false);
  const { stopFollowing, locateButton } = useFollowPosition(map, {
    isInitiallyOn: form.center === null,
    zoom: CITY_ZOOM,
  });
  useLocationUpdates();

  const markSaved = useDiscardConfirmation(form.hasChanges, {
    title: t('gpsAlarm.editor.discardTitle'),
    message: t('gpsAlarm.editor.discardMessage'),
    confirmLabel: t('gpsAlarm.editor.discard'),
  });

  async function submit(): Promise<void> {
    setIsArming(true);
    try {
      if (form.draft !== null && (await armAlarm(runtime, form.draft))) {
        markSaved();
        navigation.popTo('GpsAlarms');
      }
    } finally {
      setIsArming(false);
    }
  }

  function openPlaces(): void {
    navigation.navigate('PositionPicker', {
      returnRoute: 'GpsAlarmEditor',
      initialSource: 'places',
      initialPosition: form.center ?? undefined,
    });
  }

  return (
    <MapScreen
      title={t('gpsAlarm.title')}
      map={
        <EditorMap
          map={map}
          form={form}
          pickedPosition={pickedPosition}
          layer={layer}
          sheetHeight={sheetHeight}
          onCameraTakeover={stopFollowing}
        />
      }
      buttons={
        <>
          <MapLayerButton layer={layer} onChange={setLayer} />
          {locateButton}
        </>
      }
    >
      <MapSheet onHeightChange={setSheetHeight}>
        <EditorFields
          form={form}
          onEditLabel={() => setIsEditingLabel(true)}
          onOpenPlaces={openPlaces}
        />
        <ReadinessNotes />
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('gpsAlarm.test.title')}
            onPress={() => testAlarm(runtime)}
          />
          <Button
            icon="bell-ring-outline"
            label={t(
              savedAlarm?.state === 'armed' ? 'gpsAlarm.editor.save' : 'gpsAlarm.editor.arm',
            )}
            isDisabled={form.draft === null}
            isBusy={isArming}
            onPress={submit}
          />
        </ButtonRow>
      </MapSheet>
      {isEditingLabel && (
        <PromptSheet
          title={t('gpsAlarm.editor.label')}
          field={{ label: t('common.name'), selectTextOnFocus: true }}
          initialText={form.label}
          schema={nameSchema}
          submitLabel={t('common.done')}
          onSubmit={form.setLabel}
          onClose={() => setIsEditingLabel(false)}
        />
      )}
    </MapScreen>
  );
}

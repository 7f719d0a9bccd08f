import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useReverseGeocode } from '../../../core/geocoding/useReverseGeocode';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { useFormatter } from '../../../core/runtime/useFormatter';
import { useDiscardConfirmation } from '../../../core/runtime/useDiscardConfirmation';
import { showConfirmation } from '../../../core/runtime/userActions';
import { AppText } from '../../../shared/components/AppText';
import { Button, TextButton } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { FormTextField } from '../../../shared/components/TextField';
import { colors } from '../../../shared/constants/theme';
import type { ScreenProps } from '../../../shared/types/navigation';
import { createId } from '../../../shared/utils/createId';
import { PositionPreview } from '../components/PositionPreview';
import { placeFormSchema } from '../utils/placeForm';

export function PlaceFormScreen({ navigation, route }: ScreenProps<'PlaceForm'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { formatPosition } = useFormatter();
  const { placeId, pickedPosition } = route.params ?? {};
  const [place] = useState(() =>
    runtime.stores.places.getState().items.find(item => item.id === placeId),
  );
  // One ID per form, so that a double tap on Save cannot create two places.
  const [{ id, createdAt }] = useState(
    () => place ?? { id: createId(), createdAt: new Date().toISOString() },
  );
  // Confirming the picker's pin where it was must not discard the saved altitude and address.
  const isMoved =
    place !== undefined &&
    pickedPosition !== undefined &&
    (pickedPosition.lat !== place.lat || pickedPosition.lon !== place.lon);
  const position =
    place && !isMoved ? { ...place, altitudeM: place.alt } : (pickedPosition ?? null);
  const lookup = useReverseGeocode(position?.address === null ? position : null);
  const address = position?.address ?? lookup.address?.streetAddress ?? null;

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: { name: place?.name ?? pickedPosition?.name ?? '', note: place?.note ?? '' },
  });
  const markSaved = useDiscardConfirmation(formState.isDirty || isMoved, {
    title: t('places.form.discardTitle'),
    message: t('places.form.discardMessage'),
    confirmLabel: t('places.form.discard'),
  });

  function closeSavedForm(): void {
    markSaved();
    // A double tap on Save gets here twice.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const savePlace = handleSubmit(async values => {
    if (position === null) {
      return;
    }
    const { lat, lon, altitudeM: alt } = position;
    if (await runtime.stores.places.put({ id, createdAt, ...values, lat, lon, alt, address })) {
      showConfirmation(runtime, t('places.form.saved', { name: values.name }));
      closeSavedForm();
    }
  });

  function openPicker(): void {
    navigation.navigate('PositionPicker', {
      returnRoute: 'PlaceForm',
      initialPosition: position ? { lat: position.lat, lon: position.lon } : undefined,
    });
  }

  return (
    <Screen
      title={t(place ? 'places.form.editTitle' : 'places.form.newTitle')}
      footer={
        <Button
          icon="check"
          label={t('common.save')}
          isBusy={formState.isSubmitting}
          onPress={savePlace}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('places.form.namePlaceholder')}
        returnKeyType="done"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="note"
        label={t('places.form.note')}
        placeholder={t('places.form.notePlaceholder')}
        multiline
      />
      <Card variant="list">
        {position ? (
          <>
            <PositionPreview position={position} />
            <ListRow
              title={formatPosition(position)}
              subtitle={address ?? lookup.address?.title}
              isMultiline
              action={
                <TextButton
                  label={t('places.form.change')}
                  accessibilityLabel={t('places.form.changePosition')}
                  onPress={openPicker}
                />
              }
            />
          </>
        ) : (
          <ListRow
            icon="map-marker-plus"
            title={t('places.form.choosePosition')}
            subtitle={t('places.form.choosePositionDetail')}
            isMultiline
            hasChevron
            onPress={openPicker}
          />
        )}
      </Card>
      {lookup.address && (
        <AppText variant="small" color={colors.textMuted}>
          {lookup.address.attribution}
        </AppText>
      )}
      {position === null && formState.isSubmitted && (
        <AppText variant="detail" aria-live="polite" color={colors.danger}>
          {t('places.form.positionRequired')}
        </AppText>
      )}
    </Screen>
  );
}

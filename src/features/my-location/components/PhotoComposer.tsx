import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useCurrentAddress } from '../../../core/geocoding/useCurrentAddress';
import { AccuracyChip } from '../../../core/location/AccuracyChip';
import { LocationBanner } from '../../../core/location/LocationBanner';
import { useLocation, useLocationUpdates } from '../../../core/location/useLocation';
import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { Button } from '../../../shared/components/Button';
import { ButtonRow } from '../../../shared/components/ButtonRow';
import { HEADER_CHIP_STYLE } from '../../../shared/components/Chip';
import { Screen } from '../../../shared/components/Screen';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useElementSize } from '../../../shared/hooks/useElementSize';
import type { CameraHandle } from '../../../shared/services/camera';
import { selectLiveFix } from '../../../store/locationStore';
import { shareLocationImage } from '../shareLocation';
import { PhotoStamp, type Stamp } from './PhotoStamp';

const PHOTO_ASPECT_RATIO = 3 / 4;

/** `stamp` is fixed when the photo is taken. `isLoaded` turns true when the image can be captured. */
type Photo = { uri: string; stamp: Stamp; isLoaded: boolean };

export function PhotoComposer({ onCameraUnavailable }: { onCameraUnavailable(): void }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { CameraView, viewCapture } = runtime.services;
  const camera = useRef<CameraHandle>(null);
  const canvas = useRef<View>(null);
  const isFocused = useIsFocused();
  const isForeground = useStore(runtime.stores.device, device => device.isForeground);
  const fix = useLocation(selectLiveFix);
  const { address } = useCurrentAddress();
  const [stageSize, handleStageLayout] = useElementSize();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const stamp = photo?.stamp ?? (fix && { fix, address });
  const width = Math.min(stageSize.width, stageSize.height * PHOTO_ASPECT_RATIO);
  useLocationUpdates();

  function reportPhotoFailure(): void {
    setPhoto(null);
    runtime.stores.toasts.show({ message: t('myLocation.photo.failed'), tone: 'danger' });
  }

  async function takePhoto(): Promise<void> {
    if (stamp && camera.current) {
      setIsBusy(true);
      try {
        setPhoto({ uri: await camera.current.takePhoto(), stamp, isLoaded: false });
      } catch {
        reportPhotoFailure();
      }
      setIsBusy(false);
    }
  }

  async function sharePhoto(photoStamp: Stamp): Promise<void> {
    const streetAddress = photoStamp.address?.streetAddress ?? null;
    setIsBusy(true);
    await shareLocationImage(runtime, { fix: photoStamp.fix, streetAddress, isStale: false }, () =>
      viewCapture.captureView(canvas),
    );
    setIsBusy(false);
  }

  const footer = photo ? (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="camera-retake-outline"
        label={t('myLocation.photo.retake')}
        isDisabled={isBusy}
        onPress={() => setPhoto(null)}
      />
      <Button
        icon="share-variant"
        label={t('myLocation.photo.share')}
        isBusy={isBusy || !photo.isLoaded}
        onPress={() => sharePhoto(photo.stamp)}
      />
    </ButtonRow>
  ) : (
    <Button
      icon="camera"
      label={t('myLocation.photo.take')}
      isDisabled={fix === null}
      isBusy={isBusy}
      onPress={takePhoto}
    />
  );

  return (
    <Screen
      title={t('myLocation.photo.title')}
      headerTrailing={!photo && <AccuracyChip style={HEADER_CHIP_STYLE} />}
      isScrollable={false}
      footer={footer}
    >
      <View style={styles.content}>
        {!photo && <LocationBanner />}
        <View onLayout={handleStageLayout} style={styles.stage}>
          <View style={[styles.frame, { width }]}>
            <View ref={canvas} collapsable={false} style={styles.canvas}>
              {photo ? (
                <Image
                  accessible
                  aria-label={t('myLocation.photo.preview')}
                  source={{ uri: photo.uri }}
                  resizeMode="contain"
                  fadeDuration={0}
                  onLoad={() => !photo.isLoaded && setPhoto({ ...photo, isLoaded: true })}
                  onError={reportPhotoFailure}
                  style={StyleSheet.absoluteFill}
                />
              ) : (
                <CameraView
                  ref={camera}
                  isActive={isFocused && isForeground}
                  onUnavailable={onCameraUnavailable}
                  style={StyleSheet.absoluteFill}
                />
              )}
              {stamp && <PhotoStamp {...stamp} />}
            </View>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The corners are rounded outside `canvas`, so that the shared image is rectangular.
  frame: { overflow: 'hidden', borderRadius: radii.card },
  canvas: { aspectRatio: PHOTO_ASPECT_RATIO, backgroundColor: colors.black },
});

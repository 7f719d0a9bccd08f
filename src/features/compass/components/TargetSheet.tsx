import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../core/runtime/RuntimeContext';
import { ActionSheet, type SheetAction } from '../../../shared/components/ActionSheet';
import { useAppNavigation } from '../../../shared/hooks/useAppNavigation';
import type { NamedPosition } from '../../../shared/types/geo';

type Props = { target: NamedPosition | null; onClose(): void };

/** The ways to set the target, and to clear it. */
export function TargetSheet({ target, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { compassTarget, toasts } = useRuntime().stores;
  const openPicker = (initialSource: 'map' | 'places' | 'coordinates'): void =>
    navigation.navigate('PositionPicker', { returnRoute: 'Compass', initialSource });

  async function clearTarget(): Promise<void> {
    if (await compassTarget.update({ target: null })) {
      toasts.show({
        message: t('compass.target.cleared'),
        action: { label: t('common.undo'), onPress: () => compassTarget.update({ target }) },
      });
    }
  }

  const actions: SheetAction[] = [
    {
      label: t('compass.target.search'),
      icon: 'magnify',
      onPress: () => navigation.navigate('AddressFinder'),
    },
    { label: t('compass.target.places'), icon: 'star', onPress: () => openPicker('places') },
    { label: t('compass.target.map'), icon: 'map-marker', onPress: () => openPicker('map') },
    {
      label: t('compass.target.coordinates'),
      icon: 'crosshairs',
      onPress: () => openPicker('coordinates'),
    },
  ];
  const clearAction: SheetAction = {
    label: t('compass.target.clear'),
    icon: 'flag-variant-off',
    isDestructive: true,
    onPress: clearTarget,
  };
  return (
    <ActionSheet
      title={t('compass.target.choose')}
      actions={target ? [...actions, clearAction] : actions}
      onClose={onClose}
    />
  );
}

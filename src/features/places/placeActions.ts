import type { AppRuntime } from '../../core/runtime/appRuntime';
import { i18n } from '../../i18n';
import type { Place } from '../../store/placesStore';

export async function deletePlaceWithUndo({ stores }: AppRuntime, place: Place): Promise<void> {
  if (await stores.places.remove(place.id)) {
    stores.toasts.show({
      message: i18n.t('places.deleted', { name: place.name }),
      action: { label: i18n.t('common.undo'), onPress: () => stores.places.put(place) },
    });
  }
}

import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { LocationManager } from '../core/location/LocationManager';
import type { AppRuntime, RuntimeState } from '../core/runtime/appRuntime';
import { i18n } from '../i18n';
import type { AppServices } from '../shared/services/appServices';
import { Persistence } from '../shared/storage/persistence';
import { createStores } from '../store/createStores';
import { createToastStore } from '../store/toastStore';
import { FEATURES } from './features';
import { forwardSystemEvents } from './forwardSystemEvents';
import { runIndependently } from './runIndependently';

/** Resolves to false when storage cannot be read. Running on defaults would stop the user's saved tasks. */
async function startRuntime(runtime: AppRuntime): Promise<boolean> {
  const { settings, places, compassTarget, speedSettings, weather } = runtime.stores;
  const loadResults = await Promise.all(
    [settings, places, compassTarget, speedSettings, weather].map(store => store.load()),
  );
  if (loadResults.includes(false)) {
    return false;
  }
  await runIndependently([() => runtime.location.refreshAccess()]);
  await runIndependently(FEATURES.map(feature => () => feature.start?.(runtime)));
  // A task whose store could not be read has not registered, and still needs its fixes.
  runtime.location.start({ keepsBacklog: runtime.persistence.hasReadFailed });
  return true;
}

async function deleteAllData(runtime: AppRuntime): Promise<void> {
  const { services, location, persistence, queryClient, stores } = runtime;
  const areTasksStopped = await runIndependently(
    FEATURES.map(feature => () => feature.deleteData?.(runtime)),
  );
  const isPhoneCleared = await runIndependently([
    () => location.deleteData(),
    () => services.backgroundFetch.stop(),
    () => services.notifications.cancelAllNotifications(),
    () => services.files.deleteAllFiles(),
  ]);
  await persistence.eraseAll();
  queryClient.clear();
  if (!areTasksStopped || !isPhoneCleared) {
    stores.toasts.show({ message: i18n.t('common.storage.deleteIncomplete'), tone: 'danger' });
  }
}

/** Builds the stores and controllers, and starts them. A process has one runtime. */
export function createAppRuntime(services: AppServices): AppRuntime {
  const toasts = createToastStore();
  const persistence = new Persistence(services.storage, problem =>
    toasts.show({ message: i18n.t(`common.storage.${problem}`), tone: 'danger' }),
  );
  const stores = createStores(persistence, services.deviceInfo, toasts);
  const state = createStore<RuntimeState>(() => ({ status: 'starting', pendingRoute: null }));

  async function start(): Promise<void> {
    state.setState({ status: 'starting' });
    state.setState({ status: (await startRuntime(runtime)) ? 'ready' : 'storageFailed' });
  }

  const runtime: AppRuntime = {
    services,
    persistence,
    stores,
    state,
    location: new LocationManager(services, stores, () => runtime.retryStart()),
    queryClient: new QueryClient({
      defaultOptions: { queries: { retry: false, networkMode: 'always' } },
    }),
    tools: FEATURES.flatMap(feature => feature.tools).sort(
      (first, second) => first.defaultOrder - second.defaultOrder,
    ),
    ready: new Promise(resolve => state.subscribe(({ status }) => status === 'ready' && resolve())),
    retryStart: () => {
      if (state.getState().status === 'storageFailed') {
        toasts.hide();
        start();
      }
    },
    openRoute: pendingRoute => state.setState({ pendingRoute }),
    deleteAllData: () => deleteAllData(runtime),
  };

  services.connectivity.subscribe(isOnline => stores.device.setState({ isOnline }));
  services.appLifecycle.subscribe(isForeground => {
    stores.device.setState({ isForeground });
    runtime.retryStart();
  });
  forwardSystemEvents(runtime);
  start();
  return runtime;
}

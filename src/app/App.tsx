import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { AppRuntime } from '../core/runtime/appRuntime';
import { RuntimeContext } from '../core/runtime/RuntimeContext';
import { i18n } from '../i18n';
import { Button } from '../shared/components/Button';
import { FullState } from '../shared/components/FullState';
import { Screen } from '../shared/components/Screen';
import { colors } from '../shared/constants/theme';
import { AppNavigator } from './AppNavigator';
import { ErrorBoundary } from './ErrorBoundary';
import { ToastHost } from './ToastHost';

type Props = { runtime: AppRuntime; initialNavigationState?: InitialState };

function StorageFailedScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}>
      <FullState
        icon="database-alert-outline"
        color={colors.warning}
        title={t('common.storage.startFailedTitle')}
        message={t('common.storage.startFailedMessage')}
      />
    </Screen>
  );
}

/** The entry point provides the safe-area insets around it. */
export function App({ runtime, initialNavigationState }: Props) {
  const status = useStore(runtime.state, state => state.status);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <I18nextProvider i18n={i18n}>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            {status === 'storageFailed' && <StorageFailedScreen onRetry={runtime.retryStart} />}
            {status === 'ready' && (
              <ErrorBoundary>
                <AppNavigator initialState={initialNavigationState} />
                <ToastHost />
              </ErrorBoundary>
            )}
          </QueryClientProvider>
        </RuntimeContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });

import {
  CommonActions,
  DarkTheme,
  type InitialState,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRuntime, useSetting } from '../core/runtime/RuntimeContext';
import { colors } from '../shared/constants/theme';
import { FEATURES } from './features';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere on a screen goes back, which competes with maps, sliders and charts.
  fullScreenGestureEnabled: false,
};

/** The first screens have no sheets, so that start-up does not evaluate the bottom sheet library. */
const ROUTES_WITHOUT_SHEETS = ['Home', 'Onboarding'];

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}): ReactElement {
  return ROUTES_WITHOUT_SHEETS.includes(route.name) ? (
    children
  ) : (
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  );
}

function renderScreens(isOnboarded: boolean) {
  return FEATURES.flatMap(feature => Object.entries(feature.routes))
    .filter(([name]) => (name === 'Onboarding') !== isOnboarded)
    .map(([name, { getComponent, options }]) => (
      // FeatureRoutes has already checked each screen's props against its route.
      <Stack.Screen
        key={name}
        name={name}
        getComponent={getComponent as () => ComponentType}
        options={options}
      />
    ));
}

export function AppNavigator({ initialState }: { initialState?: InitialState }) {
  const { state } = useRuntime();
  const navigation = useNavigationContainerRef();
  const isOnboarded = useSetting('isOnboarded');
  const pendingRoute = useStore(state, runtimeState => runtimeState.pendingRoute);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (pendingRoute && isReady && isOnboarded) {
      state.setState({ pendingRoute: null });
      navigation.dispatch(
        CommonActions.navigate(pendingRoute.name, pendingRoute.params, { pop: true }),
      );
    }
  }, [isOnboarded, isReady, navigation, pendingRoute, state]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={initialState}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        key={isOnboarded ? 'tools' : 'onboarding'}
        initialRouteName={isOnboarded ? 'Home' : 'Onboarding'}
        screenLayout={renderScreenLayout}
        screenOptions={SCREEN_OPTIONS}
      >
        {renderScreens(isOnboarded)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import {
  DarkTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import {useEffect, type ReactElement} from 'react';
import {useTvInput, useTvRuntime, useTvState} from '../hooks/tv/TvContext';
import {AdminPinScreen} from '../screens/tv/admin/AdminPinScreen';
import {AdminScreen} from '../screens/tv/admin/AdminScreen';
import {HomeScreen} from '../screens/tv/HomeScreen';
import {DemoScreen} from '../screens/tv/setup/DemoScreen';
import {SetupScreen} from '../screens/tv/setup/SetupScreen';
import type {TvScreen, TvViewState} from '../stores/TvViewState';
import type {TvStackParamList} from './tvRoutes';

const Stack = createStackNavigator<TvStackParamList>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: 'transparent'},
};
const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  animation: 'none',
  cardStyle: {flex: 1},
};
/** Behind these screens is the system's launcher. In guest mode, Afterstay is the launcher. */
const EXITABLE_SCREENS: TvScreen[] = ['unlinkedHome', 'guestModeOff'];

export function TvNavigator(): ReactElement {
  const {store} = useTvRuntime();
  const {remoteControl} = useTvInput();
  const navigationRef = useNavigationContainerRef<TvStackParamList>();
  const isUnlinked = useTvState(state => state.screen === 'unlinkedHome');
  const adminKey = useTvState(getAdminKey);

  useEffect(
    () =>
      remoteControl.addBackHandler(() => {
        if (navigationRef.canGoBack()) {
          navigationRef.goBack();
          return true;
        }
        return !EXITABLE_SCREENS.includes(store.getState().screen);
      }),
    [navigationRef, remoteControl, store],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator
        // Detaching puts each route in a fragment, whose transactions can move the remote's focus.
        detachInactiveScreens={false}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {isUnlinked && (
          <Stack.Group>
            <Stack.Screen name="Demo" component={DemoScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
          </Stack.Group>
        )}
        <Stack.Group navigationKey={adminKey}>
          <Stack.Screen name="AdminPin" component={AdminPinScreen} />
          <Stack.Screen name="Admin" component={AdminScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** A new key closes Admin: the TV was linked or unlinked, or a checkout began. */
function getAdminKey({admin, property, screen}: TvViewState): string {
  return JSON.stringify([
    admin.hasPin,
    property?.name,
    property?.roomLabel,
    screen === 'checkoutProgress',
  ]);
}

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <UnmountOnBlur>{children}</UnmountOnBlur>;
}

/** A covered route cannot hold the remote's focus, and requests its preferred focus again on return. */
function UnmountOnBlur({
  children,
}: {
  children: ReactElement;
}): ReactElement | null {
  return useIsFocused() ? children : null;
}

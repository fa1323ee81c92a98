import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState, type ReactElement} from 'react';
import {createNavigationTheme} from '../components/phone/PhoneThemeProvider';
import {useIncomingLinks} from '../hooks/phone/useIncomingLinks';
import {useLiveUpdates} from '../hooks/phone/useLiveUpdates';
import {useNotificationPermission} from '../hooks/phone/useNotificationPermission';
import {AddConnectionScreen} from '../screens/phone/AddConnectionScreen';
import {ConnectionDetailScreen} from '../screens/phone/ConnectionDetailScreen';
import {DeviceDetailScreen} from '../screens/phone/DeviceDetailScreen';
import {GuestScreenSettingsScreen} from '../screens/phone/GuestScreenSettingsScreen';
import {LinkTvScreen} from '../screens/phone/LinkTvScreen';
import {ManualStayScreen} from '../screens/phone/ManualStayScreen';
import {PropertySettingsScreen} from '../screens/phone/PropertySettingsScreen';
import {RunDetailScreen} from '../screens/phone/RunDetailScreen';
import {ScanCodeScreen} from '../screens/phone/ScanCodeScreen';
import {useTheme} from '../themes/ThemeContext';
import {STACK_SCREEN_OPTIONS, type PhoneStackParamList} from './PhoneRoutes';
import {PhoneTabs} from './PhoneTabs';

const Stack = createStackNavigator<PhoneStackParamList>();

/** Every screen of a signed-in host. */
export function PhoneNavigator({
  sessionToken,
}: {
  sessionToken: string;
}): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<PhoneStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useLiveUpdates(sessionToken);
  useIncomingLinks(isReady ? navigationRef : null);
  useNotificationPermission();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={PhoneTabs} />
        <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
        <Stack.Screen
          name="RunDetail"
          component={RunDetailScreen}
          getId={({params}) => params.runId}
        />
        <Stack.Screen name="AddConnection" component={AddConnectionScreen} />
        <Stack.Screen
          name="ConnectionDetail"
          component={ConnectionDetailScreen}
          getId={({params}) => params.connectionId}
        />
        <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
        <Stack.Screen
          name="LinkTv"
          component={LinkTvScreen}
          getId={({params}) => params.code}
        />
        <Stack.Screen
          name="PropertySettings"
          component={PropertySettingsScreen}
        />
        <Stack.Screen
          name="GuestScreenSettings"
          component={GuestScreenSettingsScreen}
        />
        <Stack.Screen name="ManualStay" component={ManualStayScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

import type {
  NavigationProp,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  StackNavigationOptions,
  StackScreenProps,
} from '@react-navigation/stack';

export type PropertiesStackParamList = {
  Properties: undefined;
  PropertyDetail: {propertyId: string};
};

export type PhoneTabParamList = {
  PropertiesTab: NavigatorScreenParams<PropertiesStackParamList> | undefined;
  Activity: undefined;
  Connections: undefined;
  Account: undefined;
};

export type PhoneStackParamList = {
  Tabs: NavigatorScreenParams<PhoneTabParamList> | undefined;
  DeviceDetail: {propertyId: string; deviceId: string};
  RunDetail: {runId: string};
  AddConnection: undefined;
  ConnectionDetail: {connectionId: string};
  /** `propertyId` preselects the property in the form that follows. */
  ScanCode: {propertyId?: string} | undefined;
  LinkTv: {code: string; propertyId?: string};
  PropertySettings: {propertyId: string};
  GuestScreenSettings: {propertyId: string};
  /** Adds a stay, or edits the manual stay `reservationId`. */
  ManualStay: {propertyId: string; reservationId?: string};
};

export type PhoneScreenProps<RouteName extends keyof PhoneStackParamList> =
  StackScreenProps<PhoneStackParamList, RouteName>;

export type PhoneNavigation = NavigationProp<PhoneStackParamList>;

export const STACK_SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: {flex: 1},
};

/** Closes the screens above the tabs and shows a property, with the list behind it. */
export function openProperty(
  navigation: Pick<PhoneNavigation, 'navigate'>,
  propertyId: string,
): void {
  navigation.navigate(
    'Tabs',
    {
      screen: 'PropertiesTab',
      params: {
        screen: 'PropertyDetail',
        params: {propertyId},
        initial: false,
      },
    },
    {pop: true},
  );
}

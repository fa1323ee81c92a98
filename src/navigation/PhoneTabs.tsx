import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {AccountScreen} from '../screens/phone/AccountScreen';
import {ActivityScreen} from '../screens/phone/ActivityScreen';
import {ConnectionsScreen} from '../screens/phone/ConnectionsScreen';
import {PropertiesScreen} from '../screens/phone/PropertiesScreen';
import {PropertyDetailScreen} from '../screens/phone/PropertyDetailScreen';
import {useTheme} from '../themes/ThemeContext';
import {
  STACK_SCREEN_OPTIONS,
  type PhoneTabParamList,
  type PropertiesStackParamList,
} from './PhoneRoutes';

const TAB_BAR_HEIGHT_DP = 60;

const Tab = createBottomTabNavigator<PhoneTabParamList>();
const PropertiesStack = createStackNavigator<PropertiesStackParamList>();

export function PhoneTabs(): ReactElement {
  const {t} = useTranslation('host');
  const {colors, fonts, fontSizes, spacing} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.text.placeholder,
        tabBarLabelPosition: 'below-icon',
        // Four labels share the width, which leaves no room for larger text.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semiBold,
          fontSize: fontSizes.caption - 1,
          fontWeight: 'normal',
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT_DP + insets.bottom,
          paddingTop: spacing.xs,
        },
      }}>
      <Tab.Screen
        name="PropertiesTab"
        component={PropertiesTab}
        options={getTabOptions(t('tabs.properties'), 'home-city')}
      />
      <Tab.Screen
        name="Activity"
        component={ActivityScreen}
        options={getTabOptions(t('tabs.activity'), 'history')}
      />
      <Tab.Screen
        name="Connections"
        component={ConnectionsScreen}
        options={getTabOptions(t('tabs.connections'), 'swap-horizontal')}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={getTabOptions(t('tabs.account'), 'account-circle')}
      />
    </Tab.Navigator>
  );
}

function PropertiesTab(): ReactElement {
  return (
    <PropertiesStack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <PropertiesStack.Screen name="Properties" component={PropertiesScreen} />
      <PropertiesStack.Screen
        name="PropertyDetail"
        component={PropertyDetailScreen}
      />
    </PropertiesStack.Navigator>
  );
}

function getTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Icon name={icon} size={24} color={color} />,
  };
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { colors } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { SyncProvider } from '../context/SyncContext';
import { linkingFor } from './linking';
import { navigationRef } from './navigationRef';
import { SCREENS, STACKS, TABS } from './routes';
import { TabBar } from './TabBar';

// In a browser this takes the tabs that are not on show out of the page and the keyboard's reach.
if (Platform.OS === 'web') enableScreens();
SplashScreen.preventAutoHideAsync();

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};
const OPTIONS = { headerShown: false };
const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · Bilty` : 'Bilty') };

// Never one inside another: React would run the inner one's readers whenever the outer one changed.
const withSync = ({ children }) => <SyncProvider>{children}</SyncProvider>;

/** Going to a tab returns to the tabs; by default it would push a second set of them. */
const returningToTabs = (router) => ({
  getStateForAction(state, action, options) {
    const toTabs = action.type === 'NAVIGATE' && action.payload.name === 'Tabs';
    return router.getStateForAction(
      state,
      toTabs ? { ...action, payload: { ...action.payload, pop: true } } : action,
      options,
    );
  },
});

function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={OPTIONS}
      screenLayout={withSync}
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map((name) => (
        <Tab.Screen key={name} name={name} component={SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}

function Routes({ status }) {
  const linking = useMemo(() => linkingFor(status), [status]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={SplashScreen.hide}
    >
      <StatusBar style="light" />
      <Stack.Navigator screenOptions={OPTIONS} UNSTABLE_router={returningToTabs}>
        {STACKS[status].map((name) =>
          name === 'Tabs' ? (
            <Stack.Screen key={name} name={name} component={Tabs} />
          ) : (
            <Stack.Screen key={name} name={name} component={SCREENS[name]} layout={withSync} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function Navigation() {
  const { status } = useSession();
  return status === 'loading' ? null : <Routes key={status} status={status} />;
}

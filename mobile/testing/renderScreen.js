import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { DialogHost, ToastHost } from '../src/components';

const Stack = createNativeStackNavigator();

/** Shows one screen above a blank one, so that it can go back, with dialogs and toasts working. */
export function renderScreen(Component, params) {
  return render(
    <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        <Stack.Screen name="Subject" component={Component} />
      </Stack.Navigator>
      <DialogHost />
      <ToastHost />
    </NavigationContainer>,
  );
}

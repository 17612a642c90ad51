import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ContactHost, DialogHost, ToastHost } from './src/components';
import { RemindersHost } from './src/components/RemindersHost';
import { SessionProvider } from './src/context/SessionContext';
import { SyncProvider } from './src/context/SyncContext';
import { Navigation } from './src/navigation/Navigation';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SessionProvider>
            <Navigation />
            <RemindersHost />
            <SyncProvider>
              <ContactHost />
              <DialogHost />
              <ToastHost />
            </SyncProvider>
          </SessionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from './src/components/ConfirmDialog';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { Toasts } from './src/components/Toasts';
import { ServerDataProvider } from './src/hooks/useServerData';
import { RootNavigator } from './src/navigation/RootNavigator';

export default function App() {
  return (
    <SafeAreaProvider>
      <ServerDataProvider>
        <StatusBar style="light" />
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
        <ConfirmDialog />
        <Toasts />
      </ServerDataProvider>
    </SafeAreaProvider>
  );
}

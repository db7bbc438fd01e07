// The root component. An entry point hands it the device services and API URL.

import { QueryClientProvider } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import BackgroundTasks from './components/BackgroundTasks';
import CrashBoundary from './components/CrashBoundary';
import Toast from './components/Toast';
import type { DeviceServices } from './context/deviceServices';
import { ThemeProvider } from './context/ThemeContext';
import { useAppStartup } from './hooks/useAppStartup';
import AppNavigator from './navigation/AppNavigator';
import { queryClient } from './services/queryClient';

interface AppProps {
  device: DeviceServices;
  apiUrl: string;
}

export default function App({ device, apiUrl }: AppProps) {
  const isReady = useAppStartup(device, apiUrl);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <CrashBoundary>
              <AppNavigator />
              <BackgroundTasks />
              <Toast />
            </CrashBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';
import { createQueuedTelemetry, type QueuedTelemetry } from './createQueuedTelemetry';
import type { Connectivity } from './TelemetryUploader';

const deviceConnectivity: Connectivity = {
  isOnline: async () => (await getNetworkStateAsync()).isInternetReachable === true,
  addOnlineListener(listener) {
    addNetworkStateListener(({ isInternetReachable }) => {
      if (isInternetReachable) listener();
    });
  },
};

export function createDeviceTelemetry(): QueuedTelemetry {
  return createQueuedTelemetry({
    endpointUrl: process.env.EXPO_PUBLIC_TELEMETRY_URL as string | undefined,
    storage: AsyncStorage,
    client: { appVersion: Constants.expoConfig?.version, platform: Platform.OS },
    connectivity: deviceConnectivity,
  });
}

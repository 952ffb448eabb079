import { useNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../hooks/useServices';
import { SCREEN_NAMES } from '../services/Telemetry';

/** Returns the navigation container's props that report each screen's name, never its params. */
export function useScreenTracking() {
  const { telemetry } = useServices();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const trackedRouteNameRef = useRef<string>(undefined);

  function trackScreen() {
    const routeName = navigationRef.getCurrentRoute()?.name;
    if (routeName === trackedRouteNameRef.current) return;
    trackedRouteNameRef.current = routeName;

    const screen = SCREEN_NAMES.find((screenName) => screenName === routeName);
    if (screen) telemetry.track('screen_viewed', { screen });
  }

  return { ref: navigationRef, onReady: trackScreen, onStateChange: trackScreen };
}

import { Platform } from 'react-native';
import { useSettingsStore } from '../stores/settingsStore';
import { buildNavigationUrl, type NavigationRequest } from './navigationUrl';
import { openLink } from './openLink';

/** Opens driving directions in the navigation app that the user has chosen. */
export function openNavigation(request: NavigationRequest): void {
  const { navApp } = useSettingsStore.getState();
  openLink(buildNavigationUrl(navApp, request, Platform));
}

// The device services that React Native itself provides.

import type { Language } from '@voiela/shared';
import { Alert, Appearance, Linking } from 'react-native';
import type { ConfirmOptions, DeviceServices } from '../context/deviceServices';

function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(
      options.title,
      options.message,
      [
        {
          text: options.cancelLabel,
          style: 'cancel',
          onPress: () => resolve(false),
        },
        {
          text: options.confirmLabel,
          style: options.isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      // Android's back button, or a tap outside the dialog.
      { cancelable: true, onDismiss: () => resolve(false) }
    );
  });
}

function getSystemLanguage(): Language {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.startsWith('fr') ? 'fr' : 'en';
}

export const systemServices = {
  requestConfirmation,
  getSystemLanguage,
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme ?? 'unspecified'),
} satisfies Partial<DeviceServices>;

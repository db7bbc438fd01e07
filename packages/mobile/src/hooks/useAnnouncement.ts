import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` each time `changeKey` changes, unless
 * its screen is covered. iOS has no live regions.
 */
export function useAnnouncement(
  message: string | undefined,
  changeKey = message
): void {
  const navigation = use(NavigationContext);
  const announceMessage = useEffectEvent(() => {
    if (message && navigation?.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => announceMessage(), [changeKey]);
}

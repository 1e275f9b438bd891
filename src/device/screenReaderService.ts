import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderService } from '../shared/services/feedback';

export const screenReaderService: ScreenReaderService = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  // On Android, React Native drops the options and makes a plain announcement.
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveFocus: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};

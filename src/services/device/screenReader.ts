import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderService } from '../types';

export const screenReader: ScreenReaderService = {
  announceText: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),
};

import {
  AndroidHaptics,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export interface Haptics {
  playSelection: () => void;
  playImpact: () => void;
}

export const deviceHaptics = Platform.select<Haptics>({
  // On Android the cross-platform functions run the vibrator instead of the system's haptics.
  android: {
    playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
    playImpact: () => void performAndroidHapticsAsync(AndroidHaptics.Long_Press),
  },
  default: {
    playSelection: () => void selectionAsync(),
    playImpact: () => void impactAsync(),
  },
});

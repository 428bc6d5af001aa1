import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playSelection: () => void;
  playImpact: () => void;
}

export const deviceHaptics: Haptics = {
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playImpact: () => void ExpoHaptics.impactAsync(),
};

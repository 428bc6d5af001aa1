import * as Linking from 'expo-linking';

/** Both methods reject when the system cannot open the target. */
export interface Links {
  openUrl: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<unknown>;
}

export const deviceLinks: Links = {
  openUrl: Linking.openURL,
  openSystemSettings: Linking.openSettings,
};

import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { WebLink } from '@/domain/links';
import type { SkyObject } from '@/domain/skyObject';
import { useLinks } from '@/features/app-shell/useLinks';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';
import { spacing } from '@/theme/tokens';

interface ObjectActionsProps {
  /** Omitted for an object that is not in the sky. */
  object?: SkyObject;
  link: WebLink;
}

export function ObjectActions({ object, link }: ObjectActionsProps) {
  const navigation = useNavigation();
  const observer = useAppSelector(selectObserver);
  const { openUrl } = useLinks();
  // Returns to an open Sky View, or else replaces this screen, so the stack does not grow.
  const openSkyView = () => navigation.dispatch(StackActions.popTo('SkyView', { object }));

  return (
    <View style={styles.buttons}>
      {object && observer && (
        <Button
          label="Find in Sky View"
          icon="telescope"
          onPress={openSkyView}
          style={styles.button}
        />
      )}
      <Button
        role="link"
        variant="secondary"
        icon="open-outline"
        label={link.siteName}
        aria-label={`More at ${link.siteName}`}
        onPress={() => openUrl(link.url)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

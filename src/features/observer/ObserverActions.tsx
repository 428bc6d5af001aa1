import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { useAppDispatch } from '@/state/hooks';
import { updateSettings } from '@/state/settings';
import { spacing } from '@/theme/tokens';

import { LocationFailureBanner } from './LocationFailureBanner';
import { useLocationRequest } from './useLocationRequest';

/** The two ways to get an observer, for any screen that has none. */
export function ObserverActions() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isLocating, failure, requestLocation } = useLocationRequest(() =>
    dispatch(updateSettings({ selectedStationId: null })),
  );
  return (
    <>
      {failure && <LocationFailureBanner failure={failure} />}
      <View style={styles.buttons}>
        <Button
          label="Use my location"
          icon="navigate"
          isBusy={isLocating}
          onPress={requestLocation}
          style={styles.button}
        />
        <Button
          label="Add a place"
          variant="secondary"
          onPress={() => navigation.navigate('StationEditor')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});

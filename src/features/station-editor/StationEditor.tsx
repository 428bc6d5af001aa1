import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MessageState } from '@/components/MessageState';
import { TopBar } from '@/components/TopBar';
import { MAX_STATION_COUNT } from '@/domain/stations/station';
import type { StackParamList } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/state/hooks';
import { deleteStation, saveStation } from '@/state/stations';
import { radii, spacing } from '@/theme/tokens';

import { DiscardSheet } from './DiscardSheet';
import { StationFields, type StationFieldsHandle } from './StationFields';
import { useDiscardGuard } from './useDiscardGuard';
import { useStationForm } from './useStationForm';

/** Save is in the top bar, where no keyboard can cover it. */
export function StationEditor({ params }: { params: StackParamList['StationEditor'] }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const form = useStationForm(params);
  const guard = useDiscardGuard(form.isDirty);
  const fieldsRef = useRef<StationFieldsHandle>(null);

  const openStationsTab = () => navigation.navigate('Tabs', { screen: 'Stations' }, { pop: true });

  const submitForm = () => {
    haptics.playImpact();
    if (form.input) {
      dispatch(saveStation(form.input));
      guard.disableGuard();
      navigation.goBack();
    } else if (form.firstInvalidField) {
      form.showAllErrors();
      fieldsRef.current?.focusField(form.firstInvalidField);
      AccessibilityInfo.announceForAccessibility(
        Object.values(form.errors).filter(Boolean).join('. '),
      );
    }
  };

  const deleteAndClose = () => {
    haptics.playImpact();
    dispatch(deleteStation(form.draft.id));
    guard.disableGuard();
    // That tab shows the undo bar.
    openStationsTab();
  };

  return (
    // Android draws edge to edge, so it does not resize the window for the keyboard either.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <TopBar
        action={
          form.hasCapacity && <Button label="Save" style={styles.save} onPress={submitForm} />
        }
      >
        <IconButton icon="close" label="Cancel" onPress={() => navigation.goBack()} />
        <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
          {form.isNew ? 'New station' : 'Edit station'}
        </AppText>
      </TopBar>
      {form.hasCapacity ? (
        <StationFields ref={fieldsRef} form={form}>
          {!form.isNew && (
            <Button
              label="Delete station"
              icon="trash-outline"
              variant="destructive"
              onPress={deleteAndClose}
            />
          )}
        </StationFields>
      ) : (
        <MessageState
          picture="albums-outline"
          title="Your list is full"
          message={`Ovalis holds up to ${MAX_STATION_COUNT} stations. Delete one to add another.`}
        >
          <Button label="Show my stations" onPress={openStationsTab} />
        </MessageState>
      )}
      {guard.isConfirming && (
        <DiscardSheet onDiscard={guard.confirmDiscard} onCancel={guard.cancelDiscard} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  title: { marginLeft: spacing.xs },
  save: { minWidth: 80, paddingVertical: 0, borderRadius: radii.full },
});

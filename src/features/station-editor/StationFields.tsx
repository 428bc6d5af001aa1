import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  type TextInput,
  View,
} from 'react-native';

import { Button } from '@/components/Button';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useScrollContentStyle } from '@/components/useScrollContentStyle';
import { createSite, type DraftField, getDraftPosition } from '@/domain/stations/stationDraft';
import { LocationFailureBanner } from '@/features/observer/LocationFailureBanner';
import { spacing } from '@/theme/tokens';

import { AlertToggle } from './AlertToggle';
import { PlaceSearchField } from './PlaceSearchField';
import { SiteMap } from './SiteMap';
import type { StationForm } from './useStationForm';

const COORDINATE_INPUT_PROPS = {
  // The numeric keypads lack hemisphere letters, and on iOS also the minus.
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'characters',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export interface StationFieldsHandle {
  focusField: (field: DraftField) => void;
}

interface StationFieldsProps {
  form: StationForm;
  /** Actions below the last field. */
  children: ReactNode;
  ref: Ref<StationFieldsHandle>;
}

/** The scrolling part of the editor. It keeps the focused field and its error in view. */
export function StationFields({ form, children, ref }: StationFieldsProps) {
  const { draft, fieldProps, location } = form;
  const contentStyle = useScrollContentStyle();
  const scrollRef = useRef<ScrollView>(null);
  const latRef = useRef<TextInput>(null);
  const lonRef = useRef<TextInput>(null);
  const nameRef = useRef<TextInput>(null);
  const rowOffsetsRef = useRef({ coordinates: 0, name: 0 });

  const scrollToField = (field: DraftField) => {
    const offsetY = rowOffsetsRef.current[field === 'name' ? 'name' : 'coordinates'];
    scrollRef.current?.scrollTo({ y: offsetY - spacing.sm });
  };

  // The keyboard resizes the scroll view, and an error its content, only after the focus has moved.
  const scrollToFocusedField = () => {
    if (nameRef.current?.isFocused()) scrollToField('name');
    else if (latRef.current?.isFocused() || lonRef.current?.isFocused()) scrollToField('lat');
  };

  const recordRowOffset = (row: 'coordinates' | 'name', { nativeEvent }: LayoutChangeEvent) => {
    rowOffsetsRef.current[row] = nativeEvent.layout.y;
    scrollToFocusedField();
  };

  useImperativeHandle(ref, () => ({
    focusField(field) {
      const inputRefs = { lat: latRef, lon: lonRef, name: nameRef };
      inputRefs[field].current?.focus();
      scrollToField(field);
    },
  }));

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.content, contentStyle]}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      onContentSizeChange={scrollToFocusedField}
    >
      <PlaceSearchField autoFocus={draft.lat === ''} onSelect={form.selectSite} />
      <Button
        label="Use my location"
        icon="navigate"
        variant="secondary"
        isBusy={location.isLocating}
        onPress={location.requestLocation}
      />
      {location.failure && <LocationFailureBanner failure={location.failure} />}
      <SiteMap
        position={getDraftPosition(draft)}
        onPick={(position) => form.selectSite(createSite(position))}
      />
      <View style={styles.coordinates} onLayout={(event) => recordRowOffset('coordinates', event)}>
        <TextField
          ref={latRef}
          label="Latitude"
          placeholder="e.g. 69.65 N"
          style={styles.coordinate}
          onSubmitEditing={() => lonRef.current?.focus()}
          {...COORDINATE_INPUT_PROPS}
          {...fieldProps.lat}
        />
        <TextField
          ref={lonRef}
          label="Longitude"
          placeholder="e.g. 18.96 E"
          style={styles.coordinate}
          onSubmitEditing={() => nameRef.current?.focus()}
          {...COORDINATE_INPUT_PROPS}
          {...fieldProps.lon}
        />
      </View>
      <View onLayout={(event) => recordRowOffset('name', event)}>
        <TextField
          ref={nameRef}
          label="Name"
          placeholder="e.g. The cabin"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          {...fieldProps.name}
        />
      </View>
      <AlertToggle value={draft.notify} onValueChange={form.setNotify} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  coordinates: { flexDirection: 'row', gap: spacing.md },
  coordinate: { flex: 1 },
});

import { useState } from 'react';

import type { Axis } from '@/domain/geo/position';
import { hasCapacityFor, type StationSite } from '@/domain/stations/station';
import {
  applySite,
  createDraftFromStation,
  createEmptyDraft,
  createSite,
  DRAFT_FIELDS,
  type DraftField,
  getCoordinateText,
  hasDraftChanged,
  setCoordinateText,
  splitPair,
  validateDraft,
} from '@/domain/stations/stationDraft';
import { useLocationRequest } from '@/features/observer/useLocationRequest';
import type { StackParamList } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { selectDeviceTimeZone } from '@/state/clock';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';
import { selectStations } from '@/state/stations';

export type StationForm = ReturnType<typeof useStationForm>;

/** The editor's draft, its errors and every way to change it. */
export function useStationForm({ stationId, position }: StackParamList['StationEditor'] = {}) {
  const { createUuid, haptics } = useServices();
  const stations = useAppSelector(selectStations);
  const { alertsEnabled } = useAppSelector(selectSettings);
  const deviceTimeZone = useAppSelector(selectDeviceTimeZone);

  const [initialDraft] = useState(() => {
    const station = stations.find(({ id }) => id === stationId);
    if (station) return createDraftFromStation(station);
    const emptyDraft = createEmptyDraft(createUuid(), alertsEnabled);
    return position ? applySite(emptyDraft, createSite(position)) : emptyDraft;
  });
  const [draft, setDraft] = useState(initialDraft);
  // Half-typed text is usually invalid, so an error appears only on blur or on saving.
  const [checkedFields, setCheckedFields] = useState<Partial<Record<DraftField, boolean>>>({});
  const { input, errors } = validateDraft(draft, stations);

  const fillSite = (site: StationSite, placeName?: string) => {
    haptics.playSelection();
    setDraft((current) => applySite(current, site, placeName));
  };
  const location = useLocationRequest((fix) => fillSite({ ...fix, timeZone: deviceTimeZone }));

  const setIsChecked = (field: DraftField, isChecked: boolean) =>
    setCheckedFields((current) => ({ ...current, [field]: isChecked }));
  const validateFieldIfFilled = (field: DraftField) => {
    if (draft[field] !== '') setIsChecked(field, true);
  };
  const getVisibleError = (field: DraftField) => (checkedFields[field] ? errors[field] : undefined);

  const getCoordinateProps = (axis: Axis) => ({
    value: getCoordinateText(draft, axis),
    error: getVisibleError(axis),
    onChangeText: (text: string) => {
      location.cancelRequest();
      setIsChecked(axis, false);
      setDraft((current) => setCoordinateText(current, axis, text));
    },
    onBlur: () => {
      validateFieldIfFilled(axis);
      setDraft((current) => splitPair(current, axis));
    },
  });

  const nameProps = {
    value: draft.name,
    error: getVisibleError('name'),
    onChangeText: (name: string) => {
      setIsChecked('name', false);
      setDraft((current) => ({ ...current, name }));
    },
    onBlur: () => validateFieldIfFilled('name'),
  };

  return {
    draft,
    input,
    errors,
    location,
    isNew: draft.id !== stationId,
    isDirty: hasDraftChanged(draft, initialDraft),
    hasCapacity: hasCapacityFor(stations, draft.id),
    firstInvalidField: DRAFT_FIELDS.find((field) => errors[field]),
    fieldProps: { lat: getCoordinateProps('lat'), lon: getCoordinateProps('lon'), name: nameProps },
    selectSite: (site: StationSite, placeName?: string) => {
      location.cancelRequest();
      fillSite(site, placeName);
    },
    setNotify: (notify: boolean) => setDraft((current) => ({ ...current, notify })),
    showAllErrors: () => setCheckedFields({ lat: true, lon: true, name: true }),
  };
}

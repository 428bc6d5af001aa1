import { useState } from 'react';

import { ChipButton } from '@/components/ChipButton';
import { useAppSelector } from '@/state/hooks';
import { selectObserver } from '@/state/observer';

import { ObserverSheet } from './ObserverSheet';

/** Shows the observer that every screen uses, and opens the picker. */
export function ObserverChip() {
  const observer = useAppSelector(selectObserver);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipButton
        aria-label={observer ? `Watching from ${observer.name}. Change place` : 'Choose place'}
        icon="location"
        label={observer?.name ?? 'Choose place'}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ObserverSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

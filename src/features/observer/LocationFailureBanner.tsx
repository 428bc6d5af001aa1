import { Banner } from '@/components/Banner';
import { useLinks } from '@/features/app-shell/useLinks';
import type { LocationFailure } from '@/services/locator';

const FAILURE_CAUSES: Record<LocationFailure, string> = {
  denied: 'Ovalis is not allowed to use your location.',
  disabled: 'Location is switched off on this phone.',
  timedOut: 'Finding your location took too long.',
  unavailable: 'Your location is not available right now.',
};

export function LocationFailureBanner({ failure }: { failure: LocationFailure }) {
  const { openSystemSettings } = useLinks();
  return (
    <Banner
      icon="navigate-outline"
      message={`${FAILURE_CAUSES[failure]} Search for a place or enter its coordinates instead.`}
      action={failure === 'denied' ? { label: 'Allow', onPress: openSystemSettings } : undefined}
    />
  );
}

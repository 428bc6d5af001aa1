import { useEffect, useState } from 'react';

import { useIsScreenVisible } from '@/components/useIsScreenVisible';
import { SECOND_MS } from '@/domain/time/duration';
import { useServices } from '@/services/ServicesContext';

/** Updates every second. A low satellite moves 230 km between two ticks of the app's clock. */
export function useLiveTimeMs(): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (!isVisible) return;
    const intervalId = setInterval(() => setTimeMs(clock.getTimeMs()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock, isVisible]);

  return timeMs;
}

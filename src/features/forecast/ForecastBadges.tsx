import { Pill } from '@/components/Pill';
import { useServices } from '@/services/ServicesContext';
import { selectIsStale } from '@/state/forecast';
import { useAppSelector } from '@/state/hooks';

/** Pills that qualify the forecast on screen. The parent lays them out in a row. */
export function ForecastBadges() {
  const { isSampleData } = useServices();
  const isStale = useAppSelector(selectIsStale);
  return (
    <>
      {isStale && <Pill icon="warning-outline" color="warning" label="Out of date" />}
      {isSampleData && <Pill icon="flask-outline" color="info" label="Sample data" />}
    </>
  );
}

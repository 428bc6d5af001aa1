import type { SatelliteTle } from '@/domain/satellites/tle';

export interface TleClient {
  fetchTles(): Promise<SatelliteTle[]>;
}

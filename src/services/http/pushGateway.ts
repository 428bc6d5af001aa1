import type { GeoPosition } from '@/domain/geo/position';
import type { StormThreshold } from '@/domain/settings/settings';

export type PushToken =
  | { platform: 'ios'; value: string; apnsEnvironment: 'sandbox' | 'production' }
  | { platform: 'android'; value: string };

/** Both methods are idempotent, and reject with a `PushGatewayError`. */
export interface PushGateway {
  register(
    deviceId: string,
    token: PushToken,
    threshold: StormThreshold,
    stations: readonly GeoPosition[],
  ): Promise<void>;
  unregister(deviceId: string): Promise<void>;
}

export class PushGatewayError extends Error {
  override readonly name = 'PushGatewayError';

  /**
   * @param reason "refused" when the server answered with an error, "unreachable" when it did not
   *   answer, which includes a timeout.
   * @param code The server's error code, present when `reason` is "refused".
   */
  constructor(
    readonly reason: 'refused' | 'unreachable',
    readonly code?: string,
  ) {
    super(
      reason === 'refused'
        ? `The server refused the request: ${code}`
        : 'The server is unreachable',
    );
  }
}

import { z } from 'zod';

import type { GeoPosition } from '@/domain/geo/position';
import type { StormThreshold } from '@/domain/settings/settings';

import type { components, paths } from './api.generated';
import { sendRequest } from './sendRequest';

export type PushToken = components['schemas']['PushToken'];
type RegistrationRequest = components['schemas']['RegistrationRequest'];
type ErrorCode = components['schemas']['ErrorCode'];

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

/** Has no `cause`, because an axios error holds the request, with the device ID and the token. */
export class PushGatewayError extends Error {
  override readonly name = 'PushGatewayError';

  /**
   * @param reason "refused" when the server answered with an error, "unreachable" when it did not
   *   answer, which includes a timeout.
   * @param code The server's error code, present when `reason` is "refused".
   */
  constructor(
    readonly reason: 'refused' | 'unreachable',
    readonly code?: ErrorCode,
  ) {
    super(
      reason === 'refused'
        ? `The server refused the request: ${code}`
        : 'The server is unreachable',
    );
  }
}

const PATH: keyof paths = '/registration';
const STATUS_NO_CONTENT = 204;

// Any string passes, so that a code which a newer server adds still counts as a refusal.
const errorSchema = z.object({ code: z.custom<ErrorCode>((code) => typeof code === 'string') });

export function createPushGateway(serverUrl: string): PushGateway {
  async function sendRegistrationRequest(
    method: 'PUT' | 'DELETE',
    deviceId: string,
    data?: RegistrationRequest,
  ) {
    const response = await sendRequest({
      baseURL: serverUrl,
      url: PATH,
      method,
      headers: { Authorization: `Bearer ${deviceId}` },
      data,
      validateStatus: () => true,
    }).catch(() => {
      throw new PushGatewayError('unreachable');
    });
    if (response.status !== STATUS_NO_CONTENT) throw parseErrorResponse(response.data);
  }

  return {
    register: (deviceId, token, threshold, stations) =>
      sendRegistrationRequest('PUT', deviceId, {
        token,
        threshold,
        // A caller may pass whole stations, whose names must stay on the device.
        stations: stations.map(({ lat, lon }) => ({ lat, lon })),
      }),
    unregister: (deviceId) => sendRegistrationRequest('DELETE', deviceId),
  };
}

function parseErrorResponse(responseText: string): PushGatewayError {
  try {
    return new PushGatewayError('refused', errorSchema.parse(JSON.parse(responseText)).code);
  } catch {
    // A reverse proxy or a captive portal answered instead of the server.
    return new PushGatewayError('unreachable');
  }
}

import type { AlertSubscription } from '@/domain/alerts/subscription';
import { SECOND_MS } from '@/domain/time/duration';

import { PushGatewayError } from './http/pushGateway';
import type { Services } from './services';
import { waitWithTimeout } from './waitWithTimeout';

/** The device ID is the credential for the registration, so it stays out of the Redux store. */
const DEVICE_ID_KEY = 'ovalis.deviceId';
const TOKEN_TIMEOUT_MS = 10 * SECOND_MS;

export type AlertFailure = PushGatewayError['reason'] | 'noPushToken' | 'noSecureStorage';

async function createDeviceId({ createUuid, secureStorage }: Services): Promise<string> {
  const deviceId = createUuid();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/**
 * Registers the device, or unregisters it when `subscription` is null. A device that has never
 * registered has no ID and sends nothing. Resolves with null on success, and never rejects.
 */
export async function sendAlertSubscription(
  services: Services,
  subscription: AlertSubscription | null,
): Promise<AlertFailure | null> {
  const { notifications, pushGateway, secureStorage } = services;
  try {
    const storedDeviceId = await secureStorage.getItem(DEVICE_ID_KEY);
    if (subscription === null) {
      if (storedDeviceId !== null) await pushGateway.unregister(storedDeviceId);
      return null;
    }

    const tokenRequest = waitWithTimeout(notifications.fetchPushToken(), TOKEN_TIMEOUT_MS);
    const token = await tokenRequest.catch(() => null);
    if (token === null) return 'noPushToken';

    const deviceId = storedDeviceId ?? (await createDeviceId(services));
    await pushGateway.register(deviceId, token, subscription.threshold, subscription.stations);
    return null;
  } catch (error) {
    return error instanceof PushGatewayError ? error.reason : 'noSecureStorage';
  }
}

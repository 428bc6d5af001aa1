import { getStormLevel } from '@/domain/forecast/kp';
import type { StormLevel } from '@/domain/forecast/types';
import type { GeoPosition } from '@/domain/geo/position';
import type { StormThreshold } from '@/domain/settings/settings';
import { type PushGateway, PushGatewayError, type PushToken } from '@/services/http/pushGateway';
import { REQUEST_TIMEOUT_MS } from '@/services/http/sendRequest';

interface Registration {
  token: PushToken;
  threshold: StormThreshold;
  stations: readonly GeoPosition[];
}

interface SentPush {
  deviceId: string;
  binStartUtc: number;
  level: StormLevel;
  kp: number;
}

/** An in-memory replacement for the server, for tests that run without it. */
export class FakePushGateway implements PushGateway {
  /** By device ID. */
  readonly registrations = new Map<string, Registration>();
  readonly sentPushes: SentPush[] = [];
  /** How requests are answered. A slow request times out like a real one. */
  mode: 'normal' | 'slow' | 'refusing' | 'unreachable' = 'normal';

  async register(
    deviceId: string,
    token: PushToken,
    threshold: StormThreshold,
    stations: readonly GeoPosition[],
  ): Promise<void> {
    await this.simulateRequest();
    this.registrations.set(deviceId, { token, threshold, stations });
  }

  async unregister(deviceId: string): Promise<void> {
    await this.simulateRequest();
    this.registrations.delete(deviceId);
  }

  /**
   * Sends one push per bin and level to each device whose threshold `kp` reaches.
   * Calls that omit `binStartUtc` all refer to the same bin.
   */
  injectPredictedKp(kp: number, binStartUtc = 0): void {
    const level = getStormLevel(kp);
    for (const [deviceId, { threshold }] of this.registrations) {
      const isNotified = this.sentPushes.some(
        (push) =>
          push.deviceId === deviceId && push.binStartUtc === binStartUtc && push.level >= level,
      );
      if (level >= threshold && !isNotified) {
        this.sentPushes.push({ deviceId, binStartUtc, level, kp });
      }
    }
  }

  private async simulateRequest(): Promise<void> {
    const { mode } = this;
    if (mode === 'normal') return;
    if (mode === 'refusing') throw new PushGatewayError('refused', 'pushProviderDisabled');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    throw new PushGatewayError('unreachable');
  }
}

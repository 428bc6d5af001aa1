import { parseArgs } from 'node:util';

import { LOOPBACK_ADDRESS } from '../ports';

const OWN_OPTIONS = { live: { type: 'boolean' }, 'kp-forecast': { type: 'string' } } as const;

export interface DevOptions {
  isLive: boolean;
  kpForecastPath?: string;
  /** Every interface, so that a phone can connect, unless Expo is limited to localhost. */
  bindAddress: string;
  /** The arguments that `npm run dev` does not define itself. */
  expoArgs: string[];
}

export function parseDevOptions(args: string[]): DevOptions {
  const { values, tokens } = parseArgs({
    args,
    options: { ...OWN_OPTIONS, host: { type: 'string', short: 'm' } },
    strict: false,
    tokens: true,
  });
  const isLive = values.live === true;
  const kpForecastPath = values['kp-forecast'];
  if (typeof kpForecastPath === 'boolean') throw new Error('--kp-forecast needs a file path.');
  if (isLive && kpForecastPath) throw new Error('--kp-forecast cannot be used with dev:live.');

  const ownIndexes = tokens.flatMap((token) => {
    if (token.kind !== 'option' || !(token.name in OWN_OPTIONS)) return [];
    return token.inlineValue === false ? [token.index, token.index + 1] : [token.index];
  });
  const isLocalhost = values.localhost === true || values.host === 'localhost';
  return {
    isLive,
    kpForecastPath,
    bindAddress: isLocalhost ? LOOPBACK_ADDRESS : '0.0.0.0',
    expoArgs: args.filter((_arg, index) => !ownIndexes.includes(index)),
  };
}

import type { ComponentProps } from 'react';

import type { SunOrMoon } from '@/domain/astronomy/bodyText';

import { Icon } from './Icon';
import { MoonPhaseIcon } from './MoonPhaseIcon';

interface SunOrMoonIconProps extends ComponentProps<typeof MoonPhaseIcon> {
  body: SunOrMoon;
}

export function SunOrMoonIcon({ body, ...iconProps }: SunOrMoonIconProps) {
  return body === 'sun' ? (
    <Icon name="sunny" size={iconProps.size} color="sun" />
  ) : (
    <MoonPhaseIcon {...iconProps} />
  );
}

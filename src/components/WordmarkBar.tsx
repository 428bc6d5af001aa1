import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Logo } from './Logo';
import { TopBar } from './TopBar';

/** The top bar of every tab. `children` is the control at its right end. */
export function WordmarkBar({ children }: { children?: ReactNode }) {
  return (
    <TopBar action={children}>
      <Logo size={32} />
      <AppText variant="wordmark" aria-label="Ovalis" allowFontScaling={false}>
        OVALIS
      </AppText>
    </TopBar>
  );
}

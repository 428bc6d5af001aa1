import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { TopBar } from './TopBar';

/** The top bar of a pushed screen. `children` is the control at its right end. */
export function BackBar({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  return (
    <TopBar action={children}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
    </TopBar>
  );
}

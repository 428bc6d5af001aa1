import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';
import { createLogoElements, LOGO_VIEW_BOX_SIZE } from '@/theme/logo';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  const elements = createLogoElements({ globeColor: colors.accent, ovalColor: colors.aurora });
  const xml = `<svg viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">${elements}</svg>`;
  return <SvgXml xml={xml} width={size} height={size} aria-hidden />;
}

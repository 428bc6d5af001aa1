import type { ComponentProps } from 'react';

import { AppText } from './AppText';

/** Larger labels would collide. The text around a chart scales in full. */
const MAX_LABEL_FONT_SCALE = 1.2;

export function ChartLabel(textProps: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} {...textProps} />;
}

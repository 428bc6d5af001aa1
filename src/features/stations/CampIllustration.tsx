import { useWindowDimensions } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { clamp } from '@/domain/math';
import { useTheme } from '@/theme/ThemeContext';

const VIEW_BOX_SIZE = 240;
/** The height of the bars, the title, the message and its button. */
const RESERVED_SCREEN_HEIGHT = 450;
const MIN_SIZE = 110;

const RAY_WIDTH = 2;
/** Vertical rays that hang along a wave and vary in height and brightness, as a curtain's do. */
const RAYS = Array.from({ length: VIEW_BOX_SIZE / RAY_WIDTH }, (_, index) => {
  const x = index * RAY_WIDTH;
  const bottomY = 132 - x * 0.16 + 15 * Math.sin(x / 27);
  const height = 80 + 12 * Math.sin(x / 13) + 6 * Math.sin(x / 2.3);
  return {
    x,
    y: bottomY - height,
    height,
    opacity: 0.72 + 0.16 * Math.sin(x / 8) + 0.1 * Math.sin(x / 1.7),
  };
});

const STARS = [
  [58, 40, 1.1],
  [92, 20, 0.8],
  [128, 30, 1.3],
  [160, 18, 0.7],
  [30, 84, 0.8],
  [192, 52, 1],
  [140, 116, 0.9],
  [212, 126, 1.1],
  [112, 130, 0.7],
  [78, 62, 0.7],
];

/** A lit tent under the aurora, with a station pin above it. */
export function CampIllustration() {
  const { colors } = useTheme();
  const size = clamp(
    useWindowDimensions().height - RESERVED_SCREEN_HEIGHT,
    MIN_SIZE,
    VIEW_BOX_SIZE,
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`} aria-hidden>
      <Defs>
        <ClipPath id="campFrame">
          <Circle cx={120} cy={120} r={113} />
        </ClipPath>
        <LinearGradient id="campRay" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.zhangPaxton} stopOpacity={0} />
          <Stop offset={0.35} stopColor={colors.zhangPaxton} stopOpacity={0.25} />
          <Stop offset={0.65} stopColor={colors.aurora} stopOpacity={0.5} />
          <Stop offset={0.9} stopColor={colors.aurora} />
          <Stop offset={1} stopColor={colors.aurora} stopOpacity={0} />
        </LinearGradient>
        <RadialGradient id="campGlow">
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G clipPath="url(#campFrame)">
        <Rect width={VIEW_BOX_SIZE} height={VIEW_BOX_SIZE} fill={colors.surfaceRaised} />
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={colors.textPrimary} />
        ))}
        {RAYS.map((ray) => (
          <Rect key={ray.x} width={RAY_WIDTH} fill="url(#campRay)" {...ray} />
        ))}
        <Path
          d="M0 172 30 148 48 162 74 136 108 172 140 158 156 166 186 134 214 162 240 150V240H0Z"
          fill={colors.surfaceMuted}
        />
        <Path
          d="M74 136 87 150 78 147 73 154 69 146 61 149ZM186 134 200 148 191 146 186 153 181 145 173 148Z"
          fill={colors.textSecondary}
          opacity={0.55}
        />
        <Path d="M0 196Q60 176 120 188T240 184V240H0Z" fill={colors.background} />
        <Path
          d="M40 190 49 160 58 190ZM55 188 62 167 69 188ZM176 196 185 166 194 196ZM191 196 197 176 203 196Z"
          fill={colors.background}
        />
        <Ellipse cx={120} cy={204} rx={54} ry={18} fill="url(#campGlow)" />
        <Path d="M96 206 120 176 144 206Z" fill={colors.accent} />
        <Path d="M112 206 120 186 128 206Z" fill={colors.accentHighlight} />
        <Path
          d="M120 169c-6-8-9-12-9-17a9 9 0 0 1 18 0c0 5-3 9-9 17Zm0-20.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 1 0 0-7Z"
          fill={colors.accent}
          fillRule="evenodd"
        />
      </G>
      <Circle cx={120} cy={120} r={119} fill="none" stroke={colors.accent} strokeOpacity={0.45} />
    </Svg>
  );
}

import type { IconName } from '@/components/Icon';
import type { LayerId } from '@/domain/settings/settings';
import type { ColorName } from '@/theme/palettes';

interface LayerOption {
  section: (typeof LAYER_SECTIONS)[number];
  title: string;
  description: string;
  icon: IconName;
  /** The color in which the layer is drawn, when it has a single one. */
  color?: ColorName;
}

export const LAYER_SECTIONS = ['Oval models', 'Earth', 'Space'] as const;

export const LAYER_OPTIONS: Record<LayerId, LayerOption> = {
  kpBoundary: {
    section: 'Oval models',
    title: 'Kp boundary',
    description: 'From ground cameras',
    icon: 'ellipse',
    color: 'kpBoundary',
  },
  satellite: {
    section: 'Oval models',
    title: 'Satellite data',
    description: 'From particles counted in orbit',
    icon: 'ellipse',
    color: 'satellite',
  },
  zhangPaxton: {
    section: 'Oval models',
    title: 'Zhang–Paxton',
    description: 'From ultraviolet images',
    icon: 'ellipse',
    color: 'zhangPaxton',
  },
  cusp: {
    section: 'Oval models',
    title: 'Cusp',
    description: 'Red aurora on the day side',
    icon: 'ellipse',
    color: 'cusp',
  },
  cityLights: {
    section: 'Earth',
    title: 'City lights',
    description: 'On the night side',
    icon: 'business-outline',
  },
  skyColor: {
    section: 'Earth',
    title: 'Sky colour',
    description: 'Atmosphere and twilight',
    icon: 'partly-sunny-outline',
  },
  stars: {
    section: 'Space',
    title: 'Stars',
    description: 'In their true positions',
    icon: 'sparkles-outline',
  },
  constellations: {
    section: 'Space',
    title: 'Constellations',
    description: 'Lines and names in Sky View',
    icon: 'analytics-outline',
  },
  satellites: {
    section: 'Space',
    title: 'Satellites',
    description: 'Zoom far out to see their orbits',
    icon: 'radio-outline',
  },
  rockets: {
    section: 'Space',
    title: 'Sounding rockets',
    description: 'Research flights, approximate',
    icon: 'rocket-outline',
  },
};

import type { LucideIcon } from 'lucide-react-native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gauge from 'lucide-react-native/icons/gauge';
import HouseWifi from 'lucide-react-native/icons/house-wifi';
import Layers from 'lucide-react-native/icons/layers';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { Tone } from '@/design-system/colors';

export const SERVICE_CATEGORY_ICONS = {
  data: { icon: Gauge, tone: 'primary' },
  calls: { icon: Phone, tone: 'info' },
  roaming: { icon: Plane, tone: 'warning' },
  entertainment: { icon: Clapperboard, tone: 'accent' },
  line_tools: { icon: SlidersHorizontal, tone: 'info' },
  home: { icon: HouseWifi, tone: 'primary' },
  other: { icon: Layers, tone: 'neutral' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

export type ServiceCategory = keyof typeof SERVICE_CATEGORY_ICONS;

/** The catalog can name a category that this version of the app does not know. */
export function parseServiceCategory(category: string): ServiceCategory {
  return Object.keys(SERVICE_CATEGORY_ICONS).includes(category)
    ? (category as ServiceCategory)
    : 'other';
}

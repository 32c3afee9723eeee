import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import Layers from 'lucide-react-native/icons/layers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import type { NotificationCategory } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';

export const CATEGORY_ICONS: Record<NotificationCategory, { icon: LucideIcon; tone: Tone }> = {
  payments: { icon: CreditCard, tone: 'primary' },
  bills: { icon: ReceiptText, tone: 'info' },
  plan: { icon: CalendarClock, tone: 'warning' },
  usage: { icon: Gauge, tone: 'primary' },
  gifts: { icon: Gift, tone: 'accent' },
  services: { icon: Layers, tone: 'info' },
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as NotificationCategory[];

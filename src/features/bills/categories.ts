import type { LucideIcon } from 'lucide-react-native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { InvoiceCategory, InvoiceItem } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';
import { sumField } from '@/domain/invoices/amounts';

interface CategoryStyle {
  icon: LucideIcon;
  tone: Tone;
  /** Tells apart two categories of one tone in the breakdown bar. */
  opacity?: number;
}

/** In display order. */
export const CATEGORY_STYLES: Record<InvoiceCategory, CategoryStyle> = {
  plan: { icon: CalendarDays, tone: 'info' },
  usage: { icon: Gauge, tone: 'error', opacity: 0.6 },
  roaming: { icon: Plane, tone: 'warning' },
  services: { icon: Layers, tone: 'accent' },
  devices: { icon: Smartphone, tone: 'info', opacity: 0.5 },
  other: { icon: ReceiptText, tone: 'warning', opacity: 0.5 },
  discounts: { icon: BadgePercent, tone: 'primary' },
  taxes: { icon: Landmark, tone: 'neutral' },
};

export interface CategoryGroup {
  category: InvoiceCategory;
  items: InvoiceItem[];
  totalFils: number;
}

export function groupByCategory(allItems: InvoiceItem[]): CategoryGroup[] {
  return (Object.keys(CATEGORY_STYLES) as InvoiceCategory[])
    .map(category => {
      const items = allItems.filter(item => item.category === category);
      return { category, items, totalFils: sumField(items, 'amountFils') };
    })
    .filter(group => group.items.length > 0);
}

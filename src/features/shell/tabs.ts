import type { LucideIcon } from 'lucide-react-native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { LineType } from '@/domain/lines/lineType';
import type { MessageKey } from '@/i18n';

interface TabDefinition {
  routeName: string;
  icon: LucideIcon;
  labelKey: MessageKey;
  /** The types of active line that show the tab. Without them it always shows. */
  lineTypes?: LineType[];
}

export const TABS: TabDefinition[] = [
  { routeName: 'index', icon: House, labelKey: 'shell.tabs.home' },
  {
    routeName: 'bills',
    icon: ReceiptText,
    labelKey: 'shell.tabs.bills',
    lineTypes: ['postpaid', 'fiber'],
  },
  {
    routeName: 'history',
    icon: History,
    labelKey: 'shell.tabs.history',
    lineTypes: ['prepaid', '4g'],
  },
  {
    routeName: 'offers',
    icon: BadgePercent,
    labelKey: 'shell.tabs.offers',
    lineTypes: ['postpaid'],
  },
  { routeName: 'stores', icon: MapPin, labelKey: 'shell.tabs.stores' },
  { routeName: 'more', icon: LayoutGrid, labelKey: 'shell.tabs.more' },
];

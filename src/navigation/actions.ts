import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CardSim from 'lucide-react-native/icons/card-sim';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Gauge from 'lucide-react-native/icons/gauge';
import Gift from 'lucide-react-native/icons/gift';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import History from 'lucide-react-native/icons/history';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Ticket from 'lucide-react-native/icons/ticket';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '@/design-system/colors';
import type { LineType } from '@/domain/lines/lineType';

export interface ActionDefinition {
  icon: LucideIcon;
  tone: Tone;
  /** A stack screen, so that Back returns to the screen that opened the action. */
  route: string;
  /** The same screen as a tab. It opens instead of `route` when the user is on a tab. */
  tabRoute?: string;
  /** The line types that it applies to. Without them it needs no line. */
  lineTypes?: LineType[];
  /** Offline, it says "No connection" instead of opening. */
  requiresConnection?: boolean;
}

const BILLED: LineType[] = ['postpaid', 'fiber'];
const WITH_BALANCE: LineType[] = ['prepaid', '4g'];
const ANY_LINE = [...WITH_BALANCE, ...BILLED];

const definitions = {
  recharge: { icon: Zap, tone: 'primary', route: '/recharge', requiresConnection: true },
  redeem_voucher: {
    icon: Ticket,
    tone: 'primary',
    route: '/recharge?method=voucher',
    requiresConnection: true,
  },
  pay_bill: {
    icon: Banknote,
    tone: 'warning',
    route: '/pay-bill',
    lineTypes: BILLED,
    requiresConnection: true,
  },
  view_bills: {
    icon: ReceiptText,
    tone: 'info',
    route: '/invoices',
    tabRoute: '/bills',
    lineTypes: BILLED,
  },
  payment_history: { icon: History, tone: 'info', route: '/transactions' },
  export_statement: { icon: Download, tone: 'info', route: '/transactions?sheet=statement' },
  renew_plan: {
    icon: RefreshCw,
    tone: 'info',
    route: '/line?sheet=renew',
    lineTypes: WITH_BALANCE,
    requiresConnection: true,
  },
  check_units: { icon: Gauge, tone: 'primary', route: '/line', lineTypes: ANY_LINE },
  manage_services: { icon: Layers, tone: 'info', route: '/services', lineTypes: ANY_LINE },
  send_gift: { icon: Gift, tone: 'accent', route: '/gifts', lineTypes: ANY_LINE },
  received_gifts: {
    icon: HandHeart,
    tone: 'accent',
    route: '/gifts?tab=received',
    lineTypes: ANY_LINE,
  },
  add_line: { icon: CirclePlus, tone: 'primary', route: '/add-line' },
  switch_line: { icon: ArrowLeftRight, tone: 'primary', route: '/lines' },
  view_lines: { icon: CardSim, tone: 'primary', route: '/lines' },
  open_shop: { icon: ShoppingBag, tone: 'accent', route: '/shop' },
  view_offers: {
    icon: BadgePercent,
    tone: 'accent',
    route: '/device-offers',
    tabRoute: '/offers',
    lineTypes: ['postpaid'],
  },
  find_store: { icon: MapPin, tone: 'primary', route: '/find-store' },
  saved_cards: { icon: CreditCard, tone: 'info', route: '/settings/cards' },
  voice_shortcuts: { icon: Mic, tone: 'accent', route: '/repeats' },
  edit_shortcuts: { icon: Pencil, tone: 'neutral', route: '/shortcuts' },
  change_language: { icon: Languages, tone: 'neutral', route: '/settings?sheet=language' },
  biometric_login: { icon: ScanFace, tone: 'neutral', route: '/settings' },
  notification_settings: { icon: Bell, tone: 'neutral', route: '/settings/notifications' },
  open_help: { icon: LifeBuoy, tone: 'warning', route: '/help' },
  open_settings: { icon: Settings, tone: 'neutral', route: '/settings' },
} satisfies Record<string, ActionDefinition>;

export type ActionKey = keyof typeof definitions;

/** Serves Search, the shortcut bar, More and deep links. Texts are under `actions.KEY`. */
export const ACTION_REGISTRY: Record<ActionKey, ActionDefinition> = definitions;

export function isActionKey(key: string): key is ActionKey {
  return Object.keys(ACTION_REGISTRY).includes(key);
}

export function appliesToLineType(key: ActionKey, lineType: LineType | undefined): boolean {
  const { lineTypes } = ACTION_REGISTRY[key];
  return !lineTypes || (lineType !== undefined && lineTypes.includes(lineType));
}

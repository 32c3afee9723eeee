import type { LucideIcon } from 'lucide-react-native';
import CardSim from 'lucide-react-native/icons/card-sim';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import Layers from 'lucide-react-native/icons/layers';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Plane from 'lucide-react-native/icons/plane';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import Wifi from 'lucide-react-native/icons/wifi';

import type { Faq } from '@/data/api/schema';
import type { Tone } from '@/design-system/colors';

const MAX_RELATED_COUNT = 3;

export const FAQ_CATEGORY_ICONS = {
  account: { icon: UserRound, tone: 'primary' },
  payments: { icon: CreditCard, tone: 'info' },
  bills: { icon: ReceiptText, tone: 'warning' },
  plans: { icon: RefreshCw, tone: 'primary' },
  services: { icon: Layers, tone: 'info' },
  gifts: { icon: Gift, tone: 'accent' },
  sim: { icon: CardSim, tone: 'accent' },
  roaming: { icon: Plane, tone: 'warning' },
  network: { icon: Wifi, tone: 'primary' },
  app: { icon: Smartphone, tone: 'info' },
  other: { icon: LifeBuoy, tone: 'neutral' },
} satisfies Record<string, { icon: LucideIcon; tone: Tone }>;

type FaqCategory = keyof typeof FAQ_CATEGORY_ICONS;

/** A category that the operator added after this version of the app is listed under "other". */
export function parseFaqCategory(category: string): FaqCategory {
  const categories = Object.keys(FAQ_CATEGORY_ICONS) as FaqCategory[];
  return categories.find(known => known === category) ?? 'other';
}

/** Ranks the questions that share the category or the action of `faq`; sharing both is best. */
export function listRelatedFaqs(faq: Faq, faqs: Faq[]): Faq[] {
  const scoreSimilarity = (other: Faq) =>
    (other.category === faq.category ? 2 : 0) +
    (faq.actionKey && other.actionKey === faq.actionKey ? 1 : 0);
  // The operator orders the catalog by subject, so neighbours break ties.
  const getDistance = (other: Faq) => Math.abs(faqs.indexOf(other) - faqs.indexOf(faq));
  return faqs
    .filter(other => other.id !== faq.id && scoreSimilarity(other) > 0)
    .sort((a, b) => scoreSimilarity(b) - scoreSimilarity(a) || getDistance(a) - getDistance(b))
    .slice(0, MAX_RELATED_COUNT);
}

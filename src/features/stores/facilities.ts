import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import CardSim from 'lucide-react-native/icons/card-sim';
import Cpu from 'lucide-react-native/icons/cpu';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Router from 'lucide-react-native/icons/router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Facility } from '@/data/api/schema';

/** In display order. A facility that this version does not know is not shown. */
export const FACILITIES: { key: Facility; icon: LucideIcon }[] = [
  { key: 'esim', icon: Cpu },
  { key: 'device_repair', icon: Wrench },
  { key: 'fiber_desk', icon: Router },
  { key: 'sim_swap', icon: CardSim },
  { key: 'device_sales', icon: Smartphone },
  { key: 'bill_payment', icon: ReceiptText },
  { key: 'wheelchair_access', icon: Accessibility },
  { key: 'parking', icon: SquareParking },
];

import BadgePercent from 'lucide-react-native/icons/badge-percent';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { AmountText } from '@/components/AmountText';
import { DisclosureIcon } from '@/components/Icon';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { ListItem } from '@/components/ListItem';
import { StatusTag } from '@/components/StatusTag';
import { TintedIcon } from '@/components/TintedIcon';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { buildExcerpt, type TextSegment } from '@/domain/search/highlightMatches';
import { isolateLtr, joinParts } from '@/domain/text/bidi';
import { describeInvoiceStatus } from '@/features/bills';
import {
  SERVICE_CATEGORY_ICONS,
  describeServicePrice,
  parseServiceCategory,
} from '@/features/services';
import { StoreStatusText } from '@/features/stores';
import { localizeText, t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { formatJod } from '@/i18n/quantities';
import { ACTION_REGISTRY } from '@/navigation/actions';
import type { SearchResult } from '../searchResults';
import { HighlightedText } from './HighlightedText';
import { ServiceResultState } from './ServiceResultState';

interface ResultRowProps {
  result: SearchResult;
  activeLineId: string | undefined;
  highlightText: (text: string) => TextSegment[];
  onPress: () => void;
}

interface RowContent {
  leading: ReactNode;
  title: string;
  subtitle: ReactNode;
  trailing?: ReactNode;
}

export function ResultRow(props: ResultRowProps) {
  const { title, trailing, ...content } = buildRowContent(props);
  return (
    <ListItem
      {...content}
      title={<HighlightedText segments={props.highlightText(title)} />}
      trailing={trailing ?? <DisclosureIcon />}
      onPress={props.onPress}
    />
  );
}

function buildRowContent({ result, activeLineId, highlightText }: ResultRowProps): RowContent {
  const { kind, item } = result;
  switch (kind) {
    case 'action': {
      const { icon, tone } = ACTION_REGISTRY[item.id];
      const segments = highlightText(t(`actions.${item.id}.subtitle`));
      return {
        leading: <TintedIcon icon={icon} tone={tone} />,
        title: t(`actions.${item.id}.title`),
        subtitle: <HighlightedText variant="footnote" segments={segments} />,
      };
    }
    case 'faq': {
      const segments = highlightText(buildExcerpt(localizeText(item.answer)));
      return {
        leading: <TintedIcon icon={LifeBuoy} tone="warning" />,
        title: localizeText(item.question),
        subtitle: <HighlightedText variant="footnote" segments={segments} />,
      };
    }
    case 'service':
      return {
        leading: <TintedIcon {...SERVICE_CATEGORY_ICONS[parseServiceCategory(item.category)]} />,
        title: localizeText(item.name),
        subtitle: describeServicePrice(item),
        trailing: activeLineId && <ServiceResultState lineId={activeLineId} serviceId={item.id} />,
      };
    case 'offer': {
      const label = t('offers.discount', { percent: isolateLtr(`${item.discountPct}%`) });
      return {
        leading: <TintedIcon icon={BadgePercent} tone="accent" />,
        title: localizeText(item.deviceName),
        subtitle: formatJod(item.discountedPriceFils),
        trailing: <StatusTag tone="accent" label={label} />,
      };
    }
    case 'store':
      return {
        leading: <TintedIcon icon={StoreIcon} />,
        title: localizeText(item.name),
        subtitle: <StoreStatusText store={item} />,
      };
    case 'line':
      return {
        leading: <LineAvatar type={item.type} />,
        title: getLineName(item),
        subtitle: joinParts(formatMsisdn(item.msisdn), t(`lines.types.${item.type}`)),
      };
    case 'invoice': {
      const { label, tone } = describeInvoiceStatus(item);
      return {
        leading: <TintedIcon icon={ReceiptText} tone={tone} />,
        title: formatMonth(item.month),
        subtitle: label,
        trailing: <AmountText fils={item.amountFils} />,
      };
    }
  }
}

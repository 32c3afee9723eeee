import StoreIcon from 'lucide-react-native/icons/store';

import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { Row } from '@/design-system/layout';
import type { StoreResult } from '@/domain/stores/storeResults';
import { localizeText, t } from '@/i18n';
import { useFavoriteStoreIds } from '../favorites';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { describeStatus, describeVisit, formatDistance } from '../storeLabels';
import { FilledStar } from './FavoriteButton';
import { StatusText } from './StoreStatusText';

interface StoreItemProps {
  result: StoreResult;
  locator: StoreLocator;
  isExpanded?: boolean;
  onPress: () => void;
}

export function StoreItem({ result, locator, isExpanded, onPress }: StoreItemProps) {
  const { store, status, distanceKm } = result;
  const { openAt } = locator.filters;
  const isFavorite = useFavoriteStoreIds().includes(store.id);
  const name = localizeText(store.name);
  const distance = distanceKm !== undefined && formatDistance(distanceKm);
  const label =
    typeof openAt === 'object'
      ? describeVisit(store, openAt, locator.now)
      : describeStatus(store, locator.now);
  return (
    <ListItem
      aria-label={[name, label.headline, label.detail, distance, isFavorite && t('stores.favorite')]
        .filter(Boolean)
        .join(t('common.comma'))}
      aria-expanded={isExpanded || undefined}
      title={name}
      subtitle={<StatusText {...label} />}
      leading={<TintedIcon icon={StoreIcon} tone={status.isOpen ? 'primary' : 'neutral'} />}
      trailing={
        <Row gap={6}>
          {isFavorite && <Icon icon={FilledStar} size={14} color="warning" />}
          {distance ? <SupportingText>{distance}</SupportingText> : <DisclosureIcon />}
        </Row>
      }
      onPress={onPress}
    />
  );
}

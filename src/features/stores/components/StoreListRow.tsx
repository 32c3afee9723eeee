import { Button } from '@/components/Button';
import { CardSlice } from '@/components/CardSlice';
import { Row } from '@/design-system/layout';
import { t } from '@/i18n';
import type { StoreLocator } from '../hooks/useStoreLocator';
import type { StoreRow } from '../listRows';
import { openStoreDetail } from '../storeLinks';
import { DirectionsButton } from './DirectionsButton';
import { StoreItem } from './StoreItem';

interface StoreListRowProps {
  row: StoreRow;
  locator: StoreLocator;
  isSelected: boolean;
  onPress: () => void;
}

/** The selected row shows its actions. */
export function StoreListRow({ row, locator, isSelected, onPress }: StoreListRowProps) {
  const { result, isFirst, isLast } = row;
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <StoreItem result={result} locator={locator} isExpanded={isSelected} onPress={onPress} />
      {isSelected && (
        <Row wrap gap={8} style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
          <DirectionsButton store={result.store} />
          <Button
            isCompact
            grow={1}
            variant="secondary"
            label={t('stores.details')}
            onPress={() => openStoreDetail(result.store)}
          />
        </Row>
      )}
    </CardSlice>
  );
}

import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Card';
import { Row } from '@/design-system/layout';
import { CARD_GAP, RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { t } from '@/i18n';
import type { StoreLocator } from '../hooks/useStoreLocator';
import type { StoreRow } from '../listRows';
import { openStoreDetail } from '../storeLinks';
import { DirectionsButton } from './DirectionsButton';
import { FavoriteButton } from './FavoriteButton';
import { StoreItem } from './StoreItem';

interface StoreListRowProps {
  row: StoreRow;
  locator: StoreLocator;
  isSelected: boolean;
  onPress: () => void;
}

/** One segment of the list's card. The selected row shows its actions. */
export function StoreListRow({ row, locator, isSelected, onPress }: StoreListRowProps) {
  const colors = useColors();
  const { result, isFirst, isLast } = row;
  const topRadius = isFirst ? RADII.card : 0;
  const bottomRadius = isLast ? RADII.card : 0;
  return (
    <View
      style={{
        marginBottom: isLast ? CARD_GAP : 0,
        borderWidth: 1,
        borderTopWidth: isFirst ? 1 : 0,
        borderBottomWidth: isLast ? 1 : 0,
        borderStartStartRadius: topRadius,
        borderStartEndRadius: topRadius,
        borderEndStartRadius: bottomRadius,
        borderEndEndRadius: bottomRadius,
        borderColor: colors.outline,
        backgroundColor: colors.surface,
      }}
    >
      {!isFirst && <Divider isInset />}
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
          <FavoriteButton storeId={result.store.id} />
        </Row>
      )}
    </View>
  );
}

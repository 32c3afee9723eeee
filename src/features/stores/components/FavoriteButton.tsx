import type { LucideIcon } from 'lucide-react-native';
import Star from 'lucide-react-native/icons/star';
import { forwardRef } from 'react';

import { ToolbarButton } from '@/components/ToolbarButton';
import { playSelectionHaptic } from '@/device/haptics';
import { t } from '@/i18n';
import { toggleFavoriteStore, useFavoriteStoreIds } from '../favorites';

export const FilledStar: LucideIcon = forwardRef(function FilledStar(props, _ref) {
  return <Star {...props} fill={props.color} />;
});

export function FavoriteButton({ storeId }: { storeId: string }) {
  const isFavorite = useFavoriteStoreIds().includes(storeId);
  return (
    <ToolbarButton
      icon={isFavorite ? FilledStar : Star}
      color={isFavorite ? 'warning' : undefined}
      label={t(isFavorite ? 'stores.removeFavorite' : 'stores.addFavorite')}
      onPress={() => {
        playSelectionHaptic();
        toggleFavoriteStore(storeId);
      }}
    />
  );
}

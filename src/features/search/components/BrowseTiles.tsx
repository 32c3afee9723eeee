import { TileGrid } from '@/components/TileGrid';
import type { LineType } from '@/data/api/schema';
import { t } from '@/i18n';
import { ACTION_REGISTRY, appliesToLineType, type ActionKey } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';

const TILE_COUNT = 4;
const TILE_ACTIONS: ActionKey[] = [
  'manage_services',
  'view_offers',
  'open_help',
  'find_store',
  'open_shop',
  'open_settings',
];

export function BrowseTiles({ lineType }: { lineType: LineType | undefined }) {
  const openAction = useOpenAction();
  const tiles = TILE_ACTIONS.filter(key => appliesToLineType(key, lineType))
    .slice(0, TILE_COUNT)
    .map(key => ({
      ...ACTION_REGISTRY[key],
      label: t(`actions.${key}.label`),
      onPress: () => openAction(key),
    }));
  return <TileGrid title={t('search.browse')} tiles={tiles} />;
}

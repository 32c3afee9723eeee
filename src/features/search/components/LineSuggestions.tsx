import { router } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';

import { useAmountMask } from '@/components/AmountText';
import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import type { Line } from '@/data/api/schema';
import { joinParts } from '@/domain/text/bidi';
import { formatDistance, useNearestOpenStore } from '@/features/stores';
import { localizeText, t } from '@/i18n';
import { ACTION_REGISTRY } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';
import { suggestActions } from '../suggestActions';

export function LineSuggestions({ line }: { line: Line | undefined }) {
  const openAction = useOpenAction();
  const maskAmounts = useAmountMask();
  const nearest = useNearestOpenStore();
  return (
    <ListSection title={t(line ? 'search.forThisLine' : 'search.suggested')}>
      {suggestActions(line).map(({ actionKey, reason }) => {
        const { icon, tone } = ACTION_REGISTRY[actionKey];
        return (
          <ListItem
            key={actionKey}
            leading={<TintedIcon icon={icon} tone={tone} />}
            title={t(`actions.${actionKey}.title`)}
            subtitle={reason ? maskAmounts(reason) : t(`actions.${actionKey}.subtitle`)}
            trailing={<DisclosureIcon />}
            onPress={() => openAction(actionKey)}
          />
        );
      })}
      {nearest && (
        <ListItem
          leading={<TintedIcon icon={StoreIcon} />}
          title={t('search.nearestOpenStore')}
          subtitle={joinParts(localizeText(nearest.store.name), formatDistance(nearest.distanceKm))}
          trailing={<DisclosureIcon />}
          onPress={() => router.push(`/store/${nearest.store.id}`)}
        />
      )}
    </ListSection>
  );
}

import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ListSection } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { SkeletonList } from '@/components/SkeletonBlock';
import { SupportingText } from '@/components/Text';
import type { GiftDirection } from '@/data/api/schema';
import { useGiftsQuery } from '@/data/queries/gifts';
import { t } from '@/i18n';
import { GiftItem } from './GiftItem';

interface GiftListProps {
  direction: GiftDirection;
  hint?: string;
  emptyState: ReactNode;
}

export function GiftList({ direction, hint, emptyState }: GiftListProps) {
  const query = useGiftsQuery(direction);
  if (query.data?.length === 0) return emptyState;

  return (
    <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
      {gifts => (
        <>
          {hint !== undefined && (
            <SupportingText style={{ paddingHorizontal: 4 }}>{hint}</SupportingText>
          )}
          <ListSection>
            {gifts.map(gift => (
              <GiftItem key={gift.id} gift={gift} />
            ))}
          </ListSection>
          {query.hasNextPage && (
            <Button
              variant="secondary"
              requiresConnection
              label={t('common.showMore')}
              isLoading={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryContent>
  );
}

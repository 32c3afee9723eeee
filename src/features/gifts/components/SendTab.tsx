import Gift from 'lucide-react-native/icons/gift';
import { ListItem } from '@/components/ListItem';
import { ListSection, SectionHeading } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { TintedIcon } from '@/components/TintedIcon';
import type { Line } from '@/data/api/schema';
import { useGiftTariffsQuery } from '@/data/queries/catalog';
import { RADII } from '@/design-system/metrics';
import { t } from '@/i18n';
import type { GiftParams } from '../hooks/useGiftForm';
import { GiftForm } from './GiftForm';
import { GiftList } from './GiftList';

export function SendTab({ activeLine, params }: { activeLine: Line; params: GiftParams }) {
  const tariffsQuery = useGiftTariffsQuery();
  // A link with other values restarts the form.
  const formKey = [params.to, params.type, params.amount, params.dataMB].join();

  return (
    <QueryContent query={tariffsQuery} skeleton={<GiftFormSkeleton />}>
      {tariffs => (
        <>
          <GiftForm key={formKey} activeLine={activeLine} tariffs={tariffs} params={params} />
          <SectionHeading title={t('gifts.sent')} />
          <GiftList
            direction="sent"
            emptyState={
              <ListSection>
                <ListItem
                  leading={<TintedIcon icon={Gift} tone="neutral" />}
                  title={t('gifts.noSentTitle')}
                  subtitle={t('gifts.noSentMessage')}
                />
              </ListSection>
            }
          />
        </>
      )}
    </QueryContent>
  );
}

function GiftFormSkeleton() {
  return (
    <>
      <SkeletonList rowCount={1} />
      <SkeletonBlock height={75} radius={RADII.field} />
      <SkeletonBlock height={150} radius={RADII.card} />
      <SkeletonBlock height={70} radius={RADII.field} />
      <SkeletonBlock height={52} radius={RADII.full} />
    </>
  );
}

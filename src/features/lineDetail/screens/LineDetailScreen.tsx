import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { getLineName } from '@/components/lines/lineLabels';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { Line } from '@/data/api/schema';
import { refreshLines, useLineDetailQuery } from '@/data/queries/lineDetail';
import { RADII } from '@/design-system/metrics';
import { isBilled } from '@/domain/lines/lineType';
import { EditLineSheet, RouteLineGuard } from '@/features/lines';
import { ActiveServices } from '@/features/services';
import { t } from '@/i18n';
import { BundleList } from '../components/BundleList';
import { DataForecastBanner } from '../components/DataForecastBanner';
import { LineActions } from '../components/LineActions';
import { PlanCard } from '../components/PlanCard';
import { RenewSheet } from '../components/RenewSheet';
import { UsageCard } from '../components/UsageCard';

/** The route's `sheet=renew` opens the Renew sheet. */
export function LineDetailScreen() {
  return (
    <RouteLineGuard title={t('lineDetail.title')}>
      {line => <LineDetailContent key={line.id} line={line} />}
    </RouteLineGuard>
  );
}

function LineDetailContent({ line }: { line: Line }) {
  const isRenewing = useLocalSearchParams<{ sheet?: string }>().sheet === 'renew';
  const detailQuery = useLineDetailQuery(line.id);
  const [isEditing, setIsEditing] = useState(false);
  const name = getLineName(line);

  return (
    <ScreenLayout
      header={
        <TitleBar
          title={name}
          actions={
            <ToolbarButton
              icon={Pencil}
              label={t('lines.options', { name })}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      }
      onRefresh={refreshLines}
    >
      <StaleBanner query={detailQuery} />
      {isRenewing && isBilled(line.type) && (
        <Banner tone="info" message={t('lineDetail.renewsAutomatically')} />
      )}
      <PlanCard line={line} />
      <LineActions line={line} />
      <DataForecastBanner line={line} />
      <QueryContent query={detailQuery} skeleton={<LineDetailSkeleton />}>
        {detail => (
          <>
            <BundleList bundles={detail.bundles} />
            <UsageCard dailyUsage={detail.dailyUsage} />
            <ActiveServices lineType={line.type} lineServices={detail.services} />
          </>
        )}
      </QueryContent>
      {isEditing && <EditLineSheet line={line} onClose={() => setIsEditing(false)} />}
      {isRenewing && !isBilled(line.type) && (
        <RenewSheet
          line={line}
          allowances={detailQuery.data?.planAllowances ?? []}
          onClose={() => router.setParams({ sheet: undefined })}
        />
      )}
    </ScreenLayout>
  );
}

function LineDetailSkeleton() {
  return (
    <>
      <SkeletonBlock width={96} height={22} />
      <SkeletonBlock height={270} radius={RADII.card} />
      <SkeletonBlock height={196} radius={RADII.card} />
      <SkeletonList rowCount={1} />
    </>
  );
}

import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock, SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { Line } from '@/data/api/schema';
import { ActiveLinePicker, RouteLineGuard } from '@/features/lines';
import { t } from '@/i18n';
import { ServiceCatalog } from '../components/ServiceCatalog';
import { ServiceSheet } from '../components/ServiceSheet';
import { useServiceCatalog } from '../hooks/useServiceCatalog';

/** The route's `service` opens that service, and its `category` selects a filter. */
export function ServicesScreen() {
  return (
    <RouteLineGuard title={t('services.title')}>
      {line => <ServicesContent line={line} />}
    </RouteLineGuard>
  );
}

function ServicesContent({ line }: { line: Line }) {
  const catalog = useServiceCatalog(line);
  const { query, selectedFilter, openEntry } = catalog;

  const header = (
    <>
      <TitleBar
        title={t('services.title')}
        actions={
          <ToolbarButton
            icon={Search}
            label={t('services.search')}
            onPress={() => router.navigate('/search')}
          />
        }
      />
      <ChipBar>
        {catalog.filters.map(({ key, label }) => (
          <Chip
            key={key}
            role="radio"
            label={label}
            isSelected={key === selectedFilter.key}
            onPress={() => catalog.selectFilter(key)}
          />
        ))}
      </ChipBar>
    </>
  );

  return (
    <ScreenLayout header={header} contentKey={selectedFilter.key} onRefresh={query.refetch}>
      <StaleBanner query={catalog.detailQuery} />
      <ActiveLinePicker />
      {line.status === 'suspended' && <Banner tone="warning" message={t('services.suspended')} />}
      {catalog.isLinkUnavailable && <Banner tone="info" message={t('services.unavailable')} />}
      <QueryContent query={query} skeleton={<ServicesSkeleton />}>
        {entries => {
          if (entries.length === 0) {
            return (
              <EmptyState
                icon={Layers}
                tone="info"
                title={t('services.emptyTitle')}
                message={t('services.emptyMessage')}
              />
            );
          }
          if (selectedFilter.entries.length === 0) {
            return (
              <EmptyState
                icon={Layers}
                tone="info"
                title={t('services.noActiveTitle')}
                message={t('services.noActiveMessage')}
              >
                <Button label={t('services.browse')} onPress={() => catalog.selectFilter('all')} />
              </EmptyState>
            );
          }
          return (
            <ServiceCatalog
              line={line}
              entries={selectedFilter.entries}
              onOpen={catalog.setOpenService}
            />
          );
        }}
      </QueryContent>
      {openEntry && (
        <ServiceSheet
          line={line}
          entry={openEntry}
          onClose={() => catalog.setOpenService(undefined)}
        />
      )}
    </ScreenLayout>
  );
}

function ServicesSkeleton() {
  return (
    <>
      <SkeletonBlock width={72} height={22} />
      <SkeletonList rowCount={7} />
    </>
  );
}

import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import { useHomeQuery } from '@/data/queries/home';
import { t } from '@/i18n';
import { navigateToStart } from '@/navigation/stack';
import { LineList } from '../components/LineList';
import { NoLinesState } from '../components/NoLinesState';

export function LinesScreen() {
  const homeQuery = useHomeQuery();
  return (
    <ScreenLayout header={<TitleBar title={t('lines.title')} />} onRefresh={homeQuery.refetch}>
      <StaleBanner query={homeQuery} />
      <QueryContent query={homeQuery} skeleton={<SkeletonList rowCount={3} />}>
        {home =>
          home.lines.length > 0 ? <LineList onSelect={navigateToStart} /> : <NoLinesState />
        }
      </QueryContent>
    </ScreenLayout>
  );
}

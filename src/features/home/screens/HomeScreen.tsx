import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StaleBanner } from '@/components/StaleBanner';
import { useActiveLine } from '@/data/activeLine';
import { useHomeQuery } from '@/data/queries/home';
import { TotalDueCard } from '@/features/bills';
import { OpenAttemptsBanner } from '@/features/checkout';
import { NoLinesState } from '@/features/lines';
import { SearchLauncher } from '@/features/search';
import { ShortcutBar } from '@/features/shortcuts';
import { HomeHeader } from '../components/HomeHeader';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { LineBalanceCard } from '../components/LineBalanceCard';
import { LineStatusBanner } from '../components/LineStatusBanner';
import { RecentTransactions } from '../components/RecentTransactions';
import { UnitsCard } from '../components/UnitsCard';

export function HomeScreen() {
  const homeQuery = useHomeQuery();
  const line = useActiveLine();
  return (
    <ScreenLayout
      header={<HomeHeader line={line} isLoading={homeQuery.isPending} />}
      onRefresh={homeQuery.refetch}
    >
      <SearchLauncher />
      <StaleBanner query={homeQuery} />
      <OpenAttemptsBanner />
      <QueryContent query={homeQuery} skeleton={<HomeSkeleton />}>
        {home =>
          line ? (
            <>
              <LineBalanceCard line={line} />
              <LineStatusBanner status={line.status} />
              <TotalDueCard />
              <UnitsCard line={line} />
              <ShortcutBar />
              <RecentTransactions transactions={home.recentTransactions} lines={home.lines} />
            </>
          ) : (
            <NoLinesState />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}

import type { ReactNode } from 'react';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonList } from '@/components/SkeletonBlock';
import { TitleBar } from '@/components/TitleBar';
import type { Line } from '@/data/api/schema';
import { useHomeQuery } from '@/data/queries/home';
import { useRouteLine } from '@/navigation/useRouteLine';
import { NoLinesState } from './NoLinesState';

interface RouteLineGuardProps {
  /** The title of the loading, error and empty states. */
  title: string;
  children: (line: Line) => ReactNode;
}

/** Renders a screen that needs a line once the route's line is known. */
export function RouteLineGuard({ title, children }: RouteLineGuardProps) {
  const homeQuery = useHomeQuery();
  const line = useRouteLine();
  if (line) return children(line);

  return (
    <ScreenLayout header={<TitleBar title={title} />}>
      <QueryContent query={homeQuery} skeleton={<SkeletonList rowCount={5} />}>
        {() => <NoLinesState />}
      </QueryContent>
    </ScreenLayout>
  );
}

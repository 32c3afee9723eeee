import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { setActiveLine, useActiveLine } from '@/data/activeLine';
import type { Line } from '@/data/api/schema';

/** The active line. A `lineId` in the route, as in a notification's link, makes that line active. */
export function useRouteLine(): Line | undefined {
  const { lineId } = useLocalSearchParams<{ lineId?: string }>();
  useEffect(() => {
    if (lineId) setActiveLine(lineId);
  }, [lineId]);
  return useActiveLine();
}

export interface QueryCase {
  query: string;
  category: string;
  /** Any one of them is a correct result. Empty when the query must find nothing. */
  expectedIds: string[];
}

export type RankedCase = QueryCase & { rankedIds: string[] };

/** The fraction of cases with a correct result among the first `rankLimit`, or correctly none. */
export function measureSuccessRate(cases: RankedCase[], rankLimit: number): number {
  const successes = cases.filter(({ expectedIds, rankedIds }) =>
    expectedIds.length === 0
      ? rankedIds.length === 0
      : rankedIds.slice(0, rankLimit).some(id => expectedIds.includes(id)),
  );
  return successes.length / cases.length;
}

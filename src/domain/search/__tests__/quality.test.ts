import { readCases } from '@test/readCases';
import { buildSampleIndex } from '@test/sampleCatalog';
import { measureSuccessRate, type QueryCase, type RankedCase } from '@test/searchQuality';
import { runSearch } from '../runSearch';

const CASES = readCases<QueryCase>('search-queries');
const CATEGORIES = new Set(CASES.map(({ category }) => category));

let matchCases: RankedCase[];
let noMatchCases: RankedCase[];

beforeAll(async () => {
  const index = await buildSampleIndex();
  const rankedCases = CASES.map(queryCase => ({
    ...queryCase,
    rankedIds: runSearch(index, queryCase.query).ids,
  }));
  matchCases = rankedCases.filter(({ category }) => category !== 'no_match');
  noMatchCases = rankedCases.filter(({ category }) => category === 'no_match');
});

it('has a success@1 of at least 90%', () => {
  expect(measureSuccessRate(matchCases, 1)).toBeGreaterThanOrEqual(0.9);
});

it('has a success@3 of at least 96%', () => {
  expect(measureSuccessRate(matchCases, 3)).toBeGreaterThanOrEqual(0.96);
});

it.each([...CATEGORIES].filter(name => name !== 'no_match'))(
  'has a success@1 of at least 75%% in %s',
  name => {
    const categoryCases = matchCases.filter(({ category }) => category === name);
    expect(measureSuccessRate(categoryCases, 1)).toBeGreaterThanOrEqual(0.75);
  },
);

it('returns results for at most 3 of the 12 no-match queries', () => {
  expect(noMatchCases).toHaveLength(12);
  expect(noMatchCases.filter(({ rankedIds }) => rankedIds.length > 0).length).toBeLessThanOrEqual(
    3,
  );
});

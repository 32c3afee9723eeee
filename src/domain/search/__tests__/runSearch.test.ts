import fc from 'fast-check';

import { buildSampleIndex, readSampleCatalog } from '@test/sampleCatalog';
import { buildExcerpt, highlightMatches } from '../highlightMatches';
import { runSearch } from '../runSearch';
import { buildSearchDocuments } from '../searchDocuments';
import { buildSearchIndex, type SearchIndex } from '../searchIndex';
import { suggestSpelling } from '../suggestSpelling';

let index: SearchIndex;

beforeAll(async () => {
  index = await buildSampleIndex();
});

describe('runSearch', () => {
  it.each([
    ['a prefix', 'voicem', 'service:voicemail'],
    ['a transposition', 'langauge', 'action:change_language'],
    ['Arabic-Indic digits', '٢٠ جيجا', 'service:data_monthly'],
    ['a preposition and the article', 'بالسلط', 'store:balqa_salt'],
    ['a possessive', 'بصمتي', 'action:biometric_login'],
    ['a broken plural', 'قسائم', 'action:redeem_voucher'],
    ['dialect', 'ضاع تلفوني', 'faq:lost_phone'],
    ['Arabizi', 'kashf 7sab', 'action:export_statement'],
    ['Arabic typed on the English layout', '[va', 'store:jerash_center'],
    ['English typed on the Arabic layout', 'حعن', 'faq:puk_code'],
    ['two words without a space', 'paybill', 'action:pay_bill'],
  ])('understands %s', (_, query, expectedId) => {
    expect(runSearch(index, query).ids[0]).toBe(expectedId);
  });

  it('ranks every document first for its exact title, in both languages', () => {
    const misrankedTitles = buildSearchDocuments(readSampleCatalog()).flatMap(({ id, titles }) =>
      titles.filter(title => runSearch(index, title).ids[0] !== id),
    );
    expect(misrankedTitles).toEqual([]);
  });

  it('lists questions for the start of one', () => {
    expect(runSearch(index, 'how do I').ids).toContain('faq:cancel_service');
  });

  it.each(['', '   ', '؟!', '😀', 'constructor', '__proto__', 'x'.repeat(500)])(
    'finds nothing for case %#',
    query => {
      expect(runSearch(index, query).ids).toEqual([]);
    },
  );

  it('leaves out the documents that are not visible', () => {
    const { ids } = runSearch(index, 'pay bill', id => id.startsWith('faq:'));
    expect(new Set(ids.map(id => id.split(':')[0]))).toEqual(new Set(['faq']));
  });

  it('returns distinct ids for any text', () => {
    const hasDistinctIds = (query: string) => {
      const { ids } = runSearch(index, query);
      return new Set(ids).size === ids.length;
    };
    fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), hasDistinctIds), {
      seed: 1,
    });
  });
});

describe("an operator's own service", () => {
  let extendedIndex: SearchIndex;

  beforeAll(async () => {
    const catalog = readSampleCatalog();
    catalog.services.push({
      id: 'kids_tv',
      name: { en: 'Kids TV', ar: 'تلفزيون الأطفال' },
      description: { en: '', ar: '' },
      keywords: ['Zaghloul'],
    });
    extendedIndex = await buildSearchIndex(buildSearchDocuments(catalog));
  });

  it('is found by synonyms of its title', () => {
    expect(runSearch(extendedIndex, 'افلام للولاد').ids[0]).toBe('service:kids_tv');
  });

  it('is found by its keywords', () => {
    expect(runSearch(extendedIndex, 'zaghl').ids[0]).toBe('service:kids_tv');
  });
});

describe('highlightMatches', () => {
  it('marks the whole Arabic word, with its article', () => {
    const { terms } = runSearch(index, 'نت');
    expect(highlightMatches('حزمة الإنترنت؟', terms, index.lexicon)).toEqual([
      { text: 'حزمة ', isMatch: false },
      { text: 'الإنترنت', isMatch: true },
      { text: '؟', isMatch: false },
    ]);
  });

  it('ends an excerpt after a whole word', () => {
    expect(buildExcerpt('coverage '.repeat(10))).toBe(`${'coverage '.repeat(6).trim()}…`);
  });
});

describe('suggestSpelling', () => {
  it('suggests a word that is too far away to be corrected silently', () => {
    expect(runSearch(index, 'fowcher').ids).toEqual([]);
    expect(suggestSpelling(index, 'fowcher')).toBe('voucher');
  });

  it('suggests nothing for nonsense', () => {
    expect(suggestSpelling(index, 'zxqvw')).toBeUndefined();
  });
});

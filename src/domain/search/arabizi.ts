import type { Lexicon } from './lexicon';
import { splitAffixes } from './morphology';
import type { Candidate } from './tokens';

/** The Arabic spellings of each Latin letter or pair, the usual one first. "_" is no letter. */
const SPELLINGS = parseSpellings(`
  a:_,ا,ع aa:ا,ع,عا e:_,ي ee:ي ei:ي ai:ي i:_,ي ie:ي iy:ي ey:ي o:_,و oo:و ou:و,_ u:_,و y:ي w:و
  b:ب t:ت,ط th:ث,ذ,ظ,ض j:ج g:ق,ج,غ gh:غ h:ه,ح kh:خ d:د,ض,ذ dh:ض,ظ,ذ r:ر z:ز,ظ,ذ
  s:س,ص,ث sh:ش ch:ش,تش f:ف v:ف q:ق k:ك,ق ct:كت l:ل m:م n:ن x:كس
  2:ق,ا,ء,ي,و,_ 3:ع,غ 4:ش,ذ 5:خ 6:ط,ظ 7:ح,خ 8:ق,غ 9:ص,ض,ق`);
const INITIAL_SPELLINGS = parseSpellings('a:ا,ع e:ا,ع i:ا,ع,اي o:ا,ع,او u:ا,ع,او ai:اي ee:اي');
const FINAL_SPELLINGS = parseSpellings('a:ه,ا,ي,اء,ع e:ه,ي i:ي o:و,ه u:و,ه t:ت,ط,ه');

const PREFIXES = [
  '',
  ...'el al il l bel bil bl lal lel lil ll 3al wel w la a e i b ba bi be y ye yi bye byi t ti bt bet bit'.split(
    ' ',
  ),
];
const SUFFIXES = [
  '',
  ...'i y e eh ah ak ek ik o kom ko na ha at aat ati aty et t li ly ni ny'.split(' '),
];

const UNUSUAL_SPELLING_PENALTY = 0.025;
const AFFIX_PENALTY = 0.06;

/** Finds the Arabic words that `word` spells in Latin letters and digits, as "sha7en" spells شحن. */
export function transliterateArabizi(word: string, lexicon: Lexicon): Candidate[] {
  return splitAffixes(word, PREFIXES, SUFFIXES).flatMap(({ prefix, stem, suffix }) => {
    const affixPenalty = [prefix, suffix].filter(Boolean).length * AFFIX_PENALTY;
    return listSpellings(stem, lexicon).flatMap(({ arabic, penalty }) => {
      const lexeme = lexicon.getLexeme(arabic);
      if (!lexeme) return [];
      return { lexeme, confidence: getBaseConfidence(word, arabic) - penalty - affixPenalty };
    });
  });
}

// An English word can spell a short Arabic word by chance. One with a digit is surely Arabizi.
function getBaseConfidence(latin: string, arabic: string): number {
  return /\d/.test(latin) ? 0.97 : Math.min(0.95, 0.61 + 0.07 * arabic.length);
}

/** Spells `latin` letter by letter, abandoning a spelling once no known word starts with it. */
function listSpellings(latin: string, lexicon: Lexicon) {
  const spellings: { arabic: string; penalty: number }[] = [];

  function extendSpelling(index: number, arabic: string, penalty: number) {
    if (arabic !== '' && !lexicon.arabicPrefixes.has(arabic)) return;
    if (index === latin.length) {
      spellings.push({ arabic, penalty });
      return;
    }
    // Arabic writes a doubled consonant once.
    if (latin[index] === latin[index - 1]) extendSpelling(index + 1, arabic, penalty);
    for (let end = index + 1; end <= Math.min(index + 2, latin.length); end++) {
      getLetterSpellings(latin, index, end).forEach((letters, rank) =>
        extendSpelling(end, arabic + letters, penalty + (rank > 0 ? UNUSUAL_SPELLING_PENALTY : 0)),
      );
    }
  }

  extendSpelling(0, '', 0);
  return spellings;
}

function getLetterSpellings(latin: string, start: number, end: number): string[] {
  const letters = latin.slice(start, end);
  return (
    (start === 0 ? INITIAL_SPELLINGS.get(letters) : undefined) ??
    (end === latin.length ? FINAL_SPELLINGS.get(letters) : undefined) ??
    SPELLINGS.get(letters) ??
    []
  );
}

function parseSpellings(table: string): Map<string, string[]> {
  const rows = table.trim().split(/\s+/);
  return new Map(
    rows.map(row => {
      const [latin = '', arabic = ''] = row.split(':');
      return [latin, arabic.replace('_', '').split(',')];
    }),
  );
}

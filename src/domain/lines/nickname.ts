export const MAX_NICKNAME_LENGTH = 20;

// A flag, or a base character with its marks and joined emoji. Hermes has no Intl.Segmenter.
const CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|\P{M}(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D\P{M})*/gu;

export function countCharacters(text: string): number {
  return text.trim().match(CHARACTER)?.length ?? 0;
}

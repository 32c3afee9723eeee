import { Text } from '@/components/Text';
import type { TypeVariant } from '@/design-system/typography';
import type { TextSegment } from '@/domain/search/highlightMatches';

interface HighlightedTextProps {
  segments: TextSegment[];
  /** The variant of the enclosing Text. */
  variant?: TypeVariant;
}

export function HighlightedText({ segments, variant }: HighlightedTextProps) {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} variant={variant} weight="bold" color="primary">
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

import SpellCheck from 'lucide-react-native/icons/spell-check';

import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';

interface SpellingSuggestionProps {
  suggestion: string | undefined;
  onAccept: (suggestion: string) => void;
}

export function SpellingSuggestion({ suggestion, onAccept }: SpellingSuggestionProps) {
  if (!suggestion) return null;
  return (
    <ListSection>
      <ListItem
        leading={<TintedIcon icon={SpellCheck} />}
        title={t('search.didYouMean', { suggestion: joinParts(suggestion) })}
        trailing={<DisclosureIcon />}
        onPress={() => onAccept(suggestion)}
      />
    </ListSection>
  );
}

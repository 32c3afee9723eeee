import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { t } from '@/i18n';
import type { ResultGroup, ResultKind } from '../searchResults';

interface ScopeChipsProps {
  groups: ResultGroup[];
  /** Undefined for all kinds. */
  scope: ResultKind | undefined;
  onChange: (scope: ResultKind | undefined) => void;
}

export function ScopeChips({ groups, scope, onChange }: ScopeChipsProps) {
  return (
    <ChipBar>
      <Chip
        role="radio"
        label={t('search.all')}
        isSelected={!scope}
        onPress={() => onChange(undefined)}
      />
      {groups.map(({ kind, results }) => (
        <Chip
          key={kind}
          role="radio"
          label={`${t(`search.kinds.${kind}`)} ${results.length}`}
          isSelected={kind === scope}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipBar>
  );
}

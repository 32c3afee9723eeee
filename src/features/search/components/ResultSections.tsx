import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useHasMounted } from '@/components/DeferredMount';
import { LinkButton } from '@/components/LinkButton';
import { ListSection } from '@/components/ListSection';
import { t } from '@/i18n';
import type { ResultGroup, ResultKind, SearchResult } from '../searchResults';

// These bound the rows that one keystroke renders.
const FIRST_GROUP_ROW_COUNT = 3;
const OTHER_GROUP_ROW_COUNT = 2;
const PAGE_ROW_COUNT = 12;

type RenderRow = (result: SearchResult) => ReactElement;

interface ResultOverviewProps {
  /** Shown above the groups, and left out of its own. */
  bestResult: SearchResult | undefined;
  groups: ResultGroup[];
  renderRow: RenderRow;
  onSelectScope: (kind: ResultKind) => void;
}

export function ResultOverview({
  bestResult,
  groups,
  renderRow,
  onSelectScope,
}: ResultOverviewProps) {
  // The later groups are behind the keyboard, so the first results do not wait for them.
  const mountedGroups = useHasMounted() ? groups : groups.slice(0, 1);
  return (
    <>
      {bestResult && (
        <ListSection title={t('search.bestMatch')}>{renderRow(bestResult)}</ListSection>
      )}
      {mountedGroups.map(({ kind, results }, index) => {
        const others = results.filter(result => result !== bestResult);
        const rowCount = index === 0 ? FIRST_GROUP_ROW_COUNT : OTHER_GROUP_ROW_COUNT;
        if (others.length === 0) return null;
        return (
          <ListSection
            key={kind}
            title={t(`search.kinds.${kind}`)}
            trailing={
              others.length > rowCount && (
                <LinkButton
                  label={t('search.seeAll', { total: results.length })}
                  onPress={() => onSelectScope(kind)}
                />
              )
            }
          >
            {others.slice(0, rowCount).map(renderRow)}
          </ListSection>
        );
      })}
    </>
  );
}

export function ScopedResults({ group, renderRow }: { group: ResultGroup; renderRow: RenderRow }) {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  return (
    <>
      <ListSection title={t(`search.kinds.${group.kind}`)}>
        {group.results.slice(0, rowCount).map(renderRow)}
      </ListSection>
      {group.results.length > rowCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}

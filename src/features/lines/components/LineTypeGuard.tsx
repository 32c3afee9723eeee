import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { formatLineTypes } from '@/components/lines/lineLabels';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { t } from '@/i18n';
import { ACTION_REGISTRY, appliesToLineType, type ActionKey } from '@/navigation/actions';
import { ActiveLinePicker } from './LinePicker';
import { RouteLineGuard } from './RouteLineGuard';

interface LineTypeGuardProps {
  actionKey: ActionKey;
  children: ReactNode;
}

/** Renders `children` while the action applies to the route's line, and otherwise says why not. */
export function LineTypeGuard({ actionKey, children }: LineTypeGuardProps) {
  const { icon, tone, lineTypes = [] } = ACTION_REGISTRY[actionKey];
  const title = t(`actions.${actionKey}.label`);
  return (
    <RouteLineGuard title={title}>
      {line =>
        appliesToLineType(actionKey, line.type) ? (
          children
        ) : (
          <ScreenLayout header={<TitleBar title={title} />}>
            <ActiveLinePicker />
            <EmptyState
              icon={icon}
              tone={tone}
              title={t('lines.unavailableTitle')}
              message={t('shortcuts.lineSwitch.addMessage', {
                action: title,
                types: formatLineTypes(lineTypes),
              })}
            />
          </ScreenLayout>
        )
      }
    </RouteLineGuard>
  );
}

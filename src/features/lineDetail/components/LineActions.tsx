import { Button } from '@/components/Button';
import type { Line } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { isBilled } from '@/domain/lines/lineType';
import { t } from '@/i18n';
import { ACTION_REGISTRY, type ActionKey } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';

/** The main actions of the active line, on Line detail and on Home's balance card. */
export function LineActions({ line, isOnGradient }: { line: Line; isOnGradient?: boolean }) {
  const openAction = useOpenAction();
  return (
    <Row wrap gap={8}>
      {listActions(line).map(({ key, label }, index) => {
        const variant = index === 0 ? 'primary' : 'secondary';
        return (
          <Button
            key={key}
            isCompact={isOnGradient}
            grow={1}
            variant={isOnGradient ? `${variant}OnGradient` : variant}
            label={label}
            requiresConnection={ACTION_REGISTRY[key].requiresConnection}
            onPress={() => openAction(key)}
          />
        );
      })}
    </Row>
  );
}

function listActions(line: Line): { key: ActionKey; label: string }[] {
  if (!isBilled(line.type)) {
    return [
      { key: 'recharge', label: t('home.recharge') },
      { key: 'renew_plan', label: t('home.renew') },
    ];
  }
  const viewBills = { key: 'view_bills', label: t('home.viewBills') } as const;
  const isOwing = line.amountDueFils + line.deferredDebtFils > 0;
  return isOwing ? [{ key: 'pay_bill', label: t('home.payNow') }, viewBills] : [viewBills];
}

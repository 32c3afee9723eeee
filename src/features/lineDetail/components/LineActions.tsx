import { Button } from '@/components/Button';
import type { Line } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { isBilled } from '@/domain/lines/lineType';
import { t } from '@/i18n';
import { useOpenAction } from '@/navigation/useOpenAction';

export function LineActions({ line, onRenew }: { line: Line; onRenew: () => void }) {
  const openAction = useOpenAction();
  const hasAmountDue = line.amountDueFils > 0;
  return (
    <Row wrap gap={8}>
      <Button
        grow={1}
        requiresConnection
        label={t(hasAmountDue ? 'home.payNow' : 'home.recharge')}
        onPress={() => openAction(hasAmountDue ? 'pay_bill' : 'recharge')}
      />
      {isBilled(line.type) ? (
        <Button
          grow={1}
          variant="secondary"
          label={t('home.viewBills')}
          onPress={() => openAction('view_bills')}
        />
      ) : (
        <Button
          grow={1}
          variant="secondary"
          requiresConnection
          label={t('home.renew')}
          onPress={onRenew}
        />
      )}
    </Row>
  );
}

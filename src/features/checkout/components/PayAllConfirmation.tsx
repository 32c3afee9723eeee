import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SkeletonBlock } from '@/components/SkeletonBlock';
import { SupportingText } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { useBackInterceptor } from '@/components/useBackInterceptor';
import type { Line } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { usePayAll } from '../hooks/usePayAll';
import { NEW_CARD, usePaymentSource } from '../hooks/usePaymentSource';
import { PayAllResult } from './PayAllResult';
import { PaymentSourceField } from './PaymentSourceField';
import { QuotedLineRow } from './QuotedLineRow';
import { QuotedTotal } from './QuotedTotal';

export function PayAllConfirmation({ lines }: { lines: Line[] }) {
  const source = usePaymentSource();
  const {
    quotedLines,
    totalFils,
    isQuoting,
    quoteError,
    retryQuotes,
    isSending,
    results,
    confirmPayments,
  } = usePayAll(lines);
  // The batch would continue without this screen, opening card pages and showing no result.
  useBackInterceptor(isSending);
  if (results) return <PayAllResult results={results} />;

  const header = <TitleBar kind="close" title={t('bills.payAll.title')} />;
  if (quoteError) {
    return (
      <ScreenLayout header={header}>
        <ErrorState error={quoteError} onRetry={retryQuotes} />
      </ScreenLayout>
    );
  }
  const isQuoted = !isQuoting && totalFils > 0;
  return (
    <ScreenLayout
      header={header}
      footer={
        <Button
          label={
            isQuoted
              ? t('checkout.confirmAmount', { amount: formatJod(totalFils) })
              : t('checkout.confirm')
          }
          requiresConnection
          isDisabled={!isQuoted || !source.intentFields}
          isLoading={isSending}
          onPress={() => source.intentFields && confirmPayments(source.intentFields)}
        />
      }
    >
      <Column align="center" style={{ paddingVertical: 8 }}>
        {isQuoting ? (
          <SkeletonBlock width={184} height={60} />
        ) : (
          <QuotedTotal totalFils={totalFils} />
        )}
        <SupportingText isCentered>{t('bills.payAll.hint')}</SupportingText>
      </Column>
      <ListSection>
        {quotedLines.map(quotedLine => (
          <QuotedLineRow key={quotedLine.line.id} {...quotedLine} />
        ))}
      </ListSection>
      <Column style={{ pointerEvents: isSending ? 'none' : 'auto' }}>
        <PaymentSourceField source={source} acceptsVoucher={false} />
      </Column>
      {source.option === NEW_CARD && <Banner tone="info" message={t('bills.payAll.newCardHint')} />}
    </ScreenLayout>
  );
}

import Mic from 'lucide-react-native/icons/mic';

import { Card } from '@/components/Card';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { SupportingText, Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { TintedIcon } from '@/components/TintedIcon';
import { formatCard, TRANSACTION_ICONS } from '@/components/transactions/transactionLabels';
import { describeError } from '@/data/api/errors';
import type { Transaction } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';
import { useTemplateLabels } from '../hooks/useTemplateLabels';
import { formatVoiceCommand, getPhraseError } from '../phrases';

interface PhraseEditorProps {
  transaction: Transaction;
  phrase: string;
  requestError: unknown;
  onChangePhrase: (phrase: string) => void;
}

/** The transaction to repeat, its phrase field and the resulting voice command. */
export function PhraseEditor({
  transaction,
  phrase,
  requestError,
  onChangePhrase,
}: PhraseEditorProps) {
  const { action, target } = useTemplateLabels(transaction);
  return (
    <>
      <ListSection>
        <ListItem
          leading={<TintedIcon {...TRANSACTION_ICONS[transaction.type]} />}
          title={action}
          subtitle={transaction.card ? `${target} · ${formatCard(transaction.card)}` : target}
        />
      </ListSection>
      <TextField
        label={t('repeats.phrase')}
        hint={t('repeats.phraseHint')}
        error={requestError ? describeError(requestError) : getPhraseError(phrase)}
        returnKeyType="done"
        value={phrase}
        onChangeText={onChangePhrase}
      />
      <Card>
        <Column align="center" gap={6}>
          <TintedIcon icon={Mic} tone="accent" size={48} />
          <SupportingText isCentered>{t('repeats.whatToSay')}</SupportingText>
          <Text variant="title" isCentered style={{ alignSelf: 'stretch' }}>
            {formatVoiceCommand(phrase)}
          </Text>
          <SupportingText isCentered>{t('repeats.confirmationNote')}</SupportingText>
        </Column>
      </Card>
    </>
  );
}

import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import Repeat from 'lucide-react-native/icons/repeat';

import { Card, Divider } from '@/components/Card';
import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { Touchable } from '@/components/Touchable';
import { TRANSACTION_ICONS } from '@/components/transactions/transactionLabels';
import type { SavedCard, VoiceShortcut } from '@/data/api/schema';
import { useIsOnline } from '@/data/connectivity';
import { useCardsQuery } from '@/data/queries/cards';
import { Row } from '@/design-system/layout';
import { openCheckout } from '@/features/checkout';
import { t } from '@/i18n';
import { useTemplateLabels } from '../hooks/useTemplateLabels';
import { formatVoiceCommand } from '../phrases';

export function TemplateCard({
  template,
  onEdit,
}: {
  template: VoiceShortcut;
  onEdit: () => void;
}) {
  const { id, phrase, transaction, transactionTemplate: intent } = template;
  const { action, target } = useTemplateLabels(transaction);
  const warning = getWarning(template, useCardsQuery().data);
  const runColor = useIsOnline() ? 'primary' : 'onSurfaceVariant';

  function runTemplate() {
    if (intent) openCheckout({ intent });
    else router.push(`/repeats/${id}/run`);
  }

  return (
    <Card isFlush>
      <ListItem
        leading={<TintedIcon {...TRANSACTION_ICONS[transaction.type]} />}
        title={action}
        subtitle={target}
        trailing={<DisclosureIcon />}
        onPress={onEdit}
      />
      {warning && (
        <Row wrap gap={8} style={{ paddingHorizontal: 16, paddingBottom: 12 }}>
          <StatusTag tone="warning" label={warning.label} />
          <SupportingText>{warning.hint}</SupportingText>
        </Row>
      )}
      <Divider isInset />
      <Row style={{ paddingStart: 16 }}>
        <Row flex={1} gap={8} style={{ paddingVertical: 8 }}>
          <Icon icon={Mic} size={16} color="accent" />
          <SupportingText color="onSurface">{formatVoiceCommand(phrase)}</SupportingText>
        </Row>
        <Touchable
          aria-label={t('repeats.run', { phrase })}
          onPress={runTemplate}
          style={{ flexDirection: 'row', alignItems: 'center', gap: 6, padding: 16 }}
        >
          <Icon icon={Repeat} size={16} color={runColor} />
          <SupportingText weight="semibold" color={runColor}>
            {t('checkout.repeat')}
          </SupportingText>
        </Touchable>
      </Row>
    </Card>
  );
}

function getWarning(
  { transactionTemplate: intent }: VoiceShortcut,
  cards: SavedCard[] | undefined,
) {
  if (!intent) return { label: t('repeats.lineRemoved'), hint: t('repeats.lineHint') };
  if (!intent.savedCardId || !cards) return undefined;
  const card = cards.find(({ id }) => id === intent.savedCardId);
  if (card && !card.expired) return undefined;
  return {
    label: t(card ? 'repeats.cardExpired' : 'repeats.cardRemoved'),
    hint: t('repeats.cardHint'),
  };
}

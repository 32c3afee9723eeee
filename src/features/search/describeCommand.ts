import { getLineName } from '@/components/lines/lineLabels';
import { describeUnitQuantity } from '@/components/lines/unitLabels';
import type { Line, UnitBalance } from '@/data/api/schema';
import { isBilled } from '@/domain/lines/lineType';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { formatFilsForInput } from '@/domain/money/amount';
import type { PaymentCommand, Question } from '@/domain/search/parseCommand';
import { joinParts } from '@/domain/text/bidi';
import { getLastValidTime, type DateInput } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatDataSize, formatJod } from '@/i18n/quantities';
import type { ActionKey } from '@/navigation/actions';

export interface CommandDescription {
  title: string;
  subtitle: string;
  /** The action whose screen opens, with `params` in its route. */
  actionKey: ActionKey;
  params: Record<string, string | number | undefined>;
}

export function describeCommand(
  command: PaymentCommand | Question,
  lines: Line[],
  activeLine: Line | undefined,
): CommandDescription | undefined {
  if (command.kind === 'recharge') {
    return describePayment({ ...command, msisdn: command.msisdn ?? activeLine?.msisdn }, lines);
  }
  if (!activeLine) return undefined;
  if (command.kind !== 'question') return describePayment(command, lines);

  const { subject, msisdn } = command;
  const line = lines.find(candidate => candidate.msisdn === msisdn) ?? activeLine;
  const isAboutMoney = subject === 'balance' || subject === 'amountDue';
  const { title, detail } = isAboutMoney
    ? describeMoney(subject, line)
    : describeUnits(subject, line);
  return {
    title,
    subtitle: joinParts(getLineName(line), detail),
    actionKey: isAboutMoney && line.amountDueFils > 0 ? 'pay_bill' : 'check_units',
    params: { lineId: line.id },
  };
}

function describePayment(
  { kind, msisdn, amountFils, dataMB }: PaymentCommand,
  lines: Line[],
): CommandDescription {
  const actionKey = kind === 'recharge' ? 'recharge' : 'send_gift';
  const value = (amountFils && formatJod(amountFils)) || (dataMB && formatDataSize(dataMB));
  const ownLine = lines.find(line => line.msisdn === msisdn);
  const recipient = ownLine ? getLineName(ownLine) : msisdn && formatMsisdn(msisdn);
  return {
    title: value ? t(`search.commands.${actionKey}`, { value }) : t(`actions.${actionKey}.title`),
    subtitle: joinParts(recipient, t('search.confirmsFirst')),
    actionKey,
    params: {
      to: msisdn,
      amount: amountFils && formatFilsForInput(amountFils),
      type: { recharge: undefined, creditGift: 'credit', dataGift: 'data' }[kind],
      dataMB,
    },
  };
}

export function describeMoney(subject: 'balance' | 'amountDue', line: Line) {
  if (subject === 'balance' && !isBilled(line.type)) {
    return {
      title: t('search.answers.balance', { amount: formatJod(line.balanceFils) }),
      detail: describeValidity(line.status === 'expired' ? undefined : line.expiryDate),
    };
  }
  const owedFils = line.amountDueFils + line.deferredDebtFils;
  const dueDate = line.dueDate ?? line.debtDueDate;
  if (owedFils === 0) return { title: t('search.answers.nothingDue') };
  return {
    title: t('search.answers.amountDue', { amount: formatJod(owedFils) }),
    detail:
      dueDate &&
      t(line.overdue ? 'home.overdueSince' : 'home.dueBy', { date: formatDayAndMonth(dueDate) }),
  };
}

function describeUnits(subject: UnitBalance['kind'] | 'units', line: Line) {
  const balances = line.units
    .filter(({ kind }) => subject === 'units' || kind === subject)
    .filter(({ unlimited, remaining }) => unlimited || remaining > 0);
  if (balances.length === 0) return { title: t(`search.answers.noneLeft.${subject}`) };

  const quantity = balances
    .map(({ kind, unlimited, remaining }) =>
      unlimited ? t(`units.unlimited.${kind}`) : describeUnitQuantity(kind, remaining),
    )
    .join(t('common.comma'));
  const hasUnlimited = balances.some(({ unlimited }) => unlimited);
  const expiresAt = balances.length === 1 ? balances[0]?.expiresAt : undefined;
  return {
    title: hasUnlimited ? quantity : t('search.answers.remaining', { quantity }),
    detail: expiresAt && describeValidity(getLastValidTime(expiresAt)),
  };
}

function describeValidity(date: DateInput | undefined) {
  return date ? t('home.validUntil', { date: formatDayAndMonth(date) }) : undefined;
}

import { usePreferencesStore } from '@/data/preferences';
import type { ColorName } from '@/design-system/colors';
import { Row } from '@/design-system/layout';
import { formatFils, formatSignedFils } from '@/domain/money/amount';
import { isolateLtr } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { Text, type TextProps } from './Text';

// The Latin font's bullet is square, which looks like a missing glyph.
const FIGURE_MASK = '●●●●';

/** Returns a function that masks the figures in a text while the user hides amounts. */
export function useAmountMask(): (text: string) => string {
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  return text => (areAmountsHidden ? text.replace(/[+−]?\d[\d,]*\.\d{3}/g, FIGURE_MASK) : text);
}

interface AmountTextProps extends Omit<TextProps, 'children'> {
  fils: number;
  /** Adds "+" to a positive amount. */
  isSigned?: boolean;
}

/** An amount that obeys "hide amounts". */
export function AmountText({ fils, isSigned, weight = 'semibold', ...textProps }: AmountTextProps) {
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  const figure = isSigned ? formatSignedFils(fils) : formatFils(fils);
  const text = areAmountsHidden ? FIGURE_MASK : figure;
  return (
    <Text isNumeric weight={weight} {...textProps}>
      {isSigned || fils < 0 ? isolateLtr(text) : text}
    </Text>
  );
}

interface MainAmountProps {
  fils: number;
  variant?: 'figure' | 'display';
  color?: ColorName;
  currencyColor?: ColorName;
}

/** The large figure of a screen, with its currency. */
export function MainAmount({
  fils,
  variant = 'figure',
  color,
  currencyColor = 'onSurfaceVariant',
}: MainAmountProps) {
  return (
    <Row accessible wrap align="baseline" style={{ columnGap: 8 }}>
      <AmountText fils={fils} variant={variant} weight="bold" color={color} />
      <Text weight="medium" color={currencyColor}>
        {t('common.jod')}
      </Text>
    </Row>
  );
}

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { use } from 'react';
import { TextInput } from 'react-native';

import { Column, Row } from '@/design-system/layout';
import { getFontStyle } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { playSelectionHaptic } from '@/device/haptics';
import { formatFilsForInput, parseAmountFils } from '@/domain/money/amount';
import {
  createAmountSchema,
  stepAmount,
  type AmountIssue,
  type AmountLimits,
} from '@/domain/money/amountSchema';
import { t } from '@/i18n';
import { Chip } from './Chip';
import { ChipBar } from './ChipBar';
import { FieldError } from './FieldError';
import { InsideSheetContext } from './Sheet';
import { SupportingText, Text } from './Text';
import { ToolbarButton } from './ToolbarButton';

const STEPPER_FILS = 500;

interface AmountFieldProps {
  /** The typed text. `createAmountSchema(limits)` converts it to fils. */
  value: string;
  onChange: (text: string) => void;
  limits: AmountLimits;
  presetsFils: number[];
  hint?: string;
}

export function AmountField({ value, onChange, limits, presetsFils, hint }: AmountFieldProps) {
  const colors = useColors();
  const Input = use(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const amountFils = parseAmountFils(value);
  const error = describeAmountIssue(value, limits);
  const fontSize = value.length > 4 ? 36 : 52;

  function changeByStep(direction: 1 | -1) {
    playSelectionHaptic();
    onChange(
      formatFilsForInput(
        stepAmount(amountFils ?? 0, direction, { ...limits, stepFils: STEPPER_FILS }),
      ),
    );
  }

  return (
    <Column gap={16} style={{ paddingVertical: 16 }}>
      <Column gap={4}>
        <Row justify="space-between" style={{ paddingHorizontal: 12 }}>
          <ToolbarButton
            icon={Minus}
            label={t('common.decreaseAmount')}
            onPress={() => changeByStep(-1)}
          />
          <Row align="baseline" gap={4} style={{ flexShrink: 1 }}>
            <Input
              aria-label={t('common.amountInJod')}
              value={value}
              onChangeText={onChange}
              placeholder="0"
              placeholderTextColor={colors.onSurfaceVariant}
              keyboardType="decimal-pad"
              selectTextOnFocus
              allowFontScaling={false}
              style={{
                flexShrink: 1,
                minWidth: 0,
                width: (Math.max(value.length, 1) * 0.64 + 0.2) * fontSize,
                height: 68,
                padding: 0,
                outlineStyle: 'solid',
                outlineWidth: 0,
                fontFamily: getFontStyle('latin', 'figure').fontFamily,
                fontSize,
                textAlign: 'center',
                color: error ? colors.error : colors.onSurface,
              }}
            />
            <Text color="onSurfaceVariant" weight="medium" style={{ flexShrink: 0 }}>
              {t('common.jod')}
            </Text>
          </Row>
          <ToolbarButton
            icon={Plus}
            label={t('common.increaseAmount')}
            onPress={() => changeByStep(1)}
          />
        </Row>
        <Column align="center" style={{ minHeight: 24 }}>
          {error ? (
            <FieldError message={error} />
          ) : (
            <SupportingText isCentered>{hint}</SupportingText>
          )}
        </Column>
      </Column>
      <ChipBar isCentered>
        {presetsFils.map(presetFils => (
          <Chip
            key={presetFils}
            role="radio"
            label={formatFilsForInput(presetFils)}
            isSelected={presetFils === amountFils}
            onPress={() => onChange(formatFilsForInput(presetFils))}
          />
        ))}
      </ChipBar>
    </Column>
  );
}

function describeAmountIssue(text: string, limits: AmountLimits): string | undefined {
  const issue = createAmountSchema(limits).safeParse(text).error?.issues[0];
  if (!issue || text.trim() === '') return undefined;
  return t(`common.amountIssues.${issue.message as AmountIssue}`, {
    min: formatFilsForInput(limits.minFils),
    max: formatFilsForInput(limits.maxFils),
    step: formatFilsForInput(limits.stepFils),
  });
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, TextBox } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePlatform } from '../../../platform/context';
import { spacing, useTheme } from '../../../theme';
import { formatAmountInWords } from '../../../utils/money';
import { useAmountGrouping } from '../hooks/useAmountGrouping';
import { toQuantity } from '../model/displayText';
import { parseNumberText } from '../model/fieldRules';
import type { NumberField } from '../model/fields';
import { formatText, getUnitName } from '../model/formatText';
import { formatInputNumber } from '../model/inputTexts';
import { findNearestStopIndex } from '../model/sliderStops';

const MIN_AMOUNT_IN_WORDS = 1000;
/** Holds 9,99,99,999, so that the boxes of a form line up. */
const MIN_BOX_WIDTH = 140;
const BOX_PADDING = 48;
const CHARACTER_WIDTH = 8.3;
const MAX_BOX_SCALE = 1.7;
const MIN_LABEL_WIDTH = 100;

interface NumberInputProps {
  field: NumberField;
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
}

/** A label, a text box and a slider that edit the same value. */
export function NumberInput({
  field,
  text,
  error,
  onChangeText,
}: NumberInputProps): ReactElement {
  const { t } = useTranslation('calculators');
  const language = useLanguage();
  const { colors } = useTheme();
  const { Slider } = usePlatform().views;
  const { fontScale } = useWindowDimensions();
  const groupingProps = useAmountGrouping(text, onChangeText);
  const { unit, sliderStops, hint } = field;
  const isAmount = unit === 'rupees';
  const label = formatText(field.label, language);
  const value = parseNumberText(field, text);
  const note =
    isAmount && value !== null && value >= MIN_AMOUNT_IN_WORDS
      ? formatAmountInWords(value, language)
      : hint && formatText(hint, language);
  const boxWidth =
    Math.max(MIN_BOX_WIDTH, BOX_PADDING + text.length * CHARACTER_WIDTH) *
    Math.min(fontScale, MAX_BOX_SCALE);

  const unitText = !isAmount && (
    <AppText tone="textSecondary" style={styles.unit}>
      {unit === 'percent' ? '%' : getUnitName(unit, value ?? 0, language)}
    </AppText>
  );

  return (
    <View>
      <View style={styles.row}>
        <View
          style={[styles.labels, { minWidth: MIN_LABEL_WIDTH * fontScale }]}
        >
          <AppText variant="smallStrong">{label}</AppText>
          {!!note && (
            <AppText variant="caption" tone="textSecondary">
              {note}
            </AppText>
          )}
        </View>
        <TextBox
          label={label}
          value={text}
          {...(isAmount ? groupingProps : { onChangeText })}
          hasError={error !== undefined}
          inputMode={field.multipleOf === undefined ? 'decimal' : 'numeric'}
          returnKeyType="done"
          selectTextOnFocus
          textAlign="right"
          weight={700}
          leading={isAmount && <AppText tone="textSecondary">₹</AppText>}
          trailing={unitText}
          style={[styles.box, { width: boxWidth }]}
        />
      </View>
      {error !== undefined && (
        <AppText
          variant="caption"
          tone="danger"
          align="right"
          role="alert"
          style={styles.error}
        >
          {error}
        </AppText>
      )}
      <Slider
        value={findNearestStopIndex(sliderStops, value ?? 0)}
        minimumValue={0}
        maximumValue={sliderStops.length - 1}
        step={1}
        onValueChange={index =>
          onChangeText(
            formatInputNumber(
              sliderStops[Math.round(index)] ?? field.defaultValue,
            ),
          )
        }
        accessibilityLabel={t('screen.slider', {
          label,
          value: formatText(toQuantity(unit, value ?? 0), language),
        })}
        activeColor={colors.primary}
        trackColor={colors.cardBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // The box grows only when large text has wrapped it onto a line of its own.
  labels: { flex: 1000 },
  box: { flexGrow: 1, maxWidth: '100%', gap: spacing.xs },
  unit: { paddingRight: spacing.md },
  error: { marginTop: spacing.xs },
});

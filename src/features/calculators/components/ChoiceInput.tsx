import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Chip,
  ChipWrap,
  Field as LabelledControl,
} from '../../../components/common';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { useTextFormatter } from '../hooks/useTextFormatter';
import type { ChoiceField } from '../model/fields';

interface ChoiceInputProps {
  field: ChoiceField;
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** Options of equal width in two or three columns. A longer label widens its option. */
export function ChoiceInput({
  field: { label, options },
  value,
  error,
  onChange,
}: ChoiceInputProps): ReactElement {
  const formatText = useTextFormatter();
  const rowWidth = useWindowDimensions().width - 2 * SCREEN_GUTTER;
  const columnCount = options.length % 3 === 0 ? 3 : 2;
  // One dp of slack keeps rounding from wrapping the last column.
  const minWidth = (rowWidth + spacing.sm) / columnCount - spacing.sm - 1;
  return (
    <LabelledControl label={formatText(label)} error={error}>
      <View role="radiogroup" aria-label={formatText(label)}>
        <ChipWrap>
          {options.map(option => (
            <View key={option.value} style={[styles.option, { minWidth }]}>
              <Chip
                variant="choice"
                label={formatText(option.label)}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            </View>
          ))}
        </ChipWrap>
      </View>
    </LabelledControl>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, maxWidth: '100%' },
});

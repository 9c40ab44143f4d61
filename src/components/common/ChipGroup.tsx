import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER, spacing } from '../../theme';
import { Chip } from './Chip';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function renderChips<Value>(
  { options, value, onChange }: SingleChoiceProps<Value>,
  variant: 'filter' | 'choice',
): ReactElement[] {
  return options.map(option => (
    <Chip
      key={String(option.value)}
      variant={variant}
      label={option.label}
      icon={option.icon}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One row inside the screen's gutters that scrolls sideways to the screen's edges. */
export function ScrollRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipWrap({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.wrap}>{children}</View>;
}

/** A scrolling row of pills with one selected. */
export function FilterChips<Value>(
  props: SingleChoiceProps<Value>,
): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <ScrollRow>{renderChips(props, 'filter')}</ScrollRow>
    </View>
  );
}

/** Wrapping form options with one selected. */
export function ChoiceChips<Value>(
  props: SingleChoiceProps<Value>,
): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.wrap}>
      {renderChips(props, 'choice')}
    </View>
  );
}

interface CheckboxChipsProps<Value> extends PropsWithChildren {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onToggle: (value: Value) => void;
}

/** Wrapping form options of which any number are selected. `children` follow the last chip. */
export function CheckboxChips<Value extends string>({
  options,
  values,
  onToggle,
  children,
}: CheckboxChipsProps<Value>): ReactElement {
  return (
    <ChipWrap>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          variant="choice"
          role="checkbox"
          label={label}
          isSelected={values.includes(value)}
          onPress={() => onToggle(value)}
        />
      ))}
      {children}
    </ChipWrap>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollContent: { paddingHorizontal: SCREEN_GUTTER, gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

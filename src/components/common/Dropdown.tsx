import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import {
  createStyles,
  getFontStyle,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import type { Option } from './ChipGroup';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;

interface DropdownProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** At the normal font size. */
  width?: number;
}

function ChevronIcon(): ReactElement {
  return <Icon name="chevron-down" size={16} />;
}

/**
 * A compact picker whose list opens over the content below. Give its row a `zIndex`.
 * It holds up to six options: Android cannot scroll a list that lies outside its parent.
 */
export function Dropdown<Value extends string>({
  label,
  options,
  value,
  onChange,
  width,
}: DropdownProps<Value>): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? '';
  return (
    <DropDownPicker<Value>
      items={options.map(option => ({
        value: option.value,
        label: option.label,
      }))}
      value={value}
      setValue={getValue => onChange(getValue(value))}
      open={isOpen}
      setOpen={setIsOpen}
      listMode="SCROLLVIEW"
      maxHeight={MIN_TOUCH_SIZE * 6}
      // Otherwise the first press on an option only closes the keyboard.
      scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
      closeOnBackPressed
      props={{
        // The library's TouchableOpacity does not forward `role`.
        accessibilityRole: 'button',
        'aria-label': `${label}: ${selectedLabel}`,
        'aria-expanded': isOpen,
      }}
      labelProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }}
      ArrowDownIconComponent={ChevronIcon}
      ArrowUpIconComponent={ChevronIcon}
      renderListItem={item => (
        <Touchable
          label={item.label}
          role="radio"
          aria-checked={item.isSelected}
          style={[styles.item, item.isSelected && styles.selectedItem]}
          onPress={() => {
            setIsOpen(false);
            onChange(item.value);
          }}
        >
          <AppText
            variant="smallStrong"
            tone={item.isSelected ? 'primary' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {item.label}
          </AppText>
        </Touchable>
      )}
      containerStyle={
        width === undefined
          ? undefined
          : { width: width * Math.max(1, fontScale) }
      }
      style={styles.box}
      textStyle={[getFontStyle(selectedLabel, 13, 600), styles.text]}
      dropDownContainerStyle={styles.list}
    />
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: MIN_TOUCH_SIZE,
    borderColor: colors.inputBorder,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
  },
  text: { color: colors.text },
  list: { borderColor: colors.inputBorder, backgroundColor: colors.card },
  item: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
  selectedItem: { backgroundColor: colors.primaryTint },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field, Icon, ScrollRow, Touchable } from '../../../components/common';
import {
  brandColors,
  createStyles,
  MIN_TOUCH_SIZE,
  posterColors,
  radii,
} from '../../../theme';

const COLOR_NAMES = Object.keys(brandColors) as (keyof typeof brandColors)[];

interface BrandColorPickerProps {
  color: string;
  onChange: (color: string) => void;
}

export function BrandColorPicker({
  color,
  onChange,
}: BrandColorPickerProps): ReactElement {
  const { t } = useTranslation('brand');
  const styles = useStyles();
  return (
    <Field label={t('fields.color')}>
      <ScrollRow>
        <View
          role="radiogroup"
          aria-label={t('fields.color')}
          style={styles.swatches}
        >
          {COLOR_NAMES.map(name => {
            const isSelected = brandColors[name] === color;
            return (
              <Touchable
                key={name}
                role="radio"
                aria-checked={isSelected}
                label={t(`colors.${name}`)}
                onPress={() => onChange(brandColors[name])}
                style={styles.target}
              >
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: brandColors[name] },
                  ]}
                >
                  {isSelected && (
                    <Icon
                      name="checkmark"
                      size={20}
                      color={posterColors.paper}
                    />
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollRow>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  swatches: { flexDirection: 'row' },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
}));

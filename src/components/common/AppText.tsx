import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import {
  getFontStyle,
  textVariants,
  useTheme,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export type TextTone =
  | 'text'
  | 'textSecondary'
  | 'textOnTint'
  | 'primary'
  | 'success'
  | 'warning'
  | 'danger';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`, for text on a colored fill. */
  color?: string;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

const MAX_FONT_SCALE = 2;

function getPlainText(children: ReactNode): string {
  return typeof children === 'string'
    ? children
    : Children.toArray(children)
        .filter(child => typeof child === 'string')
        .join('');
}

/** Text in the bundled font of its own script. */
export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, weight: variantWeight } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        getFontStyle(
          getPlainText(textProps.children),
          fontSize,
          weight ?? variantWeight,
        ),
        { color: color ?? colors[tone], textAlign: align },
        style,
      ]}
    />
  );
}

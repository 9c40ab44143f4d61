import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';

interface CardProps extends PropsWithChildren {
  title?: string;
  /** False for a card that holds a `ListRow` or an edge-to-edge image. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  title,
  isPadded = true,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isPadded && styles.padded, style]}>
      {title !== undefined && (
        <AppText variant="bodyStrong" weight={700} role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
}));

import type { ReactElement } from 'react';
import { createStyles, radii, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Bottom padding that keeps a list's last row clear of the button. */
export const FAB_CLEARANCE = 96;

interface FabProps {
  label: string;
  onPress: () => void;
}

/** Pass it to `Screen` as `floatingAction`. */
export function Fab({ label, onPress }: FabProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={26} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    position: 'absolute',
    right: 20,
    bottom: 20,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 3px 8px ${colors.shadow}`,
  },
}));

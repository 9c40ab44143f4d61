import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Card } from './Card';

/** One card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.cardBorder },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ListRow, type IconName } from '../../../components/common';
import { spacing } from '../../../theme';

interface RejectionCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  reason: string;
}

/** The children are small buttons. */
export function RejectionCard({
  icon,
  title,
  reason,
  children,
}: RejectionCardProps): ReactElement {
  return (
    <Card isPadded={false}>
      <View>
        <ListRow
          icon={icon}
          accent="red"
          title={title}
          subtitle={reason}
          subtitleTone="danger"
        />
        <View style={styles.actions}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
});

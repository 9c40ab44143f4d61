import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, radii, spacing, type AccentName } from '../../theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';

interface DialogProps extends PropsWithChildren {
  icon: IconName;
  accent?: AccentName;
  title: string;
  message: string;
  onClose: () => void;
}

/** A centred dialog, open while mounted. Its children are the buttons. */
export function Dialog({
  icon,
  accent,
  title,
  message,
  onClose,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.centered} pointerEvents="box-none">
        <Entrance style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.summary}>
              <IconBadge icon={icon} accent={accent} size={56} />
              <AppText
                variant="title"
                role="heading"
                align="center"
                style={styles.text}
              >
                {title}
              </AppText>
              <AppText tone="textSecondary" align="center" style={styles.text}>
                {message}
              </AppText>
            </View>
            {children}
          </ScrollView>
        </Entrance>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(colors => ({
  centered: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radii.xxl,
    backgroundColor: colors.card,
  },
  content: { padding: 20, gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xs },
  text: { alignSelf: 'stretch' },
}));

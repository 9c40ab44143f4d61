import { DrawerActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** `tab` has the menu button, `stack` a back arrow and `modal` a close icon. */
export type ScreenKind = 'tab' | 'stack' | 'modal';

interface ScreenHeaderProps {
  title: string;
  kind: ScreenKind;
  /** Icon buttons: on the left of a tab, on the right otherwise. */
  actions?: ReactNode;
}

export function MenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="grid-outline"
      label={t('actions.openMenu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function ScreenHeader({
  title,
  kind,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  // The left side mirrors this width where there is room, which centres the title.
  const [rightWidth, setRightWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={[styles.side, styles.leftSide, { flexBasis: rightWidth }]}>
        {isTab ? (
          actions
        ) : (
          <IconButton
            icon={kind === 'modal' ? 'close' : 'arrow-back'}
            label={t(kind === 'modal' ? 'actions.close' : 'actions.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <AppText
        variant="subtitle"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View
        style={[styles.side, styles.rightSide]}
        onLayout={event =>
          setRightWidth(Math.round(event.nativeEvent.layout.width))
        }
      >
        {isTab ? <MenuButton /> : actions}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  side: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  // Shrinks to its minimum before the title wraps.
  leftSide: { flexShrink: 1000 },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexShrink: 1 },
}));

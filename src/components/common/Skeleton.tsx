import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 600;

interface SkeletonGroupProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks and announces itself once as loading. */
export function SkeletonGroup({
  style,
  children,
}: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const createFade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      });
    const animation = Animated.loop(
      Animated.sequence([createFade(0.5), createFade(1)]),
    );
    animation.start();
    return () => animation.stop();
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  borderRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  aspectRatio,
  borderRadius = radii.xs,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useTheme().colors.skeleton;
  return (
    <View
      style={{ width, height, aspectRatio, borderRadius, backgroundColor }}
    />
  );
}

interface ListSkeletonProps {
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function ListSkeleton({
  rowCount = 6,
  style,
}: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={38} height={38} borderRadius={radii.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={12} />
            <SkeletonBlock width="35%" height={10} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const A4_ASPECT_RATIO = 210 / 297;

/** The first page of a PDF. */
export function PageSkeleton({
  style,
}: Pick<SkeletonGroupProps, 'style'>): ReactElement {
  return (
    <SkeletonGroup style={style}>
      <SkeletonBlock aspectRatio={A4_ASPECT_RATIO} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SkeletonBlock, SkeletonGroup } from '../../../components/common';
import { radii, spacing } from '../../../theme';

const HERO_HEIGHT = 156;

export function HeroSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={HERO_HEIGHT} borderRadius={radii.xl} />
    </SkeletonGroup>
  );
}

export function CalculatorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      {[HERO_HEIGHT, 64, 64, 64, 200].map((height, index) => (
        <SkeletonBlock key={index} height={height} borderRadius={radii.xl} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
});

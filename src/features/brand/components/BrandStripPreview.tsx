import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import type { Brand } from '../brand';
import { BrandStrip } from './BrandStrip';

const STRIP_WIDTH = 1008;
const STRIP_HEIGHT = 220;

/** The brand strip at the width of its parent. */
export function BrandStripPreview({ brand }: { brand: Brand }): ReactElement {
  const { t } = useTranslation('brand');
  const [width, measureWidth] = useLayoutWidth();
  return (
    <View
      onLayout={measureWidth}
      style={styles.frame}
      accessible
      role="img"
      aria-label={t('previewLabel', { name: brand.name })}
    >
      {width > 0 && (
        <BrandStrip
          brand={brand}
          width={STRIP_WIDTH}
          height={STRIP_HEIGHT}
          scale={width / STRIP_WIDTH}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', aspectRatio: STRIP_WIDTH / STRIP_HEIGHT },
});

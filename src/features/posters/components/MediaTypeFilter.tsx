import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { AppText, Chip, ChipWrap } from '../../../components/common';
import { spacing } from '../../../theme';

const MEDIA_TYPES = ['image', 'video'] as const;
const MIN_TITLE_WIDTH = 100;

interface MediaTypeFilterProps {
  /** Undefined shows both types. */
  value: Template['mediaType'] | undefined;
  onChange: (value: Template['mediaType'] | undefined) => void;
}

/** The grid's heading, with one chip for each type. */
export function MediaTypeFilter({
  value,
  onChange,
}: MediaTypeFilterProps): ReactElement {
  const { t } = useTranslation('posters');
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <AppText
        variant="subtitle"
        role="heading"
        style={[styles.title, { minWidth: MIN_TITLE_WIDTH * fontScale }]}
      >
        {t('gallery.ready')}
      </AppText>
      <ChipWrap>
        {MEDIA_TYPES.map(option => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`types.${option}`)}
            isSelected={value === option}
            onPress={() => onChange(value === option ? undefined : option)}
          />
        ))}
      </ChipWrap>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  title: { flex: 1 },
});

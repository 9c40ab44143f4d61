import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, Tag } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import { useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useIsDownloaded } from '../hooks/useReferenceFiles';
import { getAppearance, type ReferenceItem } from '../kinds';
import { describeItem, getPreviewText } from '../referenceItems';

interface ReferenceRowProps {
  item: ReferenceItem;
  /** For a list that mixes kinds. */
  showsKind: boolean;
}

export const ReferenceRow = memo(function ReferenceRowView({
  item,
  showsKind,
}: ReferenceRowProps): ReactElement {
  const { t } = useTranslation('reference');
  const navigation = useNavigation();
  const { accents } = useTheme().colors;
  const isDownloaded = useIsDownloaded();
  const appearance = getAppearance(item);
  const description = joinDetails([
    showsKind && t(`kinds.${item.kind}`),
    describeItem(item, t, useLanguage()),
  ]);
  return (
    <Card isPadded={false}>
      <ListRow
        {...appearance}
        title={item.title}
        subtitle={getPreviewText(item) ?? undefined}
        onPress={() =>
          navigation.navigate('ReferenceDetail', {
            kind: item.kind,
            itemId: item.itemId,
          })
        }
      >
        {description !== '' && (
          <AppText variant="label" color={accents[appearance.accent]}>
            {description}
          </AppText>
        )}
        {isDownloaded(item) && (
          <Tag
            label={t('file.downloaded')}
            icon="checkmark-circle"
            accent="emerald"
          />
        )}
      </ListRow>
    </Card>
  );
});

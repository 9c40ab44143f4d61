import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, Tag } from '../../../components/common';
import { useTheme } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { useDescribeItem } from '../hooks/useDescribeItem';
import { useIsDownloaded } from '../hooks/useReferenceFiles';
import { getAppearance, type ReferenceItem } from '../kinds';
import { getPreviewText } from '../referenceItems';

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
  const isDownloaded = useIsDownloaded()(item);
  const describeItem = useDescribeItem();
  const appearance = getAppearance(item);
  const description = joinDetails([
    showsKind && t(`kinds.${item.kind}`),
    describeItem(item),
  ]);
  return (
    <Card isPadded={false}>
      <ListRow
        {...appearance}
        title={item.title}
        subtitle={getPreviewText(item) ?? undefined}
        childrenLabel={joinDetails([
          description,
          isDownloaded && t('file.downloaded'),
        ])}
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
        {isDownloaded && (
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

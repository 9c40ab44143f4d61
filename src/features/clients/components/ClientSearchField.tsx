import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SearchField } from '../../../components/common';

/** The window width, divided by the font scale, below which the long placeholder is cut off. */
const MIN_PLACEHOLDER_WIDTH = 300;

interface ClientSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function ClientSearchField(props: ClientSearchFieldProps): ReactElement {
  const { t } = useTranslation('clients');
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_PLACEHOLDER_WIDTH;
  return (
    <SearchField
      {...props}
      label={t('search')}
      placeholder={t(isWide ? 'searchPlaceholder' : 'search')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

type SearchFieldProps = Pick<
  TextBoxProps,
  'label' | 'value' | 'onChangeText' | 'placeholder' | 'autoFocus' | 'style'
>;

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().colors.textSecondary;
  return (
    <TextBox
      placeholder={props.label}
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search-outline" size={18} color={color} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('actions.clearSearch')}
            color={color}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

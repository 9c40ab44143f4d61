import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Notice,
  TextField,
} from '../../../components/common';
import { createStyles, radii, spacing } from '../../../theme';
import { useAccountGate } from '../../auth';
import { useBrand } from '../../brand';
import { useShareActions } from '../../share';
import type { MessageCategory } from '../kinds';

interface MessageComposerProps {
  /** The message with its names filled in. */
  text: string;
  category: MessageCategory;
  recipientName: string;
  onChangeRecipientName: (recipientName: string) => void;
}

const ADVERTISING_CATEGORIES: MessageCategory[] = [
  'protection',
  'savings',
  'recruitment',
];

export function MessageComposer({
  text,
  category,
  recipientName,
  onChangeRecipientName,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation('reference');
  const styles = useStyles();
  const brand = useBrand();
  const { requireBrand } = useAccountGate();
  return (
    <>
      <TextField
        label={t('message.recipientName')}
        placeholder={t('message.recipientExample')}
        value={recipientName}
        onChangeText={onChangeRecipientName}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.bubble}>
        <AppText variant="reading" selectable>
          {text}
        </AppText>
      </View>
      {!brand && (
        <Notice
          message={t('message.unsigned')}
          action={{ label: t('message.addName'), onPress: requireBrand }}
        />
      )}
      {ADVERTISING_CATEGORIES.includes(category) && (
        <Notice tone="warning" message={t('message.approval')} />
      )}
    </>
  );
}

export function MessageActions({ text }: { text: string }): ReactElement {
  const { t } = useTranslation(['reference', 'common']);
  const navigation = useNavigation();
  const { copyText, shareText } = useShareActions();
  return (
    <>
      <ButtonRow>
        <Button
          label={t('common:actions.copy')}
          icon="copy-outline"
          variant="outline"
          onPress={() => copyText(text)}
        />
        <Button
          label={t('common:actions.share')}
          icon="share-social-outline"
          variant="outline"
          onPress={() => shareText({ text })}
        />
      </ButtonRow>
      <Button
        label={t('message.send')}
        icon="logo-whatsapp"
        onPress={() => navigation.navigate('DirectMessage', { text })}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.xl,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
}));

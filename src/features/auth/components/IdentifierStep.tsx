import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppMark,
  AppText,
  Button,
  HeroCard,
  ListRow,
  Notice,
  RowGroup,
  TextField,
  type TextFieldProps,
} from '../../../components/common';
import { useRequestSignInCode } from '../../../hooks/api/useSignIn';
import { normalizeIdentifier, type IdentifierKind } from '../identifier';
import { getSignInErrorMessage } from '../signInErrors';
import { StepHeading } from './StepHeading';

const INPUT_PROPS: Record<IdentifierKind, Partial<TextFieldProps>> = {
  phone: {
    inputMode: 'tel',
    autoComplete: 'tel-national',
    placeholder: '98765 43210',
    leading: (
      <AppText variant="bodyStrong" tone="textSecondary">
        +91
      </AppText>
    ),
  },
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    placeholder: 'name@example.com',
  },
};

export interface IdentifierInput {
  kind: IdentifierKind;
  text: string;
}

interface IdentifierStepProps {
  input: IdentifierInput;
  onChangeInput: (input: IdentifierInput) => void;
  onCodeSent: (identifier: string) => void;
}

export function IdentifierStep({
  input,
  onChangeInput,
  onCodeSent,
}: IdentifierStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [isInvalid, setIsInvalid] = useState(false);
  const codeRequest = useRequestSignInCode();
  const { kind, text } = input;
  const otherKind = kind === 'phone' ? 'email' : 'phone';

  function changeInput(nextInput: IdentifierInput): void {
    setIsInvalid(false);
    codeRequest.reset();
    onChangeInput(nextInput);
  }

  function requestCode(): void {
    const identifier = normalizeIdentifier(text, kind);
    setIsInvalid(identifier === null);
    if (identifier !== null && !codeRequest.isPending) {
      codeRequest.mutate(identifier, {
        onSuccess: () => onCodeSent(identifier),
      });
    }
  }

  return (
    <>
      <StepHeading
        badge={
          <HeroCard>
            <AppMark size={44} />
          </HeroCard>
        }
        title={t('welcome')}
        message={t('intro')}
      />
      <TextField
        key={kind}
        {...INPUT_PROPS[kind]}
        label={t(`${kind}.label`)}
        value={text}
        onChangeText={nextText => changeInput({ kind, text: nextText })}
        onSubmitEditing={requestCode}
        error={isInvalid ? t(`${kind}.invalid`) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      {codeRequest.isError && (
        <Notice
          tone="error"
          message={getSignInErrorMessage(codeRequest.error)}
        />
      )}
      <Button
        label={t('sendCode')}
        onPress={requestCode}
        isLoading={codeRequest.isPending}
      />
      <Button
        variant="text"
        label={t(`${otherKind}.use`)}
        onPress={() => changeInput({ kind: otherKind, text: '' })}
      />
      <RowGroup>
        <ListRow icon="images-outline" title={t('benefits.brand')} />
        <ListRow
          icon="cloud-done-outline"
          accent="blue"
          title={t('benefits.backup')}
        />
        <ListRow
          icon="lock-closed-outline"
          accent="violet"
          title={t('privacy')}
          onPress={() =>
            navigation.navigate('LegalNotice', { notice: 'privacy' })
          }
        />
      </RowGroup>
    </>
  );
}

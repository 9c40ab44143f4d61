import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseStatus } from '../../../api/errors';
import { Button, IconBadge, Notice } from '../../../components/common';
import { useVerifySignInCode } from '../../../hooks/api/useSignIn';
import { formatIdentifier } from '../identifier';
import { getSignInErrorMessage } from '../signInErrors';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { StepHeading } from './StepHeading';

interface CodeStepProps {
  identifier: string;
  onChangeIdentifier: () => void;
  onSignedIn: (result: { hasProfile: boolean }) => void;
}

export function CodeStep({
  identifier,
  onChangeIdentifier,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode(identifier);
  const isCodeRefused = getResponseStatus(verification.error) === 400;

  function verifyCode(completeCode: string): void {
    verification.mutate(completeCode, {
      onSuccess: onSignedIn,
      onError(error) {
        if (getResponseStatus(error) === 400) {
          setCode('');
        }
      },
    });
  }

  function changeCode(nextCode: string): void {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode(nextCode);
    }
  }

  function clearCode(): void {
    setCode('');
    verification.reset();
  }

  return (
    <>
      <StepHeading
        badge={<IconBadge icon="shield-checkmark-outline" size={64} />}
        title={t('enterCode')}
        message={t('codeSentTo', { identifier: formatIdentifier(identifier) })}
      />
      <CodeInput
        label={t('codeLabel')}
        code={code}
        onChangeCode={changeCode}
        hasError={isCodeRefused}
      />
      {verification.isError && (
        <Notice
          tone="error"
          message={getSignInErrorMessage(verification.error)}
        />
      )}
      <Button
        label={t('verify')}
        onPress={() => verifyCode(code)}
        isLoading={verification.isPending}
        isDisabled={code.length < CODE_LENGTH}
      />
      <ResendButton identifier={identifier} onResent={clearCode} />
      <Button
        variant="text"
        label={t('changeIdentifier')}
        onPress={onChangeIdentifier}
      />
    </>
  );
}

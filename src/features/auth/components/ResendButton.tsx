import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, showToast } from '../../../components/common';
import { useRequestSignInCode } from '../../../hooks/api/useSignIn';
import { useNow } from '../../../hooks/useNow';
import { getSignInErrorMessage } from '../signInErrors';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  identifier: string;
  onResent: () => void;
}

/** Counts down from when it mounts and from each resend. */
export function ResendButton({
  identifier,
  onResent,
}: ResendButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const now = useNow(1000);
  const [sentTime, setSentTime] = useState(() => Date.now());
  const codeRequest = useRequestSignInCode();
  const elapsedSeconds = Math.max(
    0,
    Math.floor((now.getTime() - sentTime) / 1000),
  );

  function resendCode(): void {
    codeRequest.mutate(identifier, {
      onSuccess() {
        setSentTime(Date.now());
        showToast(t('codeResent'));
        onResent();
      },
    });
  }

  if (elapsedSeconds < RESEND_DELAY_SECONDS) {
    return (
      <AppText tone="textSecondary" align="center">
        {t('resendIn', { seconds: RESEND_DELAY_SECONDS - elapsedSeconds })}
      </AppText>
    );
  }
  return (
    <>
      {codeRequest.isError && (
        <Notice
          tone="error"
          message={getSignInErrorMessage(codeRequest.error)}
        />
      )}
      <Button
        variant="outline"
        label={t('resend')}
        onPress={resendCode}
        isLoading={codeRequest.isPending}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName } from '../../../components/common';
import { useAccountGate } from '../hooks/useAccountGate';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** What a visitor sees in place of content that needs an account. */
export function SignInPrompt(props: SignInPromptProps): ReactElement {
  const { t } = useTranslation();
  const { requireAccount } = useAccountGate();
  return (
    <EmptyState
      {...props}
      action={{ label: t('actions.signIn'), onPress: requireAccount }}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { CodeStep } from '../components/CodeStep';
import {
  IdentifierStep,
  type IdentifierInput,
} from '../components/IdentifierStep';

export default function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState<IdentifierInput>({
    kind: 'phone',
    text: '',
  });
  const [identifier, setIdentifier] = useState<string | null>(null);
  return (
    <Screen kind="modal" title={t('actions.signIn')}>
      {identifier === null ? (
        <IdentifierStep
          input={input}
          onChangeInput={setInput}
          onCodeSent={setIdentifier}
        />
      ) : (
        <CodeStep
          identifier={identifier}
          onChangeIdentifier={() => setIdentifier(null)}
          onSignedIn={({ hasProfile }) =>
            hasProfile ? navigation.goBack() : navigation.popTo('BrandKit')
          }
        />
      )}
    </Screen>
  );
}

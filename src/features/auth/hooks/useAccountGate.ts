import { useMemo } from 'react';
import { loadProfile } from '../../../hooks/api/useProfile';
import { navigationRef } from '../../../navigation/navigationRef';
import { waitUntilClosed } from '../../../navigation/waitUntilClosed';
import { useAccountGetter } from '../../../services/account';
import { useSessionStore } from '../../../store/sessionStore';

/** Each function resolves to false when the user closes the screens without finishing. */
interface AccountGate {
  /** Opens sign-in for a visitor, followed by Profile setup the first time. */
  requireAccount(): Promise<boolean>;
  /** Also opens Profile setup for an account that has no brand kit. */
  requireBrand(): Promise<boolean>;
}

function isSignedIn(): boolean {
  return useSessionStore.getState().session !== null;
}

function runSetup(firstRouteName: 'SignIn' | 'BrandKit'): Promise<void> {
  navigationRef.navigate(firstRouteName);
  return waitUntilClosed(['SignIn', 'BrandKit']);
}

export function useAccountGate(): AccountGate {
  const getAccount = useAccountGetter();
  return useMemo(() => {
    async function hasBrand(): Promise<boolean> {
      return isSignedIn() && (await loadProfile(getAccount())) !== null;
    }

    return {
      async requireAccount() {
        if (!isSignedIn()) {
          await runSetup('SignIn');
        }
        return isSignedIn();
      },
      async requireBrand() {
        if (!(await hasBrand())) {
          await runSetup(isSignedIn() ? 'BrandKit' : 'SignIn');
        }
        return hasBrand();
      },
    };
  }, [getAccount]);
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useApiClient } from '../../api/client';
import {
  requestSignInCode,
  verifySignInCode,
} from '../../api/endpoints/signIn';
import type { Schemas } from '../../api/types';
import { useAccountActions } from '../../services/account';
import { useLanguage } from '../useLanguage';

/** The mutation takes the normalised identifier. */
export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  const language = useLanguage();
  return useMutation({
    mutationFn: identifier =>
      requestSignInCode(apiClient, { identifier, language }),
  });
}

/** The mutation takes the code, and starts the session when the server accepts it. */
export function useVerifySignInCode(
  identifier: string,
): UseMutationResult<{ hasProfile: boolean }, Error, string> {
  const apiClient = useApiClient();
  const { signIn } = useAccountActions();
  // A code works once, so a retry after a failed profile request reuses the token.
  const resultRef = useRef<Schemas['SignInResult']>(undefined);
  return useMutation({
    async mutationFn(code) {
      resultRef.current ??= await verifySignInCode(apiClient, {
        identifier,
        code,
      });
      return signIn({ ...resultRef.current, identifier });
    },
  });
}

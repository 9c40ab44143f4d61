import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmationOptions) => Promise<boolean>;

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<ConfirmationRequest[]>([]);
  const confirm = useCallback<RequestConfirmation>(
    options =>
      new Promise(resolve =>
        setRequests(queue => [...queue, { ...options, resolve }]),
      ),
    [],
  );
  const [request] = requests;

  function resolveRequest(isConfirmed: boolean): void {
    setRequests(queue => queue.filter(queued => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext.Provider value={confirm}>
      {children}
      {request && (
        <Dialog
          icon={
            request.icon ??
            (request.isDestructive ? 'trash-outline' : 'help-circle-outline')
          }
          accent={request.isDestructive ? 'red' : 'emerald'}
          title={request.title}
          message={request.message}
          onClose={() => resolveRequest(false)}
        >
          <ButtonRow>
            <Button
              variant="outline"
              label={request.cancelLabel ?? t('actions.cancel')}
              onPress={() => resolveRequest(false)}
            />
            <Button
              variant={request.isDestructive ? 'danger' : 'solid'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmationContext.Provider>
  );
}

/** Returns a function that opens the dialog and resolves to the user's answer. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

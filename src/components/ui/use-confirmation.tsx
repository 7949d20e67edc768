import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton } from './action-button';
import { AppText } from './app-text';
import { Dialog } from './dialog';

export type ConfirmationRequest = {
  title: string;
  message: string;
  /** Without it, the dialog is a message that can only be closed. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type PendingRequest = ConfirmationRequest & { resolve(isConfirmed: boolean): void };

export type Confirmation = {
  /** Resolves after the dialog has closed, so the caller can navigate or open another dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Render it in the calling screen, so that iOS presents it above that screen's modal. */
  confirmationDialog: ReactNode;
};

export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<PendingRequest | null>(null);
  const [answer, setAnswer] = useState<boolean | null>(null);

  function requestConfirmation(nextRequest: ConfirmationRequest): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setAnswer(null);
      setRequest({ ...nextRequest, resolve });
    });
  }

  function resolveRequest(): void {
    setRequest(null);
    request?.resolve(answer === true);
  }

  const confirmationDialog = request && (
    <Dialog
      key={request.title}
      title={request.title}
      isOpen={answer === null}
      closeLabel={request.cancelLabel}
      onRequestClose={() => setAnswer((current) => current ?? false)}
      onClosed={resolveRequest}
    >
      <AppText color="secondaryText">{request.message}</AppText>
      {request.confirmLabel !== undefined && (
        <ActionButton
          variant={request.isDestructive ? 'solidDestructive' : 'solid'}
          label={request.confirmLabel}
          onPress={() => setAnswer((current) => current ?? true)}
        />
      )}
    </Dialog>
  );

  return { requestConfirmation, confirmationDialog };
}

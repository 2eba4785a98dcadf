import {createContext, useCallback, useContext} from 'react';
import {useTranslation} from 'react-i18next';

export interface ToastRequest {
  message: string;
  tone?: 'error';
  action?: {label: string; onPress(): void};
}

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Overlays {
  toast(request: ToastRequest): void;
  confirm(request: ConfirmRequest): Promise<boolean>;
}

export const OverlaysContext = createContext<Overlays | undefined>(undefined);

function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) {
    throw new Error('Toasts and dialogs need <OverlayProvider> above them.');
  }
  return overlays;
}

export const useToast = () => useOverlays().toast;
export const useConfirm = () => useOverlays().confirm;

export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }),
    [confirm, t],
  );
}

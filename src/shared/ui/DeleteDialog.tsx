import { useEffect, useState, type ReactElement } from 'react';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

/** The confirm button can appear under the finger, where a second tap would press it unseen. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface DeleteDialogProps extends DialogProps {
  confirmLabel?: string;
  onConfirm: () => void;
}

export function DeleteDialog({
  confirmLabel = t('common.delete'),
  onConfirm,
  ...dialogProps
}: DeleteDialogProps): ReactElement {
  const [isConfirmEnabled, setIsConfirmEnabled] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsConfirmEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function confirmDeletion(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog {...dialogProps}>
      <Button
        label={confirmLabel}
        icon="trash-outline"
        variant="danger"
        disabled={!isConfirmEnabled}
        onPress={confirmDeletion}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={dialogProps.onClose} />
    </Dialog>
  );
}

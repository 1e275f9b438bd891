import type { ReactElement } from 'react';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface DeleteDialogProps extends DialogProps {
  confirmLabel?: string;
  onConfirm: () => void;
}

export function DeleteDialog({
  confirmLabel = t('common.delete'),
  onConfirm,
  ...dialogProps
}: DeleteDialogProps): ReactElement {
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
        onPress={confirmDeletion}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={dialogProps.onClose} />
    </Dialog>
  );
}

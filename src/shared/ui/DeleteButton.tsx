import type { ReactElement } from 'react';
import { t } from '../i18n/translate';
import { DeleteDialog } from './DeleteDialog';
import { IconButton } from './IconButton';
import { useDialog } from './useDialog';

interface DeleteButtonProps {
  name: string;
  /** Defaults to `name`. */
  spokenName?: string;
  dialogMessage: string;
  onDelete: () => void;
}

/** Deletes one record after a confirmation. */
export function DeleteButton({
  name,
  spokenName = name,
  dialogMessage,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { isDialogOpen, openDialog, closeDialog, triggerRef } = useDialog();
  return (
    <>
      <IconButton
        ref={triggerRef}
        icon="trash-outline"
        variant="danger"
        spokenLabel={t('common.deleteItem', { name: spokenName })}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <DeleteDialog
          title={t('common.deleteItemQuestion', { name })}
          spokenTitle={t('common.deleteItemQuestion', { name: spokenName })}
          message={dialogMessage}
          onConfirm={onDelete}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

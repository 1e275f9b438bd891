import type { ReactElement } from 'react';
import { t } from '../i18n/translate';
import { useAnnounceAfterFocus } from '../speech/useAnnounceAfterFocus';
import { IconButton } from './IconButton';
import { NameDialog } from './NameDialog';
import { useDialog } from './useDialog';

interface RenameButtonProps {
  name: string;
  /** Defaults to `name`. */
  spokenName?: string;
  dialogTitle: string;
  /** Resolves to whether the new name was stored. */
  onRename: (name: string) => Promise<boolean>;
}

export function RenameButton({
  name,
  spokenName = name,
  dialogTitle,
  onRename,
}: RenameButtonProps): ReactElement {
  const announceAfterFocus = useAnnounceAfterFocus();
  const { isDialogOpen, openDialog, closeDialog, triggerRef } = useDialog();

  async function saveName(newName: string): Promise<boolean> {
    const isSaved = await onRename(newName);
    if (isSaved) announceAfterFocus(t('common.renamedItem', { name: newName }));
    return isSaved;
  }

  return (
    <>
      <IconButton
        ref={triggerRef}
        icon="pencil"
        spokenLabel={t('common.renameItem', { name: spokenName })}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <NameDialog
          title={dialogTitle}
          initialName={name}
          onSave={saveName}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

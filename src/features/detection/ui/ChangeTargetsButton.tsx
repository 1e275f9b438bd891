import type { ReactElement } from 'react';
import { t } from '../../../shared/i18n/translate';
import type { DetectParams } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { useDialog } from '../../../shared/ui/useDialog';
import { getSpokenGoal } from '../speech/openingMessage';
import { TargetsDialog } from './TargetsDialog';

interface ChangeTargetsButtonProps {
  stop: DetectParams;
  onTargetsChange: (targetServiceNumbers: readonly string[]) => void;
}

export function ChangeTargetsButton({
  stop,
  onTargetsChange,
}: ChangeTargetsButtonProps): ReactElement {
  const { isDialogOpen, openDialog, closeDialog, triggerRef } = useDialog();

  function applyTargets(targetServiceNumbers: readonly string[]): void {
    closeDialog();
    onTargetsChange(targetServiceNumbers);
  }

  return (
    <>
      <Button
        ref={triggerRef}
        label={t('detection.change')}
        spokenLabel={t('detection.spoken.change')}
        accessibilityHint={getSpokenGoal(stop)}
        variant="secondary"
        isCompact
        onPress={openDialog}
      />
      {isDialogOpen && <TargetsDialog stopServices={stop} onDone={applyTargets} />}
    </>
  );
}

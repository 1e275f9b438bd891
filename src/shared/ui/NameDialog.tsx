import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n/translate';
import { useAnnouncer } from '../speech/AnnouncerContext';
import { validateName } from '../utils/recordName';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { layout } from './layout';
import { StatusLine } from './StatusLine';
import { TextField } from './TextField';

interface NameDialogProps extends DialogProps {
  initialName: string;
  /** Resolves to whether the name was stored. If not, the dialog stays open with the typed text. */
  onSave: (name: string) => Promise<boolean>;
}

export function NameDialog({ initialName, onSave, ...dialogProps }: NameDialogProps): ReactElement {
  const announcer = useAnnouncer();
  const [input, setInput] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveName(): Promise<void> {
    if (isSaving) return;
    const validation = validateName(input);
    if (!validation.isValid) {
      setErrorMessage(validation.message);
      announcer.announce(validation.message);
      return;
    }
    setIsSaving(true);
    const isSaved = await onSave(validation.name);
    setIsSaving(false);
    if (isSaved) dialogProps.onClose();
    else setErrorMessage(t('common.saveFailed'));
  }

  function changeInput(text: string): void {
    setInput(text);
    setErrorMessage(null);
  }

  return (
    <Dialog {...dialogProps}>
      <View style={layout.tightStack}>
        <AppText variant="label" aria-hidden>
          {t('common.name.label')}
        </AppText>
        <TextField
          spokenLabel={t('common.name.label')}
          value={input}
          onChangeText={changeInput}
          onSubmitEditing={() => void saveName()}
          enterKeyHint="done"
          selectTextOnFocus
        />
        {errorMessage !== null && (
          <StatusLine icon="alert-circle" color="danger" title={errorMessage} />
        )}
      </View>
      <Button label={t('common.save')} onPress={() => void saveName()} />
      <Button label={t('common.cancel')} variant="secondary" onPress={dialogProps.onClose} />
    </Dialog>
  );
}

import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { t } from '../src/shared/i18n/translate';
import { useAnnouncer } from '../src/shared/speech/AnnouncerContext';
import { ScrollScreen } from '../src/shared/ui/ScrollScreen';
import { getSpokenState, StateMessage, type StateContent } from '../src/shared/ui/StateMessage';

const CRASH_CONTENT: StateContent = {
  icon: 'alert-circle-outline',
  title: t('common.crash.title'),
  message: t('common.crash.message'),
};

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const announcer = useAnnouncer();

  useEffect(
    () => announcer.announce(getSpokenState(CRASH_CONTENT), { kind: 'guidance' }),
    [announcer],
  );

  return (
    <ScrollScreen>
      <StateMessage
        {...CRASH_CONTENT}
        action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
      />
    </ScrollScreen>
  );
}

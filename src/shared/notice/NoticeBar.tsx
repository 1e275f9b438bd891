import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../config/theme';
import { t } from '../i18n/translate';
import { useAnnounceAfterFocus } from '../speech/useAnnounceAfterFocus';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { useNoticeStore } from './noticeStore';

/** Shows and announces the current notice. It has no time limit, so a slow reader misses nothing. */
export function NoticeBar(): ReactElement | null {
  const notice = useNoticeStore((state) => state.notice);
  const dismissNotice = useNoticeStore((state) => state.dismissNotice);
  const announceAfterFocus = useAnnounceAfterFocus();

  useEffect(() => {
    if (!notice) return;
    // The keyboard would cover the bar.
    Keyboard.dismiss();
    announceAfterFocus(notice.text);
  }, [announceAfterFocus, notice]);

  if (!notice) return null;
  return (
    <Card accentColor={notice.tone} style={[layout.row, styles.bar]}>
      <AppText variant="secondaryBold" color={notice.tone} style={layout.fill}>
        {notice.text}
      </AppText>
      <IconButton icon="close" spokenLabel={t('common.dismiss')} onPress={dismissNotice} />
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { margin: SPACING.small, padding: SPACING.gap } });

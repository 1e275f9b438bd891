import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config/theme';
import { joinSentences } from '../i18n/phrases';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { layout } from './layout';
import { SpokenGroup } from './SpokenGroup';
import { useTheme } from './ThemeProvider';

export interface StateContent {
  icon: IconName;
  title: string;
  message?: string;
  /** Defaults to the title and message. */
  spokenLabel?: string;
  action?: Action;
}

export function getSpokenState({ title, message, spokenLabel }: StateContent): string {
  return spokenLabel ?? joinSentences([title, message]);
}

/** An icon, one sentence and one action, centred in the space that content would fill. */
export function StateMessage({
  children,
  ...content
}: PropsWithChildren<StateContent>): ReactElement {
  const { icon, title, message, action } = content;
  const { isStacked } = useTheme();
  return (
    <View style={styles.container}>
      <SpokenGroup spokenLabel={getSpokenState(content)} style={layout.stack}>
        <View style={styles.icon}>
          <IconBadge icon={icon} size={isStacked ? 64 : 104} />
        </View>
        <AppText variant={isStacked ? 'heading' : 'subtitle'} style={layout.centredText}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" style={layout.centredText}>
            {message}
          </AppText>
        )}
      </SpokenGroup>
      {children}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.screen,
    paddingVertical: SPACING.gap,
  },
  icon: { alignSelf: 'center' },
});

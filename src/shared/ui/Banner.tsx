import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../config/theme';
import { Button } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { StatusLine } from './StatusLine';
import { useTheme } from './ThemeProvider';
import { useAnnouncedState, type AnnouncedState } from './useAnnouncedState';

/** An inline warning above content that is still usable. It announces itself. */
export function Banner(state: AnnouncedState): ReactElement {
  const { isStacked } = useTheme();
  const { action, ...content } = useAnnouncedState(state);

  return (
    <Card accentColor="warning" style={[styles.banner, !isStacked && layout.row]}>
      <View style={!isStacked && layout.fill}>
        <StatusLine color="warning" {...content} />
      </View>
      {action && <Button {...action} variant="secondary" isCompact />}
    </Card>
  );
}

const styles = StyleSheet.create({ banner: { padding: SPACING.gap } });

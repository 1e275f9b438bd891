import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../config/theme';
import { useAnnouncement } from '../speech/useAnnouncement';
import { AppText } from './AppText';
import { Card } from './Card';
import { layout } from './layout';
import { SpokenGroup } from './SpokenGroup';
import { useTheme } from './ThemeProvider';

const CARD_OPACITIES = [1, 0.7, 0.4];

/** The loading state of a list. It shows and announces `label`. */
export function SkeletonCards({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  const barStyle = [styles.bar, { backgroundColor: colors.border }];
  useAnnouncement(label);

  return (
    <SpokenGroup spokenLabel={label} style={layout.stack}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <View style={layout.spread}>
            <View style={[barStyle, styles.title]} />
            <View style={[barStyle, styles.value]} />
          </View>
          <View style={[barStyle, styles.longLine]} />
          <View style={[barStyle, styles.shortLine]} />
        </Card>
      ))}
    </SpokenGroup>
  );
}

const styles = StyleSheet.create({
  bar: { height: 16, borderRadius: RADII.badge },
  title: { width: '55%', height: 24 },
  value: { width: '18%', height: 24 },
  longLine: { width: '75%' },
  shortLine: { width: '40%' },
});

import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useDevState } from '../devState';
import { CONTROL_COLORS, controlStyles } from './controlStyles';
import { DevControls, type DevControlsProps } from './DevControls';

const MIN_SIDE_BY_SIDE_WIDTH = 760;

function LastUtterance(): ReactElement {
  const text = useDevState(
    ({ outputLog }) =>
      outputLog.find(({ channel }) => channel === 'Speech' || channel === 'Screen reader')?.text,
  );
  return (
    <Text numberOfLines={1} style={[controlStyles.text, styles.fill]}>
      {text && `“${text}”`}
    </Text>
  );
}

/** Places the dev controls beside the app, or above it on a narrow screen, and never over it. */
export function DevShell({
  children,
  ...controlsProps
}: DevControlsProps & { children: ReactNode }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View style={styles.shell}>
      <Pressable
        role="button"
        aria-label="Dev controls"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.bar}
      >
        <Text style={controlStyles.heading}>{isExpanded ? '▾' : '▸'} Dev controls</Text>
        <LastUtterance />
      </Pressable>
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        {isExpanded && (
          <View style={isWide ? styles.column : styles.topPanel}>
            <DevControls {...controlsProps} />
          </View>
        )}
        <View testID="app" style={isWide ? [styles.column, styles.phone] : styles.fill}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {
    flex: 1,
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: CONTROL_COLORS.background,
  },
  fill: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 12, height: 28, paddingHorizontal: 12 },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', gap: 16, paddingBottom: 16 },
  topPanel: { height: '35%' },
  column: { flex: 1, maxWidth: 390, maxHeight: 844 },
  phone: { overflow: 'hidden', borderRadius: 28 },
});

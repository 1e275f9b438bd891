import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, TextInput, View } from 'react-native';
import type { DetectParams } from '../../src/shared/navigation/routes';
import { SAMPLE_STOP } from '../camera/scenes';
import { CONDITION_OPTIONS, useDevState, type ConditionName } from '../devState';
import { ConditionControl } from './ConditionControl';
import { controlStyles } from './controlStyles';

const CONDITION_NAMES = Object.keys(CONDITION_OPTIONS) as ConditionName[];

export interface DevControlsProps {
  onOpenDetect: (stop: DetectParams) => void;
}

export function DevControls({ onOpenDetect }: DevControlsProps): ReactElement {
  const signText = useDevState((state) => state.signText);
  const outputLog = useDevState((state) => state.outputLog);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={controlStyles.section}>
        <Text style={controlStyles.heading}>Spoken, newest first</Text>
        <ScrollView role="log" nestedScrollEnabled style={styles.log}>
          {outputLog.map(({ channel, text }, index) => (
            <Text key={index} style={controlStyles.text}>{`${channel}: ${text}`}</Text>
          ))}
        </ScrollView>
      </View>
      <View style={controlStyles.section}>
        <Text style={controlStyles.heading}>Typed sign</Text>
        <TextInput
          aria-label="Typed sign"
          value={signText}
          onChangeText={(text) => useDevState.setState({ signText: text, scene: 'typedSign' })}
          style={[controlStyles.option, controlStyles.text]}
        />
        <Pressable
          role="button"
          onPress={() => onOpenDetect(SAMPLE_STOP)}
          style={controlStyles.option}
        >
          <Text style={controlStyles.text}>Open Detect at {SAMPLE_STOP.stopName}</Text>
        </Pressable>
      </View>
      {CONDITION_NAMES.map((name) => (
        <ConditionControl key={name} name={name} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: 14, padding: 12 }, log: { height: 110 } });

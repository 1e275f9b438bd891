import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { CONDITION_OPTIONS, useDevState, type ConditionName } from '../devState';
import { controlStyles } from './controlStyles';

/** "cameraPermission" becomes "Camera permission". */
function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replace('lta', 'LTA');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function ConditionControl({ name }: { name: ConditionName }): ReactElement {
  const selectedOption = useDevState((state) => state[name]);
  return (
    <View role="radiogroup" aria-label={formatIdentifier(name)} style={controlStyles.section}>
      <Text style={controlStyles.heading}>{formatIdentifier(name)}</Text>
      <View style={controlStyles.options}>
        {CONDITION_OPTIONS[name].map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isSelected}
              testID={`${name}-${option}`}
              onPress={() => useDevState.setState({ [name]: option })}
              style={[controlStyles.option, isSelected && controlStyles.selectedOption]}
            >
              <Text style={[controlStyles.text, isSelected && controlStyles.selectedText]}>
                {formatIdentifier(option)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface SpokenGroupProps {
  spokenLabel: string;
  role?: 'heading';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** Makes its children one focus stop. They must not include a control, which iOS could not reach. */
export function SpokenGroup({ spokenLabel, ...viewProps }: SpokenGroupProps): ReactElement {
  return <View accessible aria-label={spokenLabel} {...viewProps} />;
}

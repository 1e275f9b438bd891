import { useContext, useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import {
  Pressable,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../config/theme';
import { PressTrackerContext } from './pressTracker';

type StateProps = Pick<
  AccessibilityProps,
  'role' | 'accessibilityHint' | 'aria-checked' | 'aria-expanded' | 'aria-selected'
>;

export interface TouchableProps extends StateProps {
  /** Required: a screen reader reads this in place of the children. */
  spokenLabel: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: RefObject<View | null>;
  children: ReactNode;
}

/** The base of every control: one tap, one focus stop, a role, a label and a pressed state. */
export function Touchable({
  spokenLabel,
  role = 'button',
  style,
  ref,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressTracker = useContext(PressTrackerContext);
  const defaultRef = useRef<View>(null);
  const controlRef = ref ?? defaultRef;

  function handlePress(): void {
    pressTracker?.setControl(controlRef);
    onPress();
  }

  return (
    <Pressable
      ref={controlRef}
      onPress={handlePress}
      role={role}
      aria-label={spokenLabel}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];
const GESTURE_PROPS = ['onLongPress', 'onMoveShouldSetResponder', 'refreshControl'];

function getLabel({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel ?? '';
}

/** Finds controls by their behaviour, so that one with no role or label is still found. */
function isControl({ type, props }) {
  return (
    typeof type === 'string' && (type === 'TextInput' || Boolean(props.onClick ?? props.onPress))
  );
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

function findControlProblems(control) {
  const label = getLabel(control);
  const hasRole = control.type === 'TextInput' || CONTROL_ROLES.includes(control.props.role);
  // A template placeholder, a missing value or a catalogue key is not a meaningful label.
  const isMeaningful = /\p{L}{2}/u.test(label) && !/{{|undefined|null|NaN|[a-z]\.[a-z]/.test(label);
  return [
    !hasRole && `"${label}" has no role`,
    !isMeaningful && `"${label}" is not a meaningful label`,
    hasAccessibleAncestor(control) && `"${label}" is nested in another accessible element`,
  ].filter(Boolean);
}

export function getControls() {
  return screen.UNSAFE_root.findAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  );
}

/** Everything on screen that a screen reader user could not identify, reach or operate with a tap. */
export function findAccessibilityProblems() {
  const gestureProblems = GESTURE_PROPS.filter(
    (propName) => screen.UNSAFE_root.findAll(({ props }) => Boolean(props[propName])).length > 0,
  ).map((propName) => `An element uses ${propName}`);
  return [...getControls().flatMap(findControlProblems), ...gestureProblems];
}

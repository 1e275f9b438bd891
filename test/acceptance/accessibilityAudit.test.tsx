import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { findAccessibilityProblems } from './accessibilityAudit';

it('reports an unlabelled button', () => {
  render(<Pressable role="button" onPress={jest.fn()} />);

  expect(findAccessibilityProblems()).toEqual(['"" is not a meaningful label']);
});

it('reports a control with no role', () => {
  render(<Pressable aria-label="Save" onPress={jest.fn()} />);

  expect(findAccessibilityProblems()).toEqual(['"Save" has no role']);
});

it('reports a nested control', () => {
  render(
    <View accessible>
      <Pressable role="button" aria-label="Save" onPress={jest.fn()} />
    </View>,
  );

  expect(findAccessibilityProblems()).toEqual(['"Save" is nested in another accessible element']);
});

it('reports a long press', () => {
  render(<Pressable role="button" aria-label="Save" onLongPress={jest.fn()} />);

  expect(findAccessibilityProblems()).toEqual(['An element uses onLongPress']);
});

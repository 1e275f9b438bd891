import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime, performAction } from './appHarness';

const FRAME_INTERVAL_MS = 333;

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** The spoken labels that match `pattern`, in reading order. */
export function getLabels(pattern) {
  return sortByListIndex(screen.queryAllByLabelText(pattern)).map(
    ({ props }) => props['aria-label'] ?? props.accessibilityLabel,
  );
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function sortByListIndex(elements) {
  const getListIndex = (element) =>
    element ? (element.props.index ?? getListIndex(element.parent)) : 0;
  return [...elements].sort((first, second) => getListIndex(first) - getListIndex(second));
}

export function pressControl(name, role = 'button') {
  const control = screen.getByRole(role, { name });
  return performAction(() => fireEvent.press(control));
}

export function openTab(name) {
  return Platform.OS === 'ios'
    ? pressControl(new RegExp(`^${name}, tab`))
    : pressControl(name, 'tab');
}

export function typeQuery(query) {
  return performAction(() => fireEvent.changeText(screen.getByRole('searchbox'), query));
}

export async function submitQuery(query) {
  await typeQuery(query);
  await performAction(() => fireEvent(screen.getByRole('searchbox'), 'submitEditing'));
}

export async function saveName(name) {
  await performAction(() => fireEvent.changeText(screen.getByLabelText('Name'), name));
  await pressControl('Save');
}

export async function openDetectAtStop(stopCode) {
  await submitQuery(stopCode);
  await pressControl('Detect this bus');
}

export async function pickStop(field: 'From' | 'To', stopCode) {
  await pressControl(new RegExp(`^${field}: `));
  await submitQuery(stopCode);
}

export async function planTrip(originStopCode, destinationStopCode) {
  await openTab('Plan');
  await pickStop('From', originStopCode);
  await pickStop('To', destinationStopCode);
}

export function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

/** Holds signs with `texts` side by side in front of the camera for `durationMs`. */
export async function showSigns(texts, durationMs = 1_000) {
  const lines = texts.map((text, index) => ({
    text,
    box: { x: 60 + index * 400, y: 400, width: 60 * text.length, height: 90 },
  }));
  for (let frameIndex = 0; frameIndex < Math.round(durationMs / FRAME_INTERVAL_MS); frameIndex++) {
    const { onFrame, onOcrResult } = queryCamera().props;
    await act(async () => {
      onFrame();
      onOcrResult({ width: 720, height: 1280, lines });
    });
    await advanceTime(FRAME_INTERVAL_MS);
  }
}

import { screen } from '@testing-library/react-native';
import { createDevice, launchApp } from '../support/appHarness';
import { findAccessibilityProblems, getControls } from './accessibilityAudit';
import { SCREEN_STATES } from './screenStates';

async function openState({ records = {}, conditions = [], steps = [] }) {
  const device = createDevice(records);
  conditions.forEach((applyCondition) => applyCondition(device));
  await launchApp(device);
  for (const runStep of steps) await runStep(device);
}

it.each(Object.entries(SCREEN_STATES))(
  'acceptance 12: a screen reader can identify and tap every control in %s',
  async (_name, state) => {
    await openState(state);

    expect(screen.getAllByText(state.text, { exact: false })).not.toHaveLength(0);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(getControls()).not.toHaveLength(0);
    expect(findAccessibilityProblems()).toEqual([]);
  },
);

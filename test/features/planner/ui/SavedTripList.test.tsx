import { screen } from '@testing-library/react-native';
import { createSavedTrip } from '../../../fakes/storedRecords';
import { createDevice, launchApp, restartApp } from '../../../support/appHarness';
import {
  getButton,
  openTab,
  pickStop,
  pressControl,
  saveName,
} from '../../../support/riderActions';

async function openPlanWithTrips(trips) {
  const device = await launchApp(createDevice({ trips }));
  await openTab('Plan');
  return device;
}

describe('a saved trip', () => {
  const trips = [createSavedTrip('Beach')];

  it('from the current location is labelled by its nearest stop, and survives a restart', async () => {
    const device = await openPlanWithTrips([]);
    await pickStop('To', '77009');
    await pressControl('Save trip');
    await saveName(' Beach ');

    await restartApp(device);
    await openTab('Plan');

    expect(
      getButton('Beach. Near Hotel Grand Pacific to Pasir Ris Interchange.'),
    ).toBeOnTheScreen();
  });

  it('is planned when opened', async () => {
    await openPlanWithTrips(trips);

    await pressControl(/^Beach\./);

    expect(getButton(/bus 12, direct/)).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await openPlanWithTrips(trips);

    await pressControl('Rename Beach');
    await saveName('Park');

    expect(getButton(/^Park\./)).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await openPlanWithTrips(trips);

    await pressControl('Delete Beach');
    await pressControl('Delete');

    expect(screen.queryByText('Beach')).toBeNull();
  });

  it('is refused with a message at 50 trips', async () => {
    await openPlanWithTrips(
      Array.from({ length: 50 }, (_, index) => createSavedTrip(`Trip ${index}`)),
    );
    await pickStop('To', '77009');

    await pressControl('Save trip');

    expect(screen.getByText(/^You have 50 saved trips/)).toBeOnTheScreen();
  });
});

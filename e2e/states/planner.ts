import { SAMPLE_FAVOURITES, SAMPLE_TRIPS } from '../support/storedData';
import type { ScreenStates } from './screenState';

/** Today at `time` in Singapore. Plans depend on the hour, and stop data on the date. */
export async function openPlan(app, { time = '12:00', ...storedData } = {}) {
  await app.page.clock.setSystemTime(`${new Date().toISOString().slice(0, 10)}T${time}+08:00`);
  await app.launch({ favourites: SAMPLE_FAVOURITES, ...storedData });
  await app.openTab('Plan');
}

async function planToClementi(app) {
  await openPlan(app);
  await app.pickPlace('To', 'clementi mrt', /^Clementi MRT/);
  await app.expectText('Save trip');
}

export const plannerStates: ScreenStates = {
  'plan-empty': (app) => openPlan(app),
  'plan-saved-trips': (app) => openPlan(app, { trips: SAMPLE_TRIPS }),
  'plan-picker': async (app) => {
    await openPlan(app);
    await app.press('Choose destination');
  },
  'plan-picker-results': async (app) => {
    await openPlan(app);
    await app.press('Choose destination');
    await app.search('outram');
    await app.expectText('MRT station found');
  },
  'plan-planning': async (app) => {
    await openPlan(app);
    await app.setConditions({ location: 'noSignal' });
    await app.pickPlace('To', 'bishan', /^Bishan MRT/);
    await app.expectLabel('Planning your trip');
  },
  'plan-results': planToClementi,
  'plan-stop-list': async (app) => {
    await planToClementi(app);
    await app.press(/^Show stops on/);
  },
  'plan-save-trip': async (app) => {
    await planToClementi(app);
    await app.press('Save trip');
  },
  'plan-outdated': async (app) => {
    await planToClementi(app);
    await app.page.clock.fastForward('31:00');
    await app.expectText('These plans are from earlier');
  },
  'plan-morning': async (app) => {
    await openPlan(app, { time: '03:00', hasRoutes: false });
    await app.pickPlace('From', 'tuas link', /^Tuas Link MRT/);
    await app.pickPlace('To', 'woodlands north', /^Woodlands North MRT/);
    await app.expectText('These plans are for the morning');
  },
  'plan-no-route': async (app) => {
    await openPlan(app, { hasRoutes: false });
    await app.pickPlace('To', 'changi village', /Changi Village/);
    await app.expectText('No route found');
  },
  'plan-same-place': async (app) => {
    await openPlan(app);
    await app.press('Choose destination');
    await app.press('Current location');
    await app.expectText('You are already there');
  },
  'plan-no-stop-nearby': async (app) => {
    await openPlan(app, { trips: SAMPLE_TRIPS });
    await app.press(/^Ferry/);
    await app.expectText('No stop near your destination');
  },
  'plan-location-off': async (app) => {
    await openPlan(app);
    await app.setConditions({ locationPermission: 'denied' });
    await app.pickPlace('To', 'bishan', /^Bishan MRT/);
    await app.expectText('Location off');
  },
};

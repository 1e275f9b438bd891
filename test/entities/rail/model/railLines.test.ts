import { getStationLineIds, RAIL_LINES } from '../../../../src/entities/rail/model/railLines';
import { RAIL_STATIONS } from '../../../../src/entities/rail/model/railStations';
import { getDistanceMetres } from '../../../../src/shared/utils/geo';

const ROUTES = RAIL_LINES.flatMap((line) => line.routes);

describe('RAIL_LINES', () => {
  it('serves every station', () => {
    const unservedStations = RAIL_STATIONS.filter(
      (station) => getStationLineIds(station).length === 0,
    );

    expect(unservedStations).toEqual([]);
  });

  it('calls at a station at most once on a route', () => {
    const repeatedStations = ROUTES.flatMap(({ stations }) =>
      stations.filter((station, index) => stations.indexOf(station) !== index),
    );

    expect(repeatedStations).toEqual([]);
  });

  it('keeps consecutive stations between 400 m and 5 km apart', () => {
    const gapsMetres = ROUTES.flatMap(({ stations }) =>
      stations.flatMap((station, index) => {
        const nextStation = stations[index + 1];
        return nextStation ? getDistanceMetres(station, nextStation) : [];
      }),
    );

    expect(Math.min(...gapsMetres)).toBeGreaterThan(400);
    expect(Math.max(...gapsMetres)).toBeLessThan(5000);
  });
});

describe('getStationLineIds', () => {
  it.each([
    ['Admiralty', ['NSL']],
    ['Dhoby Ghaut', ['NSL', 'NEL', 'CCL']],
    ['Expo', ['EWL', 'DTL']],
    ['Tanah Merah', ['EWL']],
  ])('lists each line of %s once', (name, expectedLineIds) => {
    const stations = RAIL_STATIONS.filter((station) => station.name === name);

    expect(stations.flatMap(getStationLineIds)).toEqual(expectedLineIds);
  });
});

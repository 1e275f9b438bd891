import { getStationLabel, RAIL_STATIONS } from '../../../../src/entities/rail/model/railStations';

describe('RAIL_STATIONS', () => {
  it('has a unique name for each station', () => {
    const names = new Set(RAIL_STATIONS.map((station) => station.name));

    expect(names.size).toBe(RAIL_STATIONS.length);
  });
});

describe('getStationLabel', () => {
  it('marks the name as an MRT station', () => {
    expect(getStationLabel({ name: 'Tampines', lat: 1.35, lng: 103.94 })).toBe('Tampines MRT');
  });
});

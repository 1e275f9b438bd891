import {
  getStationLabel,
  RAIL_STATIONS,
  type RailStation,
} from '../../../entities/rail/model/railStations';
import { buildNameIndex, type NameIndex } from '../../../entities/stop/model/nameIndex';

export function buildStationIndex(): Promise<NameIndex<RailStation>> {
  return buildNameIndex(RAIL_STATIONS, (station) => ({ name: getStationLabel(station), road: '' }));
}

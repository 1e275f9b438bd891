import { pickInteger, pickItem, type Random } from '../random';
import type { LandUse, Town } from './towns';

const ROAD_TYPES: Record<LandUse, string[]> = {
  housing: ['Ave 1', 'Ave 2', 'Ave 3', 'Ave 4', 'St 11', 'St 21', 'St 32', 'St 43', 'Ctrl', 'Rd'],
  mixed: ['Rd', 'Ave', 'Dr', 'Cres', 'Link', 'Rise', 'Terr'],
  industry: ['Rd', 'Ave 1', 'Ave 2', 'Ave 3', 'Nth Way', 'Sth St', 'Cres', 'Loop'],
};

const LANDMARK_TYPES: Record<LandUse, string[]> = {
  housing: ['Pr Sch', 'Sec Sch', 'CC', 'Mkt', 'Pk', 'Green', 'Vista', 'Sports Cplx', 'Mque', 'Tp'],
  mixed: ['Ct', 'Gdns', 'Condo', 'Twrs', 'Plaza', 'Hts', 'Lodge', 'Ch', 'Shop Ctr', 'PO'],
  industry: ['Ind Pk', 'Ind Est', 'Bldg', 'Logistics Ctr', 'Depot', 'Fire Stn', 'Tech Hub'],
};

const HOUSING_BLOCK_RATIO = 0.6;
const SIDE_ROAD_RATIO = 0.35;

/** The descriptions of the stops on the two sides of a road. */
export type DescriptionPair = [string, string];

/** Segments in one town with the same `lineIndex` share a name. */
export function getRoadName(town: Town, lineIndex: number): string {
  const townRoadNames = ROAD_TYPES[town.landUse].map((roadType) => `${town.name} ${roadType}`);
  const roadNames = [...town.roadNames, ...townRoadNames];
  return roadNames[lineIndex % roadNames.length] ?? town.name;
}

export function describeLandmark(landmark: string): DescriptionPair {
  return [landmark, `Opp ${landmark}`];
}

export function pickDescriptions(random: Random, town: Town): DescriptionPair {
  if (town.landUse === 'housing' && random() < HOUSING_BLOCK_RATIO) {
    return describeLandmark(`Blk ${pickInteger(random, 1, 950)}`);
  }
  const localities = town.roadNames.map((roadName) => roadName.replace(/ \S+$/, ''));
  const locality = pickItem(random, [town.name, ...localities]);
  if (random() < SIDE_ROAD_RATIO) {
    const sideRoad = `${locality} ${pickItem(random, ['Lane', 'Cl', 'Pl', 'Walk', 'View'])}`;
    return [`Bef ${sideRoad}`, `Aft ${sideRoad}`];
  }
  return describeLandmark(`${locality} ${pickItem(random, LANDMARK_TYPES[town.landUse])}`);
}

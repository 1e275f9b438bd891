import Supercluster from 'supercluster';
import type { BusStop } from '../../../entities/stop/model/busStop';
import type { MapRegion } from '../../../shared/services/map';
import type { Coordinates } from '../../../shared/utils/geo';

/** In units where the map's width is 512 to 1024, this keeps pins at least a fingertip apart. */
const CLUSTER_RADIUS = 120;
const MIN_ZOOM = 9;
const MAX_CLUSTER_ZOOM = 18;

/** One stop, or a cluster of `stopCount` stops when `stop` is null. */
export interface MapPin extends Coordinates {
  id: string;
  stop: BusStop | null;
  stopCount: number;
}

export interface StopClusters {
  findPins: (region: MapRegion) => MapPin[];
}

/** Pins grow with `textScale`, so they are kept further apart. */
export function createStopClusters(stops: readonly BusStop[], textScale: number): StopClusters {
  const index = new Supercluster<{ stop: BusStop }, object>({
    radius: CLUSTER_RADIUS * textScale,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  index.load(
    stops.map((stop) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [stop.lng, stop.lat] },
      properties: { stop },
    })),
  );

  return {
    findPins(region) {
      const west = region.lng - region.lngDelta / 2;
      const south = region.lat - region.latDelta / 2;
      const zoom = Math.ceil(Math.log2(360 / region.lngDelta));
      return index
        .getClusters([west, south, west + region.lngDelta, south + region.latDelta], zoom)
        .map(({ geometry, properties }) => {
          const [lng = 0, lat = 0] = geometry.coordinates;
          return 'stop' in properties
            ? { id: properties.stop.code, lat, lng, stop: properties.stop, stopCount: 1 }
            : {
                id: `cluster-${properties.cluster_id}`,
                lat,
                lng,
                stop: null,
                stopCount: properties.point_count,
              };
        });
    },
  };
}

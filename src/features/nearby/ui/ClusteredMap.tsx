import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BusStop } from '../../../entities/stop/model/busStop';
import { getSpokenName } from '../../../entities/stop/model/spokenName';
import { RADII, SPACING } from '../../../shared/config/theme';
import { formatCount } from '../../../shared/i18n/phrases';
import { t } from '../../../shared/i18n/translate';
import type { MapMarker, MapRegion } from '../../../shared/services/map';
import { useServices } from '../../../shared/services/ServicesContext';
import { useAnnouncement } from '../../../shared/speech/useAnnouncement';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { useTheme } from '../../../shared/ui/ThemeProvider';
import type { Coordinates } from '../../../shared/utils/geo';
import { getInitialRegion, zoomRegion } from '../model/mapRegion';
import { createStopClusters, type MapPin } from '../model/stopClusters';
import { ClusterPin, RiderPin, StopPin } from './MapPins';

const BUTTON_ZOOM_FACTOR = 2;
const CLUSTER_ZOOM_FACTOR = 4;

/** The visible region. Each new fix centres it on the rider again. */
function useMapRegion(riderLocation: Coordinates | null): [MapRegion, (region: MapRegion) => void] {
  const [view, setView] = useState({ region: getInitialRegion(riderLocation), riderLocation });
  const hasNewFix = riderLocation !== null && riderLocation !== view.riderLocation;
  if (hasNewFix) setView({ region: getInitialRegion(riderLocation), riderLocation });
  return [view.region, (region) => setView({ ...view, region })];
}

export interface ClusteredMapProps {
  stops: readonly BusStop[];
  riderLocation: Coordinates | null;
  onSelect: (stop: BusStop) => void;
}

export function ClusteredMap({ stops, riderLocation, onSelect }: ClusteredMapProps): ReactElement {
  const { map } = useServices();
  const { themeName, textScale } = useTheme();
  const clusters = useMemo(() => createStopClusters(stops, textScale), [stops, textScale]);
  const [region, setRegion] = useMapRegion(riderLocation);
  useAnnouncement(t('nearby.spoken.mapShown'));

  function createMarker({ stop, stopCount, ...position }: MapPin): MapMarker {
    if (stop) {
      const accessibilityLabel = getSpokenName(stop.description);
      return {
        ...position,
        accessibilityLabel,
        content: <StopPin />,
        onPress: () => onSelect(stop),
      };
    }
    return {
      ...position,
      accessibilityLabel: t('nearby.spoken.cluster', { stopCount: formatCount(stopCount) }),
      content: <ClusterPin stopCount={stopCount} />,
      onPress: () => setRegion(zoomRegion(region, CLUSTER_ZOOM_FACTOR, position)),
    };
  }

  const markers = clusters.findPins(region).map(createMarker);
  if (riderLocation) {
    const accessibilityLabel = t('nearby.spoken.yourLocation');
    markers.unshift({ id: 'rider', ...riderLocation, accessibilityLabel, content: <RiderPin /> });
  }

  return (
    <Card style={styles.frame}>
      <map.View
        region={region}
        markers={markers}
        themeName={themeName}
        onRegionChange={setRegion}
      />
      <View style={styles.zoomButtons}>
        <IconButton
          style={styles.zoomButton}
          icon="add"
          spokenLabel={t('nearby.zoomIn')}
          onPress={() => setRegion(zoomRegion(region, BUTTON_ZOOM_FACTOR))}
        />
        <IconButton
          style={styles.zoomButton}
          icon="remove"
          spokenLabel={t('nearby.zoomOut')}
          onPress={() => setRegion(zoomRegion(region, 1 / BUTTON_ZOOM_FACTOR))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 280, padding: 0, overflow: 'hidden' },
  // Square, so that it is not taken for a round pin.
  zoomButton: { borderRadius: RADII.badge },
  zoomButtons: { position: 'absolute', top: SPACING.gap, right: SPACING.gap, gap: SPACING.small },
});

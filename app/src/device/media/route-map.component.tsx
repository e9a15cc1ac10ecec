import type { Point } from '@landau/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { RouteMapProps } from '../../core/devices';
import { useColors, useIsNight } from '../../shared/theme';
import { DAY_MAP, NIGHT_MAP, useStyles } from './route-map.style';

const CENTRED = { x: 0.5, y: 0.5 };
const ROOM_AROUND_ROUTE = 1.5;
// A few blocks, for a lone target or a car that has arrived.
const MIN_SPAN_DEGREES = 0.008;

const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

function extent(degrees: number[]): [middle: number, span: number] {
  const low = Math.min(...degrees);
  const high = Math.max(...degrees);
  const span = Math.max((high - low) * ROOM_AROUND_ROUTE, MIN_SPAN_DEGREES);
  return [(low + high) / 2, span];
}

function regionAround(points: Point[]): Region {
  const [latitude, latitudeDelta] = extent(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = extent(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function RouteMap({ car, target, path }: RouteMapProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNight = useIsNight();
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      customMapStyle={isNight ? NIGHT_MAP : DAY_MAP}
      region={regionAround([car ?? target, target, ...path])}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
    >
      {path.length > 1 && (
        <Polyline
          coordinates={path.map(toLatLng)}
          strokeColor={colors.primary}
          strokeWidth={6}
        />
      )}
      <Marker coordinate={toLatLng(target)} anchor={CENTRED}>
        <View style={styles.target} collapsable={false}>
          <View style={styles.targetDot} />
        </View>
      </Marker>
      {car && (
        <Marker coordinate={toLatLng(car)} anchor={CENTRED} zIndex={1}>
          <View style={styles.carHalo} collapsable={false}>
            <View style={styles.car} />
          </View>
        </Marker>
      )}
    </MapView>
  );
}

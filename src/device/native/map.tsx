import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { Marker, UrlTile, type MapViewProps, type Region } from 'react-native-maps';

import { publicQueryClient } from '@/data/queryClients';
import { getCameraCorrection, type Camera, type MapSize } from '@/domain/stores/camera';
import { TILE_MANIFEST, type MapMarker, type MapProvider, type TileMapProps } from '../map';
import { getAltitudeMeters, toCamera, toRegion } from './mapRegion';
import { prepareTileDirectory } from './tileDirectory';

const READY_TIMEOUT_MS = 8000;
const MARKER_DRAW_DURATION_MS = 500;
const ONE_YEAR_SECONDS = 31_536_000;

export const map: MapProvider = {
  // Google Maps crashes without a key, even when it shows only local tiles.
  isAvailable: () => Platform.OS === 'ios' || !!Constants.expoConfig?.extra?.hasAndroidMapsKey,
  // A mounted UrlTile keeps the tiles that it has loaded, so a new theme needs a new map.
  TileMap: props => <TileMap key={props.themeName} {...props} />,
};

function TileMap(props: TileMapProps) {
  const { size, camera, themeName, markers, isStatic, onCameraChange, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { data: tileDirectory, isError } = useQuery(
    {
      queryKey: ['tile-directory'],
      queryFn: () => prepareTileDirectory(TILE_MANIFEST.version),
    },
    publicQueryClient,
  );

  const reportLoadError = useEffectEvent(props.onLoadError);
  useEffect(() => {
    if (isError) reportLoadError();
    if (isError || isReady) return;
    // Without Play services, the map never becomes ready and reports no error.
    const timer = setTimeout(() => reportLoadError(), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isError, isReady]);

  function moveCamera(target: Camera) {
    mapRef.current?.animateToRegion(toRegion(target, size));
  }
  const followCameraProp = useEffectEvent(moveCamera);
  useEffect(() => {
    if (isReady) followCameraProp(camera);
  }, [isReady, camera]);

  function handleRegionChange(region: Region) {
    if (!isReady) return;
    const visibleCamera = toCamera(region, size);
    onCameraChange?.(visibleCamera);
    // setMapBoundaries has no effect in react-native-maps 1.29.
    const correction = getCameraCorrection(visibleCamera, size, TILE_MANIFEST);
    if (correction) moveCamera(correction);
  }

  return (
    <View style={{ direction: 'ltr', pointerEvents: isStatic ? 'none' : 'auto' }}>
      <MapView
        ref={mapRef}
        {...getPlatformProps(camera, size)}
        style={{ width: size.width, height: size.height }}
        initialRegion={toRegion(camera, size)}
        userInterfaceStyle={themeName}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={handleRegionChange}
        onPress={event => event.nativeEvent.action !== 'marker-press' && onPress?.()}
      >
        {tileDirectory !== undefined && <BundledTiles uri={`${tileDirectory}/${themeName}`} />}
        {isReady && markers.map(marker => <ViewMarker key={marker.key} marker={marker} />)}
      </MapView>
    </View>
  );
}

function getPlatformProps(camera: Camera, size: MapSize): MapViewProps {
  const { minZoom, maxZoom } = TILE_MANIFEST;
  if (Platform.OS === 'android') {
    return { mapType: 'none', minZoomLevel: minZoom, maxZoomLevel: maxZoom };
  }
  return {
    cameraZoomRange: {
      minCenterCoordinateDistance: getAltitudeMeters({ ...camera, zoom: maxZoom }, size),
      maxCenterCoordinateDistance: getAltitudeMeters({ ...camera, zoom: minZoom }, size),
    },
  };
}

/** Only offline mode fills a missing tile from a lower zoom. */
function BundledTiles({ uri }: { uri: string }) {
  return (
    <UrlTile
      offlineMode
      shouldReplaceMapContent
      tileSize={512}
      urlTemplate={`${uri}/{z}/{x}/{y}`}
      // Android does not strip the scheme from tileCachePath.
      tileCachePath={decodeURI(uri.replace('file://', ''))}
      // With an age of 0, each read would write the file's modification time.
      tileCacheMaxAge={ONE_YEAR_SECONDS}
    />
  );
}

/** Android redraws a tracked marker on every frame, so tracking ends once its icon has rendered. */
function ViewMarker({ marker }: { marker: MapMarker }) {
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      accessibilityLabel={marker.label}
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracked}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {marker.content}
    </Marker>
  );
}

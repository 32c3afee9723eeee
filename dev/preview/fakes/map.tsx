import { Map as PigeonMap, type PigeonProps, type TileComponentProps } from 'pigeon-maps';
import { useState, type CSSProperties } from 'react';

import { useColors } from '@/design-system/useColors';
import { TILE_MANIFEST, type MapMarker, type MapProvider, type TileMapProps } from '@/device/map';
import { getCameraCorrection, type Camera } from '@/domain/stores/camera';

export const map: MapProvider = { isAvailable: () => true, TileMap };

function TileMap({
  size,
  camera,
  themeName,
  markers,
  isStatic,
  onCameraChange,
  onPress,
}: TileMapProps) {
  const colors = useColors();
  // A gesture overrides the `camera` prop until the next one arrives.
  const [override, setOverride] = useState({ from: camera, to: camera });
  const { lat, lng, zoom } = override.from === camera ? override.to : camera;

  function handleCameraChange(visibleCamera: Camera) {
    const correction = getCameraCorrection(visibleCamera, size, TILE_MANIFEST);
    setOverride({ from: camera, to: correction ?? visibleCamera });
    onCameraChange?.(visibleCamera);
  }

  return (
    <div style={{ display: 'flex', isolation: 'isolate' }}>
      <style>{`.pigeon-tiles-box { background: ${colors.surfaceElevated} }`}</style>
      <PigeonMap
        key={themeName}
        width={size.width}
        height={size.height}
        center={[lat, lng]}
        zoom={zoom}
        minZoom={TILE_MANIFEST.minZoom}
        maxZoom={TILE_MANIFEST.maxZoom}
        animate={!matchMedia('(prefers-reduced-motion: reduce)').matches}
        attribution={false}
        mouseEvents={!isStatic}
        touchEvents={!isStatic}
        provider={(x, y, tileZoom) => [themeName, tileZoom, x, y].join('/')}
        tileComponent={FallbackTile}
        onBoundsChanged={view =>
          handleCameraChange({ lat: view.center[0], lng: view.center[1], zoom: view.zoom })
        }
        onClick={() => onPress?.()}
      >
        {markers.map(marker => (
          <AnchoredMarker key={marker.key} anchor={[marker.lat, marker.lng]} marker={marker} />
        ))}
      </PigeonMap>
    </div>
  );
}

/** Enlarges a tile of a lower zoom when this one is missing, as react-native-maps does. */
function FallbackTile({ tile, tileLoaded }: TileComponentProps) {
  const [zoomOffset, setZoomOffset] = useState(0);
  const [themeName, ...index] = tile.url.split('/');
  const [zoom, x, y] = index.map(Number) as [number, number, number];
  const { left, top, width, height } = tile;
  const scale = 2 ** zoomOffset;
  return (
    <div style={{ position: 'absolute', left, top, width, height, overflow: 'hidden' }}>
      {zoom - zoomOffset >= TILE_MANIFEST.minZoom && (
        <img
          alt=""
          // public/map-tiles is a link to assets/map-tiles.
          src={`/map-tiles/${themeName}/${zoom - zoomOffset}/${x >> zoomOffset}/${y >> zoomOffset}`}
          width={width * scale}
          height={height * scale}
          style={{ position: 'absolute', left: -(x % scale) * width, top: -(y % scale) * height }}
          onLoad={tileLoaded}
          onError={() => setZoomOffset(zoomOffset + 1)}
        />
      )}
    </div>
  );
}

function AnchoredMarker({ marker, left, top }: PigeonProps & { marker: MapMarker }) {
  const Element = marker.onPress ? 'button' : 'div';
  const style: CSSProperties = {
    position: 'absolute',
    left,
    top,
    zIndex: marker.zIndex,
    translate: '-50% -50%',
    padding: 0,
    border: 0,
    background: 'none',
    cursor: 'pointer',
    pointerEvents: marker.onPress ? 'auto' : 'none',
  };
  return (
    <Element
      role={marker.onPress ? undefined : 'img'}
      aria-label={marker.label}
      className="pigeon-drag-block"
      style={style}
      onClick={() => marker.onPress?.()}
    >
      {marker.content}
    </Element>
  );
}

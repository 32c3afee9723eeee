import { useState } from 'react';

import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { TILE_MANIFEST, type MapMarker } from '@/device/map';
import type { MapSize } from '@/domain/stores/camera';
import {
  buildClusterIndex,
  listVisibleClusters,
  type StoreCluster,
} from '@/domain/stores/clusters';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import type { StoreResult, StoreResults } from '@/domain/stores/storeResults';
import { t } from '@/i18n';
import type { MapCamera } from '../hooks/useMapCamera';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { buildClusterMarker, buildStoreMarker, buildUserMarker } from '../mapMarkers';
import { StoreItem } from './StoreItem';
import { ThemedMap } from './ThemedMap';

interface StoresMapProps {
  locator: StoreLocator;
  size: MapSize;
  camera: MapCamera;
  selectedStoreId: string | undefined;
  onSelect: (store: StoreRecord) => void;
  onDeselect: () => void;
  onLoadError: () => void;
}

export function StoresMap(props: StoresMapProps) {
  const { locator, size, camera, selectedStoreId, onSelect, onDeselect, onLoadError } = props;
  const { selectedResult, clusterIndex } = useClusterIndex(locator.results, selectedStoreId);
  const [listedResults, setListedResults] = useState<StoreResult[]>();

  function expandCluster({ results }: StoreCluster) {
    const nextZoom = Math.round(camera.visibleCamera.zoom) + 1;
    const stores = results.map(result => result.store);
    if (nextZoom > TILE_MANIFEST.maxZoom) setListedResults(results);
    else camera.showPoints(stores, nextZoom);
  }

  function buildMarker(cluster: StoreCluster): MapMarker {
    const [result] = cluster.results;
    return result && cluster.results.length === 1
      ? { ...buildStoreMarker(result), onPress: () => onSelect(result.store) }
      : { ...buildClusterMarker(cluster), onPress: () => expandCluster(cluster) };
  }

  const markers = listVisibleClusters(clusterIndex, camera.visibleCamera, size).map(buildMarker);
  if (locator.location.position) markers.push(buildUserMarker(locator.location.position));
  if (selectedResult) {
    markers.push({
      ...buildStoreMarker(selectedResult, { isSelected: true }),
      onPress: () => onSelect(selectedResult.store),
    });
  }

  return (
    <>
      <ThemedMap
        size={size}
        camera={camera.requestedCamera}
        markers={markers}
        onCameraChange={camera.setVisibleCamera}
        onPress={onDeselect}
        onLoadError={onLoadError}
      />
      {listedResults && (
        <Sheet title={t('stores.map.clusterTitle')} onClose={() => setListedResults(undefined)}>
          <ListSection>
            {listedResults.map(result => (
              <StoreItem
                key={result.store.id}
                result={result}
                locator={locator}
                onPress={() => {
                  setListedResults(undefined);
                  onSelect(result.store);
                }}
              />
            ))}
          </ListSection>
        </Sheet>
      )}
    </>
  );
}

/** The selected store stays out of the clusters, so that it always has a marker of its own. */
function useClusterIndex({ matches, openingNext }: StoreResults, selectedStoreId?: string) {
  const results = [...new Set([...matches, ...openingNext])];
  return {
    selectedResult: results.find(result => result.store.id === selectedStoreId),
    clusterIndex: buildClusterIndex(results.filter(result => result.store.id !== selectedStoreId)),
  };
}

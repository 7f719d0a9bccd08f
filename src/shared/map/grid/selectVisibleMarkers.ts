import type { MapMarker } from '../../services/map';
import { projectPosition } from '../geometry/mercator';
import { locateInScene, type MapScene } from '../geometry/scene';

const MAX_UNTHINNED_COUNT = 80;
const CELL_SIZE = 44;

/** The markers inside a scene. In a crowded scene each touch-sized cell keeps one, until the user zooms in. */
export function selectVisibleMarkers(markers: MapMarker[], scene: MapScene): MapMarker[] {
  const inside = markers.filter(marker => locateInScene(projectPosition(marker.position), scene));
  if (inside.length <= MAX_UNTHINNED_COUNT) {
    return inside;
  }
  const cellsPerWorld = scene.worldSize / CELL_SIZE;
  const occupiedCells = new Set<string>();
  return inside.filter(marker => {
    const { x, y } = projectPosition(marker.position);
    const cell = `${marker.kind} ${Math.floor(x * cellsPerWorld)} ${Math.floor(y * cellsPerWorld)}`;
    const isFirst = !occupiedCells.has(cell);
    occupiedCells.add(cell);
    return isFirst || marker.isGlowing;
  });
}

// Groups the map points that are in view and too close to draw separately.
import type { Coordinates, MapRegion } from '../../adapters/dependencies';
import { getDistanceKm } from '../location/geo';

/** In screen points. No two clusters are closer than this. */
export const CLUSTER_RADIUS = 56;
// The map does not zoom in far enough to separate a cluster within this distance.
const SHARED_SPOT_RADIUS_KM = 0.25;

export interface Viewport {
  region: MapRegion;
  width: number;
  height: number;
}

export interface Cluster<Point> {
  /** The first of `points`. The marker is drawn at its position. */
  anchor: Point;
  points: Point[];
}

interface ScreenCluster<Point> extends Cluster<Point> {
  x: number;
  y: number;
}

/** Runs in linear time and keeps no index, since every point moves between calls. */
export function clusterPoints<Point extends Coordinates>(
  points: Iterable<Point>,
  { region, width, height }: Viewport,
): Cluster<Point>[] {
  const xScale = width / region.lngDelta;
  const yScale = xScale / Math.cos((region.lat * Math.PI) / 180);
  // The margin keeps the markers that are partly in view.
  const areaWidth = width + 2 * CLUSTER_RADIUS;
  const areaHeight = height + 2 * CLUSTER_RADIUS;
  const grid = new ClusterGrid<Point>(areaWidth, areaHeight);

  for (const point of points) {
    const x = areaWidth / 2 + wrapDegrees(point.lng - region.lng) * xScale;
    const y = areaHeight / 2 + (region.lat - point.lat) * yScale;
    if (x >= 0 && x < areaWidth && y >= 0 && y < areaHeight) {
      grid.addPoint(point, x, y);
    }
  }
  return grid.clusters;
}

export function canZoomSeparate({
  anchor,
  points,
}: Cluster<Coordinates>): boolean {
  return points.some(
    point => getDistanceKm(anchor, point) > SHARED_SPOT_RADIUS_KM,
  );
}

function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Each cell lists the clusters in it and in its neighbours, so a lookup reads one cell. */
class ClusterGrid<Point> {
  readonly clusters: ScreenCluster<Point>[] = [];
  private readonly cells: (ScreenCluster<Point>[] | undefined)[];
  private readonly columnCount: number;

  constructor(width: number, height: number) {
    // A border of one cell gives every used cell eight neighbours.
    this.columnCount = Math.ceil(width / CLUSTER_RADIUS) + 2;
    const rowCount = Math.ceil(height / CLUSTER_RADIUS) + 2;
    this.cells = new Array<undefined>(this.columnCount * rowCount);
  }

  addPoint(point: Point, x: number, y: number): void {
    const cellIndex =
      (Math.floor(y / CLUSTER_RADIUS) + 1) * this.columnCount +
      (Math.floor(x / CLUSTER_RADIUS) + 1);
    const cluster = this.cells[cellIndex]?.find(
      other => (other.x - x) ** 2 + (other.y - y) ** 2 < CLUSTER_RADIUS ** 2,
    );
    if (cluster) {
      cluster.points.push(point);
    } else {
      this.addCluster({ anchor: point, points: [point], x, y }, cellIndex);
    }
  }

  private addCluster(cluster: ScreenCluster<Point>, cellIndex: number): void {
    this.clusters.push(cluster);
    for (const rowOffset of [-this.columnCount, 0, this.columnCount]) {
      for (const columnOffset of [-1, 0, 1]) {
        (this.cells[cellIndex + rowOffset + columnOffset] ??= []).push(cluster);
      }
    }
  }
}

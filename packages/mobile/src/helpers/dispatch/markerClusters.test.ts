import {
  canZoomSeparate,
  CLUSTER_RADIUS,
  clusterPoints,
} from './markerClusters';

// At the equator, one screen point is 0.001 degrees on both axes.
function buildViewport(region = {}) {
  return {
    width: 400,
    height: 800,
    region: { lat: 0, lng: 0, latDelta: 0.8, lngDelta: 0.4, ...region },
  };
}

function buildPoint(x: number, y: number) {
  return { x, y, lng: x / 1000, lat: y / 1000 };
}

function listClusterSizes(...parameters: Parameters<typeof clusterPoints>) {
  return clusterPoints(...parameters).map(({ points }) => points.length);
}

const FLEET = Array.from({ length: 1400 }, (_, index) =>
  buildPoint(200 * Math.sin(index), 400 * Math.cos(index * 7.3)),
);

describe('clusterPoints', () => {
  test.each([
    [CLUSTER_RADIUS - 1, [2]],
    [CLUSTER_RADIUS + 1, [1, 1]],
  ])(
    'groups points %d screen points apart as %j',
    (distance, expectedSizes) => {
      const points = [buildPoint(0, 0), buildPoint(distance, 0)];

      expect(listClusterSizes(points, buildViewport())).toEqual(expectedSizes);
    },
  );

  test('separates a cluster after zooming in', () => {
    const points = [buildPoint(0, 0), buildPoint(40, 0)];

    expect(listClusterSizes(points, buildViewport({ lngDelta: 0.2 }))).toEqual([
      1, 1,
    ]);
  });

  test('keeps a marker that is partly in view, and omits those beyond', () => {
    const edgePoint = buildPoint(210, 0);
    const points = [edgePoint, buildPoint(-300, 0), buildPoint(0, 500)];

    expect(
      clusterPoints(points, buildViewport()).map(({ anchor }) => anchor),
    ).toEqual([edgePoint]);
  });

  test('puts each visible point in exactly one cluster', () => {
    const points = clusterPoints(FLEET, buildViewport()).flatMap(
      cluster => cluster.points,
    );

    expect([points.length, new Set(points).size]).toEqual([1400, 1400]);
  });

  test('returns no overlapping markers', () => {
    const anchors = clusterPoints(FLEET, buildViewport()).map(
      ({ anchor }) => anchor,
    );

    const distances = anchors.flatMap((first, index) =>
      anchors
        .slice(index + 1)
        .map(second => Math.hypot(first.x - second.x, first.y - second.y)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(CLUSTER_RADIUS);
  });

  test('stretches latitude away from the equator, as the map does', () => {
    const points = [
      { lat: 60, lng: 0 },
      { lat: 60.04, lng: 0 },
    ];

    expect(listClusterSizes(points, buildViewport({ lat: 60 }))).toEqual([
      1, 1,
    ]);
  });

  test('groups points across the antimeridian', () => {
    const points = [
      { lat: 0, lng: 179.99 },
      { lat: 0, lng: -179.99 },
    ];

    expect(listClusterSizes(points, buildViewport({ lng: 180 }))).toEqual([2]);
  });
});

describe('canZoomSeparate', () => {
  test.each([
    [0.0005, false],
    [0.01, true],
  ])('for points %d degrees apart is %s', (lat, expected) => {
    const anchor = { lat: 0, lng: 0 };

    expect(canZoomSeparate({ anchor, points: [anchor, { lat, lng: 0 }] })).toBe(
      expected,
    );
  });
});

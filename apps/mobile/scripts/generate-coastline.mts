// Projects Natural Earth's land polygons to Web Mercator and writes them as delta-encoded integer rings.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { geoMercator, geoStream } from 'd3-geo';
import { feature } from 'topojson-client';

const WORLD_SIZE = 2 ** 17;
const require = createRequire(import.meta.url);

function projectRings(resolution: string): string {
  const topology = require(`world-atlas/land-${resolution}.json`);
  const projection = geoMercator()
    .scale(WORLD_SIZE / (2 * Math.PI))
    .translate([WORLD_SIZE / 2, WORLD_SIZE / 2])
    .precision(0);
  const rings: number[][] = [];
  let previous = { x: 0, y: 0 };
  const ringWriter = projection.stream({
    lineStart() {
      rings.push([]);
      previous = { x: 0, y: 0 };
    },
    point(x, y) {
      const point = { x: Math.round(x), y: Math.round(y) };
      rings.at(-1)?.push(point.x - previous.x, point.y - previous.y);
      previous = point;
    },
    lineEnd() {},
    polygonStart() {},
    polygonEnd() {},
  });
  geoStream(feature(topology, topology.objects.land), ringWriter);
  // A string, because Hermes compiles large array literals slowly.
  return JSON.stringify(rings);
}

writeFileSync(
  new URL('../src/ui/map/coastline.generated.json', import.meta.url),
  JSON.stringify({ worldSize: WORLD_SIZE, coarseRings: projectRings('110m'), detailedRings: projectRings('50m') }),
);

import { VectorTile } from '@mapbox/vector-tile';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { PbfReader } from 'pbf';
import { TILE_SIZE, TILES, type Spot } from './map-plane';

const packages = createRequire(import.meta.url);

export interface Shape {
  kind: string;
  spots: Spot[];
}

function readTile(column: number, row: number): VectorTile {
  const name = `${TILES.zoom}-${TILES.west + column}-${TILES.north + row}.mvt`;
  const file = packages.resolve(
    `@mapbox/mvt-fixtures/real-world/chicago/${name}`,
  );
  return new VectorTile(new PbfReader(readFileSync(file)));
}

/** One layer's lines or rings across all of Chicago. The data is © OpenStreetMap contributors. */
export function readShapes(layerName: string, kinds?: string[]): Shape[] {
  const shapes: Shape[] = [];
  for (let column = 0; column < TILES.across; column++) {
    for (let row = 0; row < TILES.down; row++) {
      const layer = readTile(column, row).layers[layerName];
      for (let index = 0; layer && index < layer.length; index++) {
        const feature = layer.feature(index);
        const kind = `${feature.properties.class ?? feature.properties.type}`;
        if (kinds && !kinds.includes(kind)) continue;
        for (const line of feature.loadGeometry()) {
          const spots = line.map(({ x, y }) => ({
            x: x + column * TILE_SIZE,
            y: y + row * TILE_SIZE,
          }));
          shapes.push({ kind, spots });
        }
      }
    }
  }
  return shapes;
}

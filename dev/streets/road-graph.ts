import createGraph, { type Graph, type Node } from 'ngraph.graph';
import { readShapes } from './chicago-tiles';
import { gapBetween, partWay, type Spot } from './map-plane';

/** Averages through city traffic and lights. Side streets are left out, which keeps the graph small. */
export const SPEEDS_MPS: Record<string, number> = {
  motorway: 14,
  trunk: 12,
  motorway_link: 8,
  primary: 7.5,
  secondary: 6.5,
  tertiary: 5.5,
  link: 5,
};

/** Tiles do not say where roads meet, so roads that cross one cell of this size are joined there. */
export const CELL = 64;
const CELLS_ACROSS = 1024;
const STEP = CELL / 3;

/** Each link holds its speed. */
export type RoadGraph = Graph<Spot, number>;

const { ceil, floor } = Math;

const cellOf = ({ x, y }: Spot): number =>
  floor(y / CELL) * CELLS_ACROSS + floor(x / CELL);

export function buildRoadGraph(): RoadGraph {
  const graph: RoadGraph = createGraph();
  for (const { kind, spots } of readShapes('road', Object.keys(SPEEDS_MPS))) {
    const speed = SPEEDS_MPS[kind] ?? 0;
    let lastCell: number | null = null;
    spots.forEach((to, index) => {
      const from = spots[index - 1] ?? to;
      const steps = ceil(gapBetween(from, to) / STEP) || 1;
      for (let step = 1; step <= steps; step++) {
        const spot = partWay(from, to, step / steps);
        const cell = cellOf(spot);
        if (cell === lastCell) continue;
        if (!graph.hasNode(cell)) graph.addNode(cell, spot);
        if (
          lastCell !== null &&
          speed > (graph.getLink(lastCell, cell)?.data ?? 0)
        )
          graph.addLink(lastCell, cell, speed);
        lastCell = cell;
      }
    });
  }
  return graph;
}

/** Leaves out the scraps of road that the map's edge cuts off from the rest. */
export function largestNetwork(graph: RoadGraph): Node<Spot>[] {
  const seen = new Set<Node<Spot>>();
  let largest: Node<Spot>[] = [];
  graph.forEachNode(start => {
    const network: Node<Spot>[] = [];
    const reach = (node: Node<Spot>): void => {
      if (!seen.has(node)) network.push(node);
      seen.add(node);
    };
    reach(start);
    for (const { id } of network) graph.forEachLinkedNode(id, reach, false);
    if (network.length > largest.length) largest = network;
  });
  return largest;
}

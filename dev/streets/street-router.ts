import { metresBetween, type Point } from '@landau/contract';
import type { Node } from 'ngraph.graph';
import { nba } from 'ngraph.path';
import type { Drive } from '../../server/src/modules/directions/router.interface';
import { gapBetween, simplify, toPoint, toSpot, type Spot } from './map-plane';
import { buildRoadGraph, CELL, largestNetwork, SPEEDS_MPS } from './road-graph';

const TOP_SPEED_MPS = Math.max(...Object.values(SPEEDS_MPS));

const sumOfSteps = <Step>(
  steps: Step[],
  cost: (from: Step, to: Step) => number,
): number =>
  steps.reduce((sum, to, index) => sum + cost(steps[index - 1] ?? to, to), 0);

/** The quickest way over Chicago's main roads. It knows no one-way streets or banned turns. */
export class StreetRouter {
  private readonly graph = buildRoadGraph();
  private readonly network = largestNetwork(this.graph);
  private readonly finder = nba(this.graph, {
    distance: (from, to, link) => gapBetween(from.data, to.data) / link.data,
    heuristic: (from, to) => gapBetween(from.data, to.data) / TOP_SPEED_MPS,
  });

  /** The nearest place on a road, unless that is too far off. */
  snap(point: Point, radiusM: number): Node<Spot> | null {
    const spot = toSpot(point);
    const nearest = this.network.reduce((best, node) =>
      gapBetween(node.data, spot) < gapBetween(best.data, spot) ? node : best,
    );
    return metresBetween(point, toPoint(nearest.data)) <= radiusM
      ? nearest
      : null;
  }

  drive(waypoints: Node<Spot>[]): Drive {
    const legs = waypoints
      .slice(1)
      .map((to, index) => this.leg(waypoints[index] ?? to, to));
    const path = legs
      .flatMap(leg =>
        simplify(
          leg.map(node => node.data),
          CELL,
        ),
      )
      .map(toPoint);
    const distanceM = sumOfSteps(path, metresBetween);
    return { path, distanceM, durationS: distanceM * this.pace(legs.flat()) };
  }

  private leg(from: Node<Spot>, to: Node<Spot>): Node<Spot>[] {
    return from === to ? [from] : this.finder.find(from.id, to.id).reverse();
  }

  /** Seconds a metre, on average. */
  private pace(nodes: Node<Spot>[]): number {
    const { getLink } = this.graph;
    const length = sumOfSteps(nodes, (from, to) =>
      gapBetween(from.data, to.data),
    );
    const time = sumOfSteps(nodes, (from, to) => {
      const link = getLink(from.id, to.id) ?? getLink(to.id, from.id);
      return link ? gapBetween(from.data, to.data) / link.data : 0;
    });
    return length && time / length;
  }
}

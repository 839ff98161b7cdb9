import {
  type EdgeLabel,
  Graph,
  type GraphLabel,
  layout,
  type NodeLabel,
  type Point,
} from '@dagrejs/dagre';
import { sumBy, windowed } from 'es-toolkit';

import type { TaskDefinition } from '@/types/workflow';

/** Layout time grows faster than the graph, and a larger graph is unreadable on a phone. */
const MAX_GRAPH_TASKS = 40;
const MAX_GRAPH_EDGES = 80;

const NODE_GAP = 12;
const RANK_GAP = 32;

interface Size {
  width: number;
  height: number;
}

export interface GraphLayout extends Size {
  /** The top left corner of each node, by task ID. */
  positions: Map<string, Point>;
  edges: { sourceId: string; targetId: string; svgPath: string }[];
}

export function canDrawGraph(tasks: readonly TaskDefinition[]): boolean {
  const edgeCount = sumBy(tasks, (task) => task.dependencyIds.length);
  return tasks.length <= MAX_GRAPH_TASKS && edgeCount <= MAX_GRAPH_EDGES;
}

/** Joins the points with curves that are vertical at each point. */
function createSvgPath(start: Point, waypoints: Point[], end: Point): string {
  const curves = windowed([start, ...waypoints, end], 2).map(([from = start, to = end]) => {
    const middleY = (from.y + to.y) / 2;
    return `C${from.x},${middleY} ${to.x},${middleY} ${to.x},${to.y}`;
  });
  return `M${start.x},${start.y} ${curves.join(' ')}`;
}

/** Nodes are named by index, because dagre keys plain objects by name and breaks on `constructor`. */
function createGraph(tasks: readonly TaskDefinition[], nodeSize: Size) {
  const graph = new Graph<GraphLabel, NodeLabel, EdgeLabel>();
  graph.setGraph({
    rankdir: 'TB',
    nodesep: NODE_GAP,
    edgesep: NODE_GAP,
    ranksep: RANK_GAP,
    marginx: 2,
  });
  const nodeNames = new Map(tasks.map((task, index) => [task.id, String(index)]));
  tasks.forEach((task, index) => {
    graph.setNode(String(index), { ...nodeSize, label: task.id });
    for (const sourceName of task.dependencyIds.flatMap((id) => nodeNames.get(id) ?? [])) {
      graph.setEdge(sourceName, String(index), {});
    }
  });
  return graph;
}

/** Lays the tasks out from top to bottom. */
export function layOutGraph(tasks: readonly TaskDefinition[], nodeSize: Size): GraphLayout {
  const graph = createGraph(tasks, nodeSize);
  if (tasks.length > 0) layout(graph);

  function getNode(name: string) {
    const { label: id = '', x = 0, y = 0 } = graph.node(name);
    return { id, centerX: x, top: y - nodeSize.height / 2, bottom: y + nodeSize.height / 2 };
  }

  const positions = graph
    .nodes()
    .map(getNode)
    .map(({ id, centerX, top }) => [id, { x: centerX - nodeSize.width / 2, y: top }] as const);
  const edges = graph.edges().map((edge) => {
    const [source, target] = [getNode(edge.v), getNode(edge.w)];
    // An edge that skips a rank runs straight past that rank's nodes.
    const waypoints = (graph.edge(edge).points ?? [])
      .slice(1, -1)
      .filter((_, index) => index % 2 === 1)
      .flatMap(({ x, y }) => [-1, 1].map((side) => ({ x, y: y + (side * nodeSize.height) / 2 })));
    const start = { x: source.centerX, y: source.bottom };
    const end = { x: target.centerX, y: target.top };
    return {
      sourceId: source.id,
      targetId: target.id,
      svgPath: createSvgPath(start, waypoints, end),
    };
  });
  const { width = 0, height = 0 } = graph.graph();
  return { width, height, positions: new Map(positions), edges };
}

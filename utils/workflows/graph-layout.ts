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
/** Leaves room for the stroke of an edge at the border. */
const HORIZONTAL_MARGIN = 2;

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

type TaskGraph = ReturnType<typeof createGraph>;

/** dagre's own bounds leave out the edges, which can run outside the nodes. */
function getHorizontalBounds(graph: TaskGraph) {
  const nodes = graph.nodes().map((name) => graph.node(name));
  const coordinates = [
    ...nodes.flatMap(({ x = 0, width }) => [x - width / 2, x + width / 2]),
    ...graph.edges().flatMap((edge) => graph.edge(edge).points?.map(({ x }) => x) ?? []),
  ];
  const left = Math.min(...coordinates) - HORIZONTAL_MARGIN;
  return { left, width: Math.max(...coordinates) + HORIZONTAL_MARGIN - left };
}

/** dagre has one point on each rank and one between ranks. An edge passes a rank vertically. */
function listWaypoints(points: Point[], rankHeight: number): Point[] {
  return points
    .slice(1, -1)
    .filter((_, index) => index % 2 === 1)
    .flatMap(({ x, y }) => [
      { x, y: y - rankHeight / 2 },
      { x, y: y + rankHeight / 2 },
    ]);
}

/** Lays the tasks out from top to bottom. */
export function layOutGraph(tasks: readonly TaskDefinition[], nodeSize: Size): GraphLayout {
  if (tasks.length === 0) return { width: 0, height: 0, positions: new Map(), edges: [] };
  const graph = createGraph(tasks, nodeSize);
  layout(graph);
  const { left, width } = getHorizontalBounds(graph);

  function getNode(name: string) {
    const { label: id = '', x = 0, y = 0, height } = graph.node(name);
    return {
      id,
      top: { x: x - left, y: y - height / 2 },
      bottom: { x: x - left, y: y + height / 2 },
    };
  }

  const positions = graph
    .nodes()
    .map(getNode)
    .map(({ id, top }) => [id, { x: top.x - nodeSize.width / 2, y: top.y }] as const);
  const edges = graph.edges().map((edge) => {
    const [source, target] = [getNode(edge.v), getNode(edge.w)];
    const points = graph.edge(edge).points?.map(({ x, y }) => ({ x: x - left, y })) ?? [];
    const svgPath = createSvgPath(
      source.bottom,
      listWaypoints(points, nodeSize.height),
      target.top,
    );
    return { sourceId: source.id, targetId: target.id, svgPath };
  });
  return { width, height: graph.graph().height ?? 0, positions: new Map(positions), edges };
}

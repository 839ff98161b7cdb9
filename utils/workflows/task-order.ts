import type { TaskDefinition } from '@/types/workflow';

/**
 * Puts every task after its dependencies, and tasks of equal depth in their configured order.
 * Tasks in a cycle, which a daemon refuses to load, come last.
 */
export function sortByDependencies(tasks: readonly TaskDefinition[]): TaskDefinition[] {
  const nodes = tasks.map((task) => ({ task, depth: 0, openCount: 0, dependents: [] as string[] }));
  const nodesById = new Map(nodes.map((node) => [node.task.id, node]));
  for (const node of nodes) {
    const dependencies = node.task.dependencyIds.flatMap((id) => nodesById.get(id) ?? []);
    node.openCount = dependencies.length;
    for (const dependency of dependencies) dependency.dependents.push(node.task.id);
  }

  const queue = nodes.filter((node) => node.openCount === 0);
  for (const { depth, dependents } of queue) {
    for (const dependent of dependents.flatMap((id) => nodesById.get(id) ?? [])) {
      dependent.depth = depth + 1;
      if (--dependent.openCount === 0) queue.push(dependent);
    }
  }

  const getRank = (node: (typeof nodes)[number]) =>
    node.openCount > 0 ? nodes.length : node.depth;
  return nodes.sort((first, second) => getRank(first) - getRank(second)).map((node) => node.task);
}

/** Returns the IDs of the tasks that wait for a gate, up to and including the next gates. */
export function listReleasedTaskIds(tasks: readonly TaskDefinition[], gateId: string): string[] {
  const releasedIds: string[] = [];
  const openIds = new Set([gateId]);
  for (const task of sortByDependencies(tasks)) {
    if (!task.dependencyIds.some((id) => openIds.has(id))) continue;
    releasedIds.push(task.id);
    if (task.kind !== 'gate') openIds.add(task.id);
  }
  return releasedIds;
}

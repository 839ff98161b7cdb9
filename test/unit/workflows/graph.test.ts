import { range } from 'es-toolkit';
import fc from 'fast-check';

import { canDrawGraph, layOutGraph } from '@/utils/workflows/graph-layout';
import { listReleasedTaskIds, sortByDependencies } from '@/utils/workflows/task-order';

const NODE_SIZE = { width: 100, height: 50 };
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 40 };

function buildTask(id, dependencyIds = [], overrides = {}) {
  return { id, dependencyIds, kind: 'command' as const, maxAttempts: 1, ...overrides };
}

function buildChain(length) {
  return range(length).map((index) => buildTask(`t${index}`, index > 0 ? [`t${index - 1}`] : []));
}

const shuffledTasks = fc
  .integer({ min: 1, max: 9 })
  .chain((count) => fc.tuple(...range(count).map((index) => fc.subarray(range(index).map(String)))))
  .map((lists) => lists.map((dependencyIds, index) => buildTask(String(index), dependencyIds)))
  .chain((tasks) => fc.shuffledSubarray(tasks, { minLength: tasks.length }));

function listEdges(tasks) {
  return tasks.flatMap(({ id, dependencyIds }) => dependencyIds.map((sourceId) => [sourceId, id]));
}

describe('sortByDependencies', () => {
  test('puts every task after its dependencies', () => {
    const property = fc.property(shuffledTasks, (tasks) => {
      const ids = sortByDependencies(tasks).map(({ id }) => id);

      expect(ids).toHaveLength(tasks.length);
      for (const [sourceId, targetId] of listEdges(tasks)) {
        expect(ids.indexOf(sourceId)).toBeLessThan(ids.indexOf(targetId));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps tasks with a cyclic or missing dependency', () => {
    const tasks = [buildTask('a', ['b']), buildTask('b', ['a']), buildTask('c', ['missing'])];

    expect(sortByDependencies(tasks).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });

  test('sorts a chain that is deeper than the call stack', () => {
    expect(sortByDependencies(buildChain(20_000).reverse()).at(-1).id).toBe('t19999');
  });
});

test('a gate releases its downstream tasks up to the next gate', () => {
  const tasks = [
    buildTask('staging-gate', [], { kind: 'gate' }),
    buildTask('unrelated'),
    buildTask('stage', ['staging-gate']),
    buildTask('production-gate', ['stage'], { kind: 'gate' }),
    buildTask('publish', ['production-gate']),
  ];

  expect(listReleasedTaskIds(tasks, 'staging-gate')).toEqual(['stage', 'production-gate']);
});

describe('layOutGraph', () => {
  test('draws every dependency above its dependent', () => {
    const property = fc.property(shuffledTasks, (tasks) => {
      const { positions, edges } = layOutGraph(tasks, NODE_SIZE);

      expect(edges).toHaveLength(listEdges(tasks).length);
      for (const { sourceId, targetId } of edges) {
        expect(positions.get(sourceId).y + NODE_SIZE.height).toBeLessThan(
          positions.get(targetId).y,
        );
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('keeps every edge inside the drawing', () => {
    const property = fc.property(shuffledTasks, (tasks) => {
      const { width, edges } = layOutGraph(tasks, NODE_SIZE);

      const xValues = edges.flatMap(({ svgPath }) => svgPath.match(/-?[\d.]+(?=,)/g).map(Number));
      expect(xValues.filter((x) => x <= 0 || x >= width)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('accepts task IDs that are Object.prototype keys', () => {
    const tasks = [buildTask('constructor'), buildTask('__proto__', ['constructor'])];

    expect([...layOutGraph(tasks, NODE_SIZE).positions.keys()]).toEqual([
      'constructor',
      '__proto__',
    ]);
  });

  test.each([
    [40, true],
    [41, false],
  ])('canDrawGraph for %i tasks is %s', (taskCount, expected) => {
    expect(canDrawGraph(buildChain(taskCount))).toBe(expected);
  });
});

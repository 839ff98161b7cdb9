import { isEqual } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Banner } from '@/components/ui/banner';
import { useDisplayTone } from '@/components/ui/cached-data';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COLORS, MAX_FONT_SCALE } from '@/constants/theme';
import type { TaskDefinition } from '@/types/workflow';
import { canDrawGraph, layOutGraph } from '@/utils/workflows/graph-layout';
import { formatNameList } from '@/utils/workflows/names';
import { isSelectable, type TaskGroup } from '@/utils/workflows/task-groups';

import { WORKFLOW_STATE_APPEARANCES } from './workflow-appearances';

const NODE_SIZE = { width: 148, height: 52 };

interface GraphNodeProps {
  group: TaskGroup;
  frame: ViewStyle;
  onPress: () => void;
}

function GraphNode({ group, frame, onPress }: GraphNodeProps) {
  const { id, dependencyIds } = group.definition;
  const { label, icon, ...appearance } = WORKFLOW_STATE_APPEARANCES[group.state];
  const tone = useDisplayTone(appearance.tone);
  const dependencies = dependencyIds.length > 0 ? `, after ${formatNameList(dependencyIds)}` : '';
  const isNeutral = tone === 'success' || tone === 'muted';

  return (
    <Pressable
      role="button"
      testID="graph-node"
      aria-label={`${id}, ${label}${dependencies}`}
      disabled={!isSelectable(group, group.task)}
      onPress={onPress}
      className="absolute flex-row items-center gap-2 rounded-lg border bg-screen px-2.5 active:opacity-70"
      style={{ ...frame, borderColor: COLORS[isNeutral ? 'control' : tone] }}
    >
      <Icon name={icon} size={18} color={tone} />
      <View className="flex-1">
        <Text variant="detailStrong" numberOfLines={1} ellipsizeMode="middle">
          {id}
        </Text>
        <Text variant="footnote" color={isNeutral ? 'muted' : tone} numberOfLines={1}>
          {group.instances.length > 0 ? `×${group.instances.length} · ${label}` : label}
        </Text>
      </View>
    </Pressable>
  );
}

/** Every refresh of a live run gives a new array. The layout is recomputed only if it differs. */
function useGraphLayout(currentDefinitions: TaskDefinition[]) {
  const [definitions, setDefinitions] = useState(currentDefinitions);
  if (!isEqual(definitions, currentDefinitions)) setDefinitions(currentDefinitions);
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  return useMemo(() => {
    const nodeSize = { width: NODE_SIZE.width * scale, height: NODE_SIZE.height * scale };
    return canDrawGraph(definitions) ? { ...layOutGraph(definitions, nodeSize), nodeSize } : null;
  }, [definitions, scale]);
}

interface TaskGraphProps {
  groups: TaskGroup[];
  onSelect: (group: TaskGroup) => void;
}

export function TaskGraph({ groups, onSelect }: TaskGraphProps) {
  const succeededTone = useDisplayTone('success');
  const layout = useGraphLayout(groups.map((group) => group.definition));
  if (!layout) {
    return (
      <Banner
        tone="muted"
        title="Too large to draw"
        message="The list shows every task in order."
      />
    );
  }
  const { width, height, edges, positions, nodeSize } = layout;
  const succeededIds = groups
    .filter(({ state }) => state === 'succeeded')
    .map(({ task }) => task.key);

  return (
    <View testID="task-graph" className="overflow-hidden rounded-xl bg-card">
      <ScrollView
        horizontal
        tabIndex={0}
        indicatorStyle="white"
        contentContainerClassName="grow justify-center p-4"
      >
        <View style={{ width, height }}>
          <Svg aria-hidden width={width} height={height}>
            {edges.map(({ sourceId, svgPath }) => (
              <Path
                key={svgPath}
                d={svgPath}
                fill="none"
                strokeWidth={1.5}
                stroke={COLORS[succeededIds.includes(sourceId) ? succeededTone : 'muted']}
                strokeDasharray={succeededIds.includes(sourceId) ? undefined : [3, 4]}
              />
            ))}
          </Svg>
          {groups.map((group) => {
            const position = positions.get(group.definition.id);
            return (
              <GraphNode
                key={group.definition.id}
                group={group}
                frame={{ ...nodeSize, left: position?.x, top: position?.y }}
                onPress={() => onSelect(group)}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

import { router } from 'expo-router';
import { View } from 'react-native';

import { ExpandableList } from '@/components/ui/expandable-list';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RelativeTime } from '@/components/ui/relative-time';
import { Text } from '@/components/ui/text';
import { useServers } from '@/store/servers-store';
import type { Server } from '@/types/server';
import { describeExpression } from '@/utils/cron/describe';
import { formatExactTime } from '@/utils/format';
import { getJobRoute } from '@/utils/routes';
import type { DuplicateGroup } from '@/utils/schedule/duplicates';

export function DuplicateCard({ server, group }: { server: Server; group: DuplicateGroup }) {
  const servers = useServers();
  const { command, members, nextCollisionAt } = group;

  function describeMember({ serverId, job, collisionAt }: (typeof members)[number]): string {
    const lines = [
      serverId !== server.id && `On ${servers.find(({ id }) => id === serverId)?.name}`,
      `${describeExpression(job.resolvedCron)} (${job.timezone})`,
      collisionAt !== nextCollisionAt && `Collides on ${formatExactTime(collisionAt)}`,
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    <View testID="duplicate-group" className="overflow-hidden rounded-xl bg-card">
      <View className="gap-1 p-4">
        <View className="flex-row items-center gap-2">
          <Icon name="copy-outline" size={16} color="warning" />
          <RelativeTime
            prefix="Next collision "
            timestamp={nextCollisionAt}
            serverId={server.id}
            variant="bodyStrong"
            color="warning"
            className="shrink"
          />
        </View>
        <Text variant="detail" color="muted">
          {formatExactTime(nextCollisionAt)}
        </Text>
        <Text variant="code" numberOfLines={3} className="mt-1">
          {command}
        </Text>
      </View>
      <ExpandableList
        collapsedCount={4}
        subject="jobs"
        rows={members.map((member) => (
          <ListRow
            key={`${member.serverId} ${member.job.name}`}
            title={member.job.name}
            subtitle={describeMember(member)}
            onPress={() => router.push(getJobRoute(member.serverId, member.job.name))}
          />
        ))}
      />
    </View>
  );
}

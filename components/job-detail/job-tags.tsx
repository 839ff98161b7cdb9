import { useState } from 'react';

import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { setUserTags, useUserTags } from '@/store/job-tags-store';
import type { Job } from '@/types/job';
import { mergeTags } from '@/utils/jobs/tags';

import { TagForm } from './tag-form';

export function JobTags({ serverId, job }: { serverId: string; job: Job }) {
  const tagsByJobName = useUserTags(serverId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Unsaved text outlives the sheet, so that a stray swipe does not discard it.
  const [draft, setDraft] = useState<string | null>(null);
  const userTags = tagsByJobName.get(job.name) ?? [];
  const tags = mergeTags(job.tags, userTags);

  function saveTags(nextTags: string[]): void {
    setUserTags(serverId, job.name, nextTags);
    setDraft(null);
    setIsSheetOpen(false);
  }

  return (
    <Section title="Tags">
      <RowGroup>
        <ListRow
          icon="pricetags-outline"
          title={tags.length > 0 ? 'Edit tags' : 'Add tags'}
          subtitle={
            tags.length > 0
              ? tags.map((tag) => `#${tag}`).join('  ')
              : 'Group jobs, and filter the board by them.'
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <Sheet isOpen={isSheetOpen} title="Tags" onClose={() => setIsSheetOpen(false)}>
        <TagForm
          initialText={draft ?? userTags.join(', ')}
          serverTags={job.tags}
          usedTags={[...tagsByJobName.values()].flat()}
          onChangeText={setDraft}
          onSave={saveTags}
        />
      </Sheet>
    </Section>
  );
}

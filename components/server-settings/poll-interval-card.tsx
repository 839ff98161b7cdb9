import Slider from '@react-native-community/slider';
import { debounce } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_POLL_SECONDS, MIN_POLL_SECONDS } from '@/constants/limits';
import { COLORS } from '@/constants/theme';
import { updateServer } from '@/store/servers-store';
import { postToast } from '@/store/toast-store';
import type { Server } from '@/types/server';
import { readPollSeconds } from '@/utils/polling/poll-interval-text';

const SAVE_DELAY_MS = 400;

export function PollIntervalCard({ server }: { server: Server }) {
  const [editedText, setEditedText] = useState<string | null>(null);
  const text = editedText ?? String(server.pollSeconds);
  const typedSeconds = readPollSeconds(text);
  const seconds = typedSeconds ?? server.pollSeconds;

  // Saving on each change also covers a screen reader's steps, and leaving without a blur event.
  const [saveSeconds] = useState(() =>
    debounce((pollSeconds: number) => {
      updateServer(server.id, { pollSeconds }).catch(() => {
        setEditedText(null);
        postToast('The refresh interval was not saved. Try again.', 'danger');
      });
    }, SAVE_DELAY_MS),
  );

  function changeText(nextText: string): void {
    setEditedText(nextText);
    const nextSeconds = readPollSeconds(nextText);
    if (nextSeconds === null) saveSeconds.cancel();
    else saveSeconds(nextSeconds);
  }

  function finishTyping(): void {
    setEditedText(String(seconds));
    saveSeconds.flush();
  }

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="bodyStrong" className="grow">
          Refresh every
        </Text>
        <TextField
          label="Refresh interval in seconds"
          isLabelHidden
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          className="w-24"
          value={text}
          onChangeText={changeText}
          onBlur={finishTyping}
        />
        <Text color="muted">s</Text>
      </View>
      <Slider
        aria-label="Refresh interval"
        aria-valuemin={MIN_POLL_SECONDS}
        aria-valuemax={MAX_POLL_SECONDS}
        aria-valuenow={seconds}
        accessibilityLabel="Refresh interval"
        style={{ height: 44 }}
        minimumValue={MIN_POLL_SECONDS}
        maximumValue={MAX_POLL_SECONDS}
        step={1}
        tapToSeek
        value={seconds}
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.control}
        thumbTintColor={COLORS.foreground}
        onValueChange={(value) => changeText(String(value))}
        onSlidingComplete={() => saveSeconds.flush()}
      />
      <Text variant="footnote" color={typedSeconds === null ? 'danger' : 'muted'}>
        {`From ${MIN_POLL_SECONDS} to ${MAX_POLL_SECONDS} seconds, while Nightjar is open.`}
      </Text>
    </Card>
  );
}

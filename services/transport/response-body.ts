interface BodyReader {
  onText(text: string): void;
  resolve(): void;
  reject(error: unknown): void;
}

/** Queues body chunks until `readBody` is called. `cancelRequest` runs if the reader throws. */
export function createResponseBody(cancelRequest: () => void) {
  const queuedChunks: string[] = [];
  let reader: BodyReader | null = null;
  let result: { error: Error | null } | null = null;

  function flushQueue(): void {
    if (reader === null) return;
    try {
      for (const chunk of queuedChunks.splice(0)) reader.onText(chunk);
    } catch (error) {
      reader.reject(error);
      cancelRequest();
    }
    if (result?.error) reader.reject(result.error);
    else if (result) reader.resolve();
  }

  return {
    pushText(text: string): void {
      queuedChunks.push(text);
      flushQueue();
    },
    endBody(error: Error | null): void {
      result ??= { error };
      flushQueue();
    },
    readBody: (onText: (text: string) => void) =>
      new Promise<void>((resolve, reject) => {
        reader = { onText, resolve, reject };
        flushQueue();
      }),
  };
}

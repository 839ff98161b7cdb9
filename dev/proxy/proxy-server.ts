// TODO(network): implement.

export async function startProxy(_options: { port: number; allowedOrigin: string }) {
  return { url: '', close: async () => {} };
}

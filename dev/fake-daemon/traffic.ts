import type { Reply } from '@/services/demo/api/router';

import type { FakeRequest, FakeRoute } from './state';

const MAX_RECORDED_REQUESTS = 10_000;

/**
 * `hang` never answers, `reset` closes the connection, `html` serves a web page and a number is
 * an error status: none of them runs the route. `truncate` runs it and sends half of the body.
 * `hang` also stalls the log streams and sockets that are already open.
 */
export type Fault = 'hang' | 'reset' | 'html' | 'truncate' | number;

type PathFilter = string | RegExp;
type ReplyOverride = Reply | ((original: Reply, request: FakeRequest) => Reply | Promise<Reply>);

export interface ReceivedRequest extends Pick<FakeRequest, 'method' | 'path' | 'headers' | 'body'> {
  query: Record<string, string>;
  /** Null until the daemon answers. */
  status: number | null;
}

function matchesPath(filter: PathFilter | undefined, path: string): boolean {
  return typeof filter === 'string' ? filter === path : (filter?.test(path) ?? true);
}

export type Traffic = ReturnType<typeof createTraffic>;

/** Records requests, and holds the routes, overrides and faults that apply to them. */
export function createTraffic(builtInRoutes: FakeRoute[]) {
  const routes = [...builtInRoutes];
  const requests: ReceivedRequest[] = [];
  const overrides = new Set<{ method: string; path: PathFilter; reply: ReplyOverride }>();
  let activeFault: { fault: Fault | null; path?: PathFilter } = { fault: null };

  const controls = {
    /** Added routes take precedence over existing ones. */
    addRoutes(addedRoutes: FakeRoute[]): void {
      routes.unshift(...addedRoutes);
    },

    /** Applies to every path unless `path` is given. Null clears the fault. */
    setFault(fault: Fault | null, path?: PathFilter): void {
      activeFault = { fault, path };
    },

    /** A function edits the route's reply, and an object replaces the route. Returns the undo. */
    overrideReply(method: string, path: PathFilter, reply: ReplyOverride): () => void {
      const override = { method, path, reply };
      overrides.add(override);
      return () => void overrides.delete(override);
    },

    listRequests: (method?: string, path?: PathFilter) =>
      requests.filter(
        (request) => (!method || request.method === method) && matchesPath(path, request.path),
      ),
  };

  return {
    controls,
    routes,

    recordRequest(request: ReceivedRequest): void {
      if (requests.push(request) > MAX_RECORDED_REQUESTS) requests.shift();
    },

    findFault: (path: string) => (matchesPath(activeFault.path, path) ? activeFault.fault : null),

    findOverride: (method: string, path: string) =>
      [...overrides].findLast((item) => item.method === method && matchesPath(item.path, path))
        ?.reply,
  };
}

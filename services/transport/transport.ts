export interface TransportTarget {
  url: string;
  headers: Record<string, string>;
  /** SHA-256 of the only acceptable leaf certificate. Null selects system trust. */
  pinnedFingerprint: string | null;
}

export interface TransportRequest extends TransportTarget {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  body?: string;
  /** Cancels the request, and the response body if it is still streaming. */
  signal: AbortSignal;
}

export interface TransportResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  /** Passes each decoded chunk to `onText`, and resolves at the end of the body. */
  readBody(onText: (text: string) => void): Promise<void>;
}

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, unless the caller closed the socket. `error` is null for a clean close. */
  onClose(error: Error | null): void;
}

export interface TransportSocket {
  sendText(text: string): void;
  close(): void;
}

/** The network layer under every request. It follows no redirect and fails with `RequestError`. */
export interface Transport {
  sendRequest(request: TransportRequest): Promise<TransportResponse>;
  openSocket(target: TransportTarget, listeners: SocketListeners): TransportSocket;
}

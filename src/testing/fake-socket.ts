/** A WebSocket whose server side is the test. */
export class FakeSocket {
  sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(readonly url: string) {}

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(): void {
    this.isClosed = true;
    this.onclose?.();
  }

  receive(update: object): void {
    this.onmessage?.({ data: JSON.stringify(update) });
  }
}

/** Replaces WebSocket until `jest.restoreAllMocks`. The result lists the sockets, oldest first. */
export function mockWebSocket(): FakeSocket[] {
  const sockets: FakeSocket[] = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => {
    const socket = new FakeSocket(String(url));
    sockets.push(socket);
    return socket as unknown as WebSocket;
  });
  return sockets;
}

// partysocket constructs a MessageEvent for each message. React Native defines Event globally, but not MessageEvent.
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data: unknown }) {
    super(type);
    this.data = data;
  }
}

if (!('MessageEvent' in globalThis)) {
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}

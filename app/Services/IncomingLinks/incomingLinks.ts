export interface IncomingLinks {
  /**
   * Calls `listener` with each `sheaf:` URL that opens the app, including those of widgets and quick
   * actions. The URL that launched the app is delivered once, to the first subscriber. Returns the
   * function that unsubscribes `listener`.
   */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
}

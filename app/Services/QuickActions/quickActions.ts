/** The actions in the app icon's long-press menu. app.json declares them, each with a URL. */
export interface QuickActions {
  /**
   * Calls `listener` with the URL of each pressed action. The action that launched the app is
   * delivered once, to the first subscriber. Returns the function that unsubscribes `listener`.
   */
  subscribeToPresses: (listener: (url: string) => void) => () => void;
}

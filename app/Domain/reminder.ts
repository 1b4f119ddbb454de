/** One local notification. */
export interface Reminder {
  /** The same for one occurrence of one item across edits and launches. */
  id: string;
  /** Milliseconds since the epoch. */
  fireAt: number;
  title: string;
  body: string;
  /** The `sheaf://` link that a press opens. */
  link: string;
}

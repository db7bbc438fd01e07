/** The labelled counts that a command prints when it ends. */
export type Counts = Record<string, number | string>;

/** Receives the events of a long-running import or command. */
export interface Reporter {
  /** `location` is a line number or, in a JSON file, text such as "item 3". */
  rejectRow: (location: number | string, reason: string) => void;
  /** May be called often: the receiver throttles its output. */
  reportProgress: (count: number, unit: string) => void;
}

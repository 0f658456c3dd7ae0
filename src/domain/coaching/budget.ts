/** A target: spend at most `maxPctOfBase` percent of the base time by move `byMove`. */
export interface Budget {
  id: string;
  byMove: number;
  maxPctOfBase: number;
}

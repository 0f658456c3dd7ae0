export interface AnalysisService {
  /** Publishes `pgn` and resolves to its URL. Rejects on any failure and after 10 s. */
  importGame: (pgn: string) => Promise<string>;
}

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements without parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters?: readonly SqlValue[]) => Promise<void>;
  queryRows: <Row>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
}

/** A connection whose calls run one at a time, in call order. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `task` resolves and rolls back when it rejects. `task` must use only
   * `transaction`: a call on the database itself would wait for the transaction to end.
   */
  runTransaction: <Result>(task: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

/** What a plain SQL statement needs of a `DataSource` or an `EntityManager`. */
export interface SqlExecutor {
  query<Rows>(sql: string, parameters?: unknown[]): Promise<Rows>;
}

import Database from 'better-sqlite3';
import type { SqlConnection } from '../../src/types/storage';

/** Real SQLite for the benchmark and the service tests. */
export const openNodeSql = (file: string): SqlConnection => {
    const database = new Database(file);
    return {
        exec: async (sql) => void database.exec(sql),
        run: async <Row>(sql: string, values: (string | number)[]) => {
            const statement = database.prepare<(string | number)[], Row>(sql);
            if (statement.reader) return statement.all(...values);
            statement.run(...values);
            return [];
        },
        close: async () => void database.close(),
    };
};

import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../../types/storage';

const DATABASE_NAME = 'library.db';

export const openDeviceSql = async (): Promise<SqlConnection> => {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
        exec: (sql) => database.execAsync(sql),
        run: async <Row>(sql: string, values: (string | number)[]) => {
            const statement = await database.prepareAsync(sql);
            try {
                return await (await statement.executeAsync<Row>(values)).getAllAsync();
            } finally {
                // Finalizing a failed statement fails too, in words that would hide a full disk.
                await statement.finalizeAsync().catch(() => undefined);
            }
        },
        close: () => database.closeAsync(),
    };
};

import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { StorageFull } from '../../types/errors';
import type { SqlConnection } from '../../types/storage';
import { messageOf } from '../../utils/wording';

const DATABASE_NAME = 'library.db';

/** In a browser, a write past the site's quota reaches SQLite as a plain I/O error. */
const rethrow = (error: unknown): never => {
    throw Platform.OS === 'web' && messageOf(error).includes('disk I/O error') ? new StorageFull() : error;
};

export const deleteDeviceDatabase = (): Promise<void> => deleteDatabaseAsync(DATABASE_NAME);

export const openDeviceSql = async (): Promise<SqlConnection> => {
    const database = await openDatabaseAsync(DATABASE_NAME);
    return {
        exec: (sql) => database.execAsync(sql).catch(rethrow),
        run: async <Row>(sql: string, values: (string | number)[]) => {
            const statement = await database.prepareAsync(sql);
            try {
                return await (await statement.executeAsync<Row>(values).catch(rethrow)).getAllAsync();
            } finally {
                // Finalizing a failed statement fails too, in words that would hide a full disk.
                await statement.finalizeAsync().catch(() => undefined);
            }
        },
        close: () => database.closeAsync(),
    };
};

import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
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

/**
 * An exclusive lock lets WAL do without its shared-memory file, which a browser lacks and a full disk has no room for.
 * But on Android a reload leaves the old connection open (expo/expo#46813), and its lock would shut the app out. So there
 * the lock is taken only if the database can't be read without it, and on a new connection, since the first read decides.
 */
const openDatabase = async (): Promise<SQLiteDatabase> => {
    if (Platform.OS === 'android') {
        const unlocked = await openDatabaseAsync(DATABASE_NAME);
        try {
            await unlocked.execAsync('PRAGMA user_version');
            return unlocked;
        } catch {
            await unlocked.closeAsync();
        }
    }
    const locked = await openDatabaseAsync(DATABASE_NAME);
    await locked.execAsync('PRAGMA locking_mode = EXCLUSIVE');
    return locked;
};

export const openDeviceSql = async (): Promise<SqlConnection> => {
    const database = await openDatabase();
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

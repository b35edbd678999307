import type { SqlConnection } from '../../types/storage';

const table = (name: string): string => `CREATE TABLE ${name} (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`;

/** Entry n takes the schema from version n to n + 1. Add to the end; a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
    ['tracks', 'searches', 'playlists', 'intentionalSets', 'operations', 'folders', 'trash'].map(table).join(''),
];

export const inTransaction = async (sql: SqlConnection, work: () => Promise<void>): Promise<void> => {
    await sql.exec('BEGIN IMMEDIATE');
    try {
        await work();
        await sql.exec('COMMIT');
    } catch (error) {
        // On a full disk SQLite has rolled back already, and its complaint about that would hide the cause.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
    }
};

export const migrate = async (sql: SqlConnection, migrations = MIGRATIONS): Promise<void> => {
    const [{ user_version: version }] = await sql.run<{ user_version: number }>('PRAGMA user_version', []);
    if (version > migrations.length) {
        throw new Error('This library was saved by a newer version of the app. Update the app to open it.');
    }
    for (let next = version; next < migrations.length; next++) {
        await inTransaction(sql, () => sql.exec(`${migrations[next]}; PRAGMA user_version = ${next + 1}`));
    }
};

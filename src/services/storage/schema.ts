import { AppError } from '../../types/errors';
import type { SqlConnection } from '../../types/storage';

/** The tables that each format adds. Add to the end; a released entry never changes. */
const TABLES = [
    ['tracks', 'searches', 'playlists', 'intentionalSets', 'operations', 'folders', 'trash'],
    ['removals', 'musicDeletions', 'musicLibraries', 'importFailures', 'damagedRows'],
    ['unfinishedWork'],
    ['views'],
];

export const CURRENT_FORMAT = TABLES.length;

export const hasTable = (format: number, table: string): boolean => TABLES.slice(0, format).flat().includes(table);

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

/** 0 for a database that is new or empty. */
export const readFormat = async (sql: SqlConnection): Promise<number> => {
    const [{ user_version: format }] = await sql.run<{ user_version: number }>('PRAGMA user_version', []);
    if (format > CURRENT_FORMAT) {
        throw new AppError(
            'Update the app',
            'This library was saved by a newer version of the app. Nothing was changed.',
        );
    }
    return format;
};

/** A new database may stand in for a lost one. Since it is made with this note, no kill can leave it without. */
const FIRST_WORK = `INSERT INTO unfinishedWork VALUES ('recoverKeptCopies', '{"id":"recoverKeptCopies"}');`;

/** Adds the missing tables in one transaction. Old rows stay as they are: `ROW_CODECS` fills them in as they are read. */
export const migrate = async (sql: SqlConnection): Promise<void> => {
    const format = await readFormat(sql);
    if (format === CURRENT_FORMAT) return;
    const missing = TABLES.slice(format).flat();
    const tables = missing.map((name) => `CREATE TABLE ${name} (id TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);`);
    await inTransaction(sql, () =>
        sql.exec(`${tables.join('')} ${format === 0 ? FIRST_WORK : ''} PRAGMA user_version = ${CURRENT_FORMAT}`),
    );
};

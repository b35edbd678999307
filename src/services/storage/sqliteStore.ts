import type { Collection, Records } from '../../types/records';
import { COLLECTIONS_STORED, type Change, type LibraryStore, type SqlConnection } from '../../types/storage';
import { createQueue } from '../../utils/queue';
import { namingDiskFull } from './diskFull';
import { rowFormOf } from './rowForms';
import { inTransaction, migrate } from './schema';
import { storeOver } from './storeOver';

const PAGE_ROWS = 4000;

/** Records cross to SQLite as one JSON text a batch, which costs far less than a bound value or a row each. */
const write = async (sql: SqlConnection, change: Change): Promise<void> => {
    for (const table of COLLECTIONS_STORED) {
        const ids = change.delete?.[table];
        if (ids?.length) {
            await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
        }
        const records = change.put?.[table];
        if (records?.length) {
            const { idPath, pack } = rowFormOf(table);
            await sql.run(
                `INSERT INTO ${table} (id, data) SELECT value ->> '${idPath}', value FROM json_each(?) WHERE true
                 ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
                [JSON.stringify(records.map(pack))],
            );
        }
    }
};

const readAll = async <C extends Collection>(sql: SqlConnection, table: C): Promise<Records[C][]> => {
    const readPage = async (after: number) => {
        const [page] = await sql.run<{ last: number | null; rows: string | null }>(
            `SELECT max(position) AS last, '[' || group_concat(data) || ']' AS rows
             FROM (SELECT rowid AS position, data FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS})`,
            [after],
        );
        return page;
    };
    const { unpack } = rowFormOf(table);
    const records: Records[C][] = [];
    for (let page = await readPage(0); page.last !== null && page.rows !== null; page = await readPage(page.last)) {
        for (const data of JSON.parse(page.rows) as unknown[]) records.push(unpack(data));
    }
    return records;
};

export const openSqliteStore = async (sql: SqlConnection): Promise<LibraryStore> => {
    try {
        // A file is removed only after its intent is committed, so a commit must survive a power cut.
        await sql.exec('PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
        await migrate(sql);
    } catch (error) {
        await sql.close();
        throw error;
    }
    const queue = createQueue();
    return storeOver({
        get: async <C extends Collection>(table: C, id: string) => {
            const rows = await queue(() => sql.run<{ data: string }>(`SELECT data FROM ${table} WHERE id = ?`, [id]));
            return rows.length > 0 ? rowFormOf(table).unpack(JSON.parse(rows[0].data)) : null;
        },
        query: (table) => queue(() => readAll(sql, table)),
        transaction: (change) =>
            queue(() => inTransaction(sql, () => write(sql, change))).catch((error: unknown) => {
                throw namingDiskFull(error);
            }),
        close: () => queue(() => sql.close()),
    });
};

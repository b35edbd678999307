import { LibraryDamaged, StorageFull } from '../../types/errors';
import type { Collection, Records } from '../../types/records';
import { COLLECTIONS_STORED, type Change, type LibraryStore, type SqlConnection } from '../../types/storage';
import { isDiskFull } from '../../utils/errors';
import { createQueue } from '../../utils/queue';
import { messageOf } from '../../utils/wording';
import { ROW_CODECS } from './rowCodecs';
import { CURRENT_FORMAT, hasTable, inTransaction, migrate, readFormat } from './schema';
import { withSingleWrites } from './singleWrites';

const PAGE_ROWS = 4000;

/** Sync is full because a file is removed once its intent is committed, so a commit must survive a power cut. */
const PRAGMAS = `PRAGMA page_size = 16384; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
    PRAGMA journal_size_limit = 1000000`;

const DAMAGE = /database disk image is malformed|file is not a database|malformed database schema|no such table/;

const throwStorageError = (error: unknown): never => {
    if (isDiskFull(error)) throw new StorageFull();
    throw DAMAGE.test(messageOf(error)) ? new LibraryDamaged() : error;
};

/** Records cross to SQLite as one JSON text a batch, which costs far less than a bound value or a row each. */
const write = async <C extends Collection>(sql: SqlConnection, table: C, change: Change): Promise<void> => {
    const ids = change.delete?.[table];
    if (ids?.length) {
        await sql.run(`DELETE FROM ${table} WHERE id IN (SELECT value FROM json_each(?))`, [JSON.stringify(ids)]);
    }
    const records = change.put?.[table] as readonly Records[C][] | undefined;
    if (records?.length) {
        const { idPath, encode } = ROW_CODECS[table];
        await sql.run(
            `INSERT INTO ${table} (id, data) SELECT value ->> '${idPath}', value FROM json_each(?) WHERE true
             ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
            [JSON.stringify(records.map(encode))],
        );
    }
};

/** Reads a page at a time, as one JSON text. A page that won't decode is read again row by row, to find the damage. */
const readAll = async <C extends Collection>(sql: SqlConnection, table: C) => {
    const { decode } = ROW_CODECS[table];
    const page = `SELECT rowid AS position, data FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;
    const records: Records[C][] = [];
    const damagedRows: number[] = [];
    for (let after = 0; ;) {
        const [{ last, rows }] = await sql.run<{ last: number | null; rows: string }>(
            `SELECT max(position) AS last, '[' || group_concat(data) || ']' AS rows FROM (${page})`,
            [after],
        );
        if (last === null) return { records, damagedRows };
        try {
            records.push(...(JSON.parse(rows) as unknown[]).map(decode));
        } catch {
            for (const { position, data } of await sql.run<{ position: number; data: string }>(page, [after])) {
                try {
                    records.push(decode(JSON.parse(data)));
                } catch {
                    damagedRows.push(position);
                }
            }
        }
        after = last;
    }
};

/** Keeps the rows' text, which a person could still make sense of. */
const setAside = async (sql: SqlConnection, table: Collection, rows: number[]): Promise<void> => {
    const damaged = `FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`;
    await sql.run(`REPLACE INTO damagedRows SELECT '${table}/' || id, data ${damaged}`, [JSON.stringify(rows)]);
    await sql.run(`DELETE ${damaged}`, [JSON.stringify(rows)]);
};

/** Opening writes nothing, so a library opens on a full disk. An older format is migrated before the first write. */
export const openSqliteStore = async (sql: SqlConnection): Promise<LibraryStore> => {
    let format = await sql
        .exec(PRAGMAS)
        .then(() => readFormat(sql))
        .catch(async (error: unknown) => {
            await sql.close();
            return throwStorageError(error);
        });
    const queue = createQueue();
    const damagedCollections = new Set<Collection>();

    const writing = async (work: () => Promise<void>): Promise<void> => {
        if (format < CURRENT_FORMAT) await migrate(sql);
        format = CURRENT_FORMAT;
        await inTransaction(sql, work);
    };

    const query = async <C extends Collection>(table: C): Promise<Records[C][]> => {
        if (!hasTable(format, table)) return [];
        const { records, damagedRows } = await readAll(sql, table);
        if (damagedRows.length > 0) {
            damagedCollections.add(table);
            // If this fails, the rows are met again at the next launch.
            await writing(() => setAside(sql, table, damagedRows)).catch(() => undefined);
        }
        return records;
    };

    const get = async <C extends Collection>(table: C, id: string): Promise<Records[C] | null> => {
        if (!hasTable(format, table)) return null;
        const [row] = await sql.run<{ data: string }>(`SELECT data FROM ${table} WHERE id = ?`, [id]);
        return row ? ROW_CODECS[table].decode(JSON.parse(row.data)) : null;
    };

    const transaction = (change: Change) =>
        writing(async () => {
            for (const table of COLLECTIONS_STORED) await write(sql, table, change);
        });

    const inTurn = <T>(work: () => Promise<T>): Promise<T> => queue(work).catch(throwStorageError);
    return withSingleWrites({
        isNew: format === 0,
        damagedCollections,
        get: (table, id) => inTurn(() => get(table, id)),
        query: (table) => inTurn(() => query(table)),
        transaction: (change) => inTurn(() => transaction(change)),
        close: () => queue(() => sql.close()),
    });
};

import fs from 'node:fs';
import path from 'node:path';
import { openNodeSql } from '../../scripts/node/nodeSql';

const ROOTS = ['songs', 'music', 'trash'];

/** Every file under a library's home, by relative path: its bytes, or for a link the path that it leads to. */
export const readDisk = (home, folders = ROOTS, disk = new Map()) => {
    for (const folder of folders.filter((name) => fs.existsSync(path.join(home, name)))) {
        for (const entry of fs.readdirSync(path.join(home, folder), { withFileTypes: true })) {
            const name = `${folder}/${entry.name}`;
            if (entry.isDirectory()) readDisk(home, [name], disk);
            else disk.set(name, (entry.isSymbolicLink() ? fs.readlinkSync : fs.readFileSync)(path.join(home, name)));
        }
    }
    return disk;
};

/** Saves a library's files and database. Gives a function that puts both back, which is quicker than building again. */
export const saveLibrary = async (library) => {
    const { home, sql } = library;
    const disk = readDisk(home);
    const [{ user_version: format }] = await sql.run('PRAGMA user_version', []);
    const script = [`PRAGMA user_version = ${format}`];
    for (const table of await sql.run("SELECT name, sql FROM sqlite_master WHERE type = 'table'", [])) {
        const rows = await sql.run(`SELECT quote(id) || ',' || quote(data) AS row FROM ${table.name}`, []);
        script.push(table.sql, ...rows.map(({ row }) => `INSERT INTO ${table.name} VALUES (${row})`));
    }

    return async () => {
        await library.sql.close();
        library.sql = openNodeSql(':memory:');
        await library.sql.exec(script.join(';'));
        const now = readDisk(home);
        const isKept = (name) =>
            disk.has(name) && now.has(name) && !Buffer.from(disk.get(name)).compare(Buffer.from(now.get(name)));
        for (const name of now.keys()) if (!isKept(name)) fs.rmSync(path.join(home, name));
        for (const [name, content] of disk) {
            if (isKept(name)) continue;
            const file = path.join(home, name);
            fs.mkdirSync(path.dirname(file), { recursive: true });
            if (typeof content === 'string') fs.symlinkSync(content, file);
            else fs.writeFileSync(file, content);
        }
    };
};

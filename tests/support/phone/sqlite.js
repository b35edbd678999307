// The native half of expo-sqlite, on real SQLite. Expo's own JavaScript layer runs on top of it.
import Database from 'better-sqlite3';
import fs from 'node:fs';
import path from 'node:path';
import { isAndroid, onDisk, phone } from './phone';

class NativeStatement {
    async runAsync(_database, values) {
        const bound = Object.values(values);
        try {
            this.rows = this.statement.reader ? this.statement.raw().all(bound) : (this.statement.run(bound), []);
        } catch (error) {
            this.failed = true;
            throw error;
        }
        return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
    }
    async getAllAsync() {
        return this.rows;
    }
    async getColumnNamesAsync() {
        return this.statement.columns().map(({ name }) => name);
    }
    async finalizeAsync() {
        if (this.failed) throw new Error('Error finalizing statement');
    }
}

class NativeDatabase {
    constructor(file) {
        this.connection = phone.database = new Database(file);
    }
    async initAsync() {}
    async execAsync(sql) {
        this.connection.exec(sql);
    }
    async prepareAsync(native, sql) {
        native.statement = this.connection.prepare(sql);
    }
    async closeAsync() {
        this.connection.close();
    }
}

/** What a reload of the JavaScript does. Android clears its list of connections before it goes through it to close them. */
export const destroySqliteModule = () => {
    if (!isAndroid) phone.database.close();
};

export const nativeSqlite = {
    NativeDatabase,
    NativeStatement,
    get defaultDatabaseDirectory() {
        return onDisk('documents', 'SQLite');
    },
    deleteDatabaseAsync: async (file) => {
        if (phone.database.open) throw new Error('Unable to delete the database that is currently open');
        fs.rmSync(file);
    },
    ensureDatabasePathExistsAsync: async (file) => fs.mkdirSync(path.dirname(file), { recursive: true }),
};

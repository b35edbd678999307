import fs from 'node:fs';
import { openDeviceSql } from '../../src/services/device/database';
import { openSqliteStore } from '../../src/services/storage/sqliteStore';
import { phone } from '../support/phone/phone';
import { destroySqliteModule } from '../support/phone/sqlite';
import { makeTracks } from '../support/tracks';

const [FIRST, SECOND] = makeTracks([{}, {}]);

const openAndPut = async (track) => {
    const store = await openSqliteStore(await openDeviceSql());
    await store.put('tracks', [track]);
    return store;
};

test('after a reload, which closes nothing from JavaScript, the library opens and takes writes', async () => {
    const abandoned = await openAndPut(FIRST);
    destroySqliteModule();
    const store = await openAndPut(SECOND);
    expect(await store.query('tracks')).toEqual([FIRST, SECOND]);
    await Promise.all([abandoned.close(), store.close()]);
});

test("the library opens when WAL's shared-memory file can't be made, as on a full disk", async () => {
    await (await openAndPut(FIRST)).close();
    // SQLite refuses to follow a link here.
    fs.symlinkSync('nowhere', `${phone.database.name}-shm`);
    const store = await openAndPut(SECOND);
    expect(await store.query('tracks')).toEqual([FIRST, SECOND]);
    await store.close();
});

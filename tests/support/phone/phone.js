import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** What the stand-ins for native modules share with a test: a real folder as the disk, and the system's answers. */
export const phone = { disk: fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'))) };

export const wipeDisk = () => fs.rmSync(phone.disk, { recursive: true, force: true });

export const resetPhone = () =>
    Object.assign(phone, {
        /** What the next picker gives: paths of files, or the URI of a folder. Null backs out. */
        picked: null,
        canShare: true,
        shared: [],
        noticePermission: 'granted',
        notices: [],
        players: [],
        /** The open better-sqlite3 connection. */
        database: null,
    });

export const onDisk = (...names) => path.join(phone.disk, ...names);

export const writeOnDisk = (name, content) => {
    fs.mkdirSync(path.dirname(onDisk(name)), { recursive: true });
    fs.writeFileSync(onDisk(name), content);
    return onDisk(name);
};

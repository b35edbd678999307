import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

/** The Jest project decides which platform the stand-ins act as. */
export const isAndroid = Platform.OS === 'android';

/** What the stand-ins for native modules share with a test: a real folder as the disk, and the system's answers. */
export const phone = { disk: fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'))) };

export const wipeDisk = () => fs.rmSync(phone.disk, { recursive: true, force: true });

export const resetPhone = () =>
    Object.assign(phone, {
        /** What the next picker gives: paths of files, or the URI of a folder. Null backs out. */
        picked: null,
        /** Expo Go allows less than a build of the app's own does. */
        expoGo: true,
        /** Paths of the folders to which access has lapsed. */
        lapsed: [],
        /** The name of each call that reached the native file system. */
        nativeCalls: [],
        /** Runs before each of those calls, with its name. What it throws, the call throws. */
        beforeNativeCall: null,
        openHandles: new Set(),
        /** The most bytes that one native read gives. */
        longestRead: Infinity,
        /** Asking a file for its size fails. */
        sizesUnknown: false,
        /** Android documents come through a pipe, as those of a cloud drive can. */
        documentsAreStreamed: false,
        canShare: true,
        shared: [],
        notificationPermission: 'granted',
        posted: [],
        notificationChannels: [],
        players: [],
        /** The second past which a player finds no data, as in a file that is cut off. */
        audioEndsAt: Infinity,
        /** Whether the screen is being kept on. */
        awake: false,
        awakeTags: new Set(),
        canKeepAwake: true,
        /** The open better-sqlite3 connection. */
        database: null,
    });

export const onDisk = (...names) => path.join(phone.disk, ...names);

export const writeOnDisk = (name, content) => {
    fs.mkdirSync(path.dirname(onDisk(name)), { recursive: true });
    fs.writeFileSync(onDisk(name), content);
    return onDisk(name);
};

/** Swaps a file or folder for the placeholder that iCloud leaves when it evicts one. */
export const evictToICloud = (name) => {
    fs.rmSync(onDisk(name), { recursive: true, force: true });
    writeOnDisk(path.join(path.dirname(name), `.${path.basename(name)}.icloud`), 'bplist00');
};

export const nativeCall = (name) => {
    phone.nativeCalls.push(name);
    phone.beforeNativeCall?.(name);
};

/** How often `work` reached the native file system, by the name of the call. */
export const countNativeCalls = async (work) => {
    const start = phone.nativeCalls.length;
    await work();
    const counts = {};
    for (const name of phone.nativeCalls.slice(start)) counts[name] = (counts[name] ?? 0) + 1;
    return counts;
};

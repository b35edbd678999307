import { createAudioPlayer } from 'expo-audio';
import fs from 'node:fs';
import { deviceFiles } from '../../src/services/device/files';
import { keepAwakeDuring } from '../../src/services/device/keepAwake';
import {
    requestNotificationPermission,
    notificationPermission,
    postNotification,
} from '../../src/services/device/notifications';
import { chooseFiles, chooseFolder } from '../../src/services/device/pickers';
import { shareFile, shareText } from '../../src/services/device/sharing';
import { AppError } from '../../src/types/errors';
import { chosenFileContract } from '../support/chosenFileContract';
import { PRINTABLE_ASCII } from '../support/fileContract';
import { isAndroid, onDisk, phone, writeOnDisk } from '../support/phone/phone';
import { folderUri } from '../support/phone/uris';
import { filesUnder } from '../support/songs';

const choose = async (file) => {
    phone.picked = [file];
    return (await chooseFiles(true))[0];
};

const nextTurn = () => new Promise((resume) => setTimeout(resume, 0));

chosenFileContract('a phone', async (file) => ({ chosen: await choose(file), files: deviceFiles }));

describe('a chosen file', () => {
    const original = () => writeOnDisk('storage/a.mp3', 'song');

    test('that is never opened leaves no copy, and a release that fails does not throw', async () => {
        await (await choose(original())).release();
        expect(filesUnder(onDisk('cache'))).toEqual([]);
        const chosen = await choose(original());
        await chosen.open();
        phone.beforeNativeCall = () => {
            throw new Error('I/O error');
        };
        await expect(chosen.release()).resolves.toBeUndefined();
    });

    test('arrives whole from a provider that streams it', async () => {
        phone.documentsAreStreamed = true;
        const chosen = await choose(original());
        expect(await deviceFiles.sizeOf(await chosen.open())).toBe(4);
    });

    if (isAndroid) {
        test('is copied only when it is opened, and a short copy is refused and removed', async () => {
            const chosen = await choose(original());
            expect(filesUnder(phone.disk)).toEqual(['storage/a.mp3']);
            fs.truncateSync(onDisk('storage/a.mp3'), 2);
            await expect(chosen.open()).rejects.toBeInstanceOf(AppError);
            await chosen.release();
            expect(filesUnder(phone.disk)).toEqual(['storage/a.mp3']);
        });
    }
});

test('the folder picker gives a name and a URI, or nothing, and a folder with opaque ids is refused', async () => {
    expect(await chooseFolder()).toBeNull();
    phone.picked = folderUri('storage/Album [Deluxe]');
    expect(await chooseFolder()).toEqual({ name: 'Album [Deluxe]', uri: phone.picked });
    phone.picked = 'content://com.example.drive/tree/42';
    await expect(chooseFolder()).rejects.toMatchObject({ title: "That folder can't be used" });
});

describe('sharing', () => {
    test('takes every printable ASCII character in a name', async () => {
        for (const character of PRINTABLE_ASCII) {
            const name = `Mix ${character}41 é.txt`;
            expect(await shareText(name, 'é')).toBe(true);
            expect(phone.shared.pop()).toEqual({
                name: name.replace('/', '_'),
                mimeType: 'text/plain',
                bytes: Buffer.from('é'),
            });
        }
        await shareText('..', '');
        expect(phone.shared.pop().name).toBe('_');
    });

    test('leaves a file for a slow receiver, and clears it with a share an hour later', async () => {
        for (const text of ['first', 'second']) await shareText('List.txt', text);
        expect(phone.shared.map(({ bytes }) => String(bytes))).toEqual(['first', 'second']);
        const later = Date.now() + 3_600_000;
        const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
        await shareText('Later.txt', '').finally(() => clock.mockRestore());
        expect(filesUnder(onDisk('cache'))).toEqual([expect.stringMatching(/\/Later\.txt$/)]);
    });

    test("gives a list's own type, and a song from a picked folder", async () => {
        writeOnDisk('storage/Music/a [Live].mp3', 'song');
        await shareText('List.csv', 'a,b', 'text/csv');
        await shareFile('a [Live].mp3', { root: folderUri('storage/Music'), path: 'a [Live].mp3' });
        expect(phone.shared.map(({ name, mimeType, bytes }) => [name, mimeType, String(bytes)])).toEqual([
            ['List.csv', 'text/csv', 'a,b'],
            ['a [Live].mp3', 'audio/mpeg', 'song'],
        ]);
    });
});

test.each([
    ['Expo Go', true],
    ["the app's own build", false],
])('a notification is asked for and posted in %s', async (_, expoGo) => {
    Object.assign(phone, { expoGo, notificationPermission: 'undetermined' });
    expect([await notificationPermission(), await requestNotificationPermission()]).toEqual([
        'undetermined',
        'granted',
    ]);
    await postNotification('Done', 'All of it');
    expect(phone.posted).toEqual([{ title: 'Done', body: 'All of it' }]);
    expect(phone.notificationChannels).toHaveLength(isAndroid && !expoGo ? 1 : 0);
});

describe('the screen', () => {
    test('stays on until the last piece of work ends, even by failing', async () => {
        const failing = keepAwakeDuring(async () => {
            expect(await keepAwakeDuring(async () => 7)).toBe(7);
            await nextTurn();
            throw new Error(`awake: ${phone.awake}`);
        });
        await expect(failing).rejects.toThrow('awake: true');
        await nextTurn();
        expect(phone.awake).toBe(false);
    });

    test.each([true, false])(
        'does not affect the work when it fails (could be kept on at first: %s)',
        async (atFirst) => {
            phone.canKeepAwake = atFirst;
            const work = async () => {
                phone.canKeepAwake = false;
                return 7;
            };
            expect(await keepAwakeDuring(work)).toBe(7);
            await nextTurn();
        },
    );
});

test("the player's stand-in lives until it is released, and then refuses calls", () => {
    const player = createAudioPlayer();
    player.remove();
    expect(player.released).toBe(false);
    player.release();
    for (const call of ['play', 'pause', 'remove']) expect(() => player[call]()).toThrow('already released');
});

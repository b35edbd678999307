import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { BackHandler } from 'react-native';
import { openedEngine } from '../../src/store/session';
import { countNativeCalls, evictToICloud, isAndroid, onDisk, phone, writeOnDisk } from '../support/phone/phone';
import { folderUri, loseAccess } from '../support/phone/uris';
import * as app from '../support/renderedApp';
import { filesUnder, SONG } from '../support/songs';

const paths = () => app.stored('tracks').map(({ filePath, status }) => `${filePath} ${status}`);

const purgeTwoCopies = async () => {
    await app.importMusic({ 'a/01 é [Live].mp3': SONG, 'b/01 é [Live].mp3': SONG });
    await app.search();
    await app.applyFilter();
    await app.purge({ trash: true });
    await app.tap('Done');
    expect(filesUnder(onDisk(app.MUSIC))).toEqual(['a/01 é [Live].mp3']);
    await app.goTo('Settings');
    await app.tap(/to restore$/);
};

beforeEach(app.launch);

test('a purged file is restored to its place in a folder', async () => {
    await purgeTwoCopies();
    fs.rmdirSync(onDisk(app.MUSIC, 'b'));
    await app.tap('Restore Tête-à-tête');
    await app.sees('The trash is empty');
    expect(paths()).toEqual(['a/01 é [Live].mp3 local', 'b/01 é [Live].mp3 local']);
    expect(fs.readFileSync(onDisk(app.MUSIC, 'b/01 é [Live].mp3'))).toEqual(SONG);
    expect(filesUnder(onDisk('documents/trash'))).toEqual([]);
});

test('a restore asks for a folder that cannot be reached', async () => {
    await purgeTwoCopies();
    fs.renameSync(onDisk(app.MUSIC), onDisk('storage/moved'));
    await app.tap('Restore Tête-à-tête');
    phone.picked = folderUri('storage/moved');
    await app.tap(/^Pick a folder/);
    await app.sees('The trash is empty');
    expect(filesUnder(onDisk('storage/moved'))).toEqual(['a/01 é [Live].mp3', 'b/01 é [Live].mp3']);
});

test('a trash entry is deleted for good only after a confirm', async () => {
    await purgeTwoCopies();
    await app.tap('Delete Tête-à-tête for good');
    expect(filesUnder(onDisk('documents/trash'))).toHaveLength(1);
    await app.tap('Delete');
    await app.sees('The trash is empty');
    expect(filesUnder(onDisk('documents/trash'))).toEqual([]);
});

test('chosen files are kept as copies, skipped the second time, and can be trashed once their record is gone', async () => {
    const chosen = [writeOnDisk('mine/a.mp3', SONG), writeOnDisk('mine/notes.txt', 'x')];
    await app.importChosen(chosen);
    await app.sees('Import finished: 1 added, 0 skipped, 1 failed');
    await app.importChosen(chosen);
    await app.sees('Import finished: 0 added, 1 skipped, 1 failed');
    await app.select([/^Tête-à-tête/]);
    await app.tap('Delete');
    await app.tap('Delete');
    await app.sees('1 track deleted');
    expect(filesUnder(onDisk('documents/music'))).toEqual([expect.stringMatching(/\/a\.mp3$/)]);
    await app.goTo('Settings');
    await app.tap(/^Leftover copies/);
    await app.sees(/^These copies of chosen files take 9 KB/);
    await app.tap('Trash');
    await app.sees('1 file moved to the trash');
    const counts = ['documents/music', 'documents/trash', 'cache', 'mine'].map(
        (name) => filesUnder(onDisk(name)).length,
    );
    expect(counts).toEqual([0, 1, 0, 2]);
});

test('backing out of a picker changes nothing, and a folder with opaque ids is refused', async () => {
    await app.importMusic({}, null);
    await app.importChosen(null);
    await app.sees('Your library is empty');
    await app.importMusic({}, 'content://com.example.drive/tree/42');
    await app.sees("That folder can't be used");
});

test('the check at launch finds a dead file, Recheck finds it back, and one dead track can be deleted', async () => {
    await app.importMusic({ 'a.mp3': SONG, 'b.mp3': SONG });
    await app.sees('2 tracks');
    for (const name of ['a.mp3', 'b.mp3']) fs.rmSync(onDisk(app.MUSIC, name));
    await app.relaunch();
    await app.goTo('Dead Tracks');
    await app.sees('2 lost tracks');
    writeOnDisk(`${app.MUSIC}/a.mp3`, SONG);
    await app.tap('Recheck');
    await app.sees('Check finished: 1 lost track');
    await app.tap('Delete Tête-à-tête');
    await app.tap('Delete');
    await app.sees('No dead tracks');
    expect(paths()).toEqual(['a.mp3 local']);
});

describe('a folder that cannot be read at launch', () => {
    beforeEach(async () => {
        await app.importMusic({ 'a.mp3': SONG });
        await app.sees('1 track');
        fs.renameSync(onDisk(app.MUSIC), onDisk('storage/moved'));
        await app.relaunch();
        await app.sees(`"Music" can't be read`);
    });

    test('is taken back only if its files are in the new pick', async () => {
        phone.picked = folderUri('storage');
        await app.tap('Pick again');
        await app.sees('That is another folder');
        await app.tap('OK');
        phone.picked = folderUri('storage/moved');
        await app.tap('Pick again');
        await app.controls('Get duplicates');
        expect(screen.queryByText(`"Music" can't be read`)).toBeNull();
        expect(paths()).toEqual(['a.mp3 local']);
    });

    test('is said to be passed over by Recheck', async () => {
        await app.goTo('Dead Tracks');
        await app.tap('Recheck');
        await app.sees(/0 lost tracks "Music" can't be read, so its tracks were passed over/);
    });

    test('can be forgotten, which makes its tracks dead and deletes no file', async () => {
        await app.tap('Forget');
        await app.tap('Forget');
        await app.sees('dead');
        expect(filesUnder(onDisk('storage/moved'))).toEqual(['a.mp3']);
    });
});

test('a folder whose access has lapsed is picked again, and nothing turns dead', async () => {
    await app.importMusic({ 'a.mp3': SONG });
    await app.sees('1 track');
    loseAccess(app.MUSIC);
    await app.relaunch();
    await app.tap('Pick again');
    await app.controls('Get duplicates');
    expect([screen.queryByText(`"Music" can't be read`), paths()]).toEqual([null, ['a.mp3 local']]);
});

test('what failed is listed with its cause, also after a relaunch', async () => {
    await app.importMusic({ 'a.wma': 'x', 'b.mp3': 'not audio', 'Library.xml': '<plist/>', 'Quotations.mp3': '' });
    await app.sees('Import finished: 0 added, 0 skipped, 4 failed');
    await app.relaunch();
    await app.tap(/^4 not imported/);
    for (const text of [
        'a.wma',
        /convert it/,
        'b.mp3',
        /^No audio was found/,
        'Library.xml',
        /use Import library export/,
    ])
        await app.sees(text);
});

test('the check at launch asks for each folder, not for each file', async () => {
    await app.importMusic(Object.fromEntries(Array.from({ length: 40 }, (_, n) => [`${n % 2}/${n}.mp3`, SONG])));
    await app.sees('40 tracks');
    const calls = await countNativeCalls(openedEngine().commands.runLaunchChecks);
    expect(Object.values(calls).reduce((sum, count) => sum + count)).toBeLessThan(10);
});

test('the screen is kept on while an operation runs', async () => {
    const release = app.holdAtCall(openedEngine().files, 'reading', 1);
    await app.importMusic({ 'a.mp3': SONG });
    await release(async () => expect(phone.awake).toBe(true));
    await app.sees('1 track');
    expect(phone.awake).toBe(false);
});

test('an export is imported from a copy, and the original stays', async () => {
    await app.importTracks([{}]);
    expect([fs.existsSync(onDisk('Library.xml')), filesUnder(onDisk('cache'))]).toEqual([true, []]);
});

test('a file and a list with brackets in their names are shared, or sharing is said to be unavailable', async () => {
    await app.importMusic({ 'Album [Deluxe]/100% #1 [Live].mp3': SONG });
    await app.makePlaylist('Mix [2024]', [/^Tête-à-tête/]);
    await app.goTo('Playlists');
    await app.tap(/^Mix \[2024\]/);
    await app.tap('Export');
    expect((await app.lastShared()).name).toBe('Mix [2024].txt');
    await app.tap(/^Tête-à-tête/);
    await app.seesFact('Location: Music/Album [Deluxe]/100% #1 [Live].mp3');
    await app.tap('Show file');
    expect(await app.lastShared()).toEqual({ name: '100% #1 [Live].mp3', mimeType: 'audio/mpeg', bytes: SONG });
    phone.canShare = false;
    await app.tap('Show file');
    await app.sees("Sharing isn't available on this device.");
});

test('Back closes the top sheet or card first', async () => {
    const listening = app.spyOn(BackHandler, 'addEventListener');
    await app.importTracks([{}, {}]);
    await app.search();
    await app.tap('Filter');
    await app.tap(/^Own file first/);
    await app.sees('Choose a rule');
    await app.doing(listening.mock.calls.at(-1)[1]);
    await app.seesNo('Choose a rule');
    await app.controls('Apply');
});

(isAndroid ? test.skip : test)(
    'a file that iCloud has evicted fails an import with its cause, and turns no track dead',
    async () => {
        await app.importMusic({ 'a.mp3': SONG });
        await app.sees('1 track');
        evictToICloud(`${app.MUSIC}/a.mp3`);
        evictToICloud(`${app.MUSIC}/b.mp3`);
        await app.importMusic({});
        await app.tap(/^2 not imported/);
        await app.sees(/iCloud/);
        await openedEngine().commands.recheck();
        expect(paths()).toEqual(['a.mp3 local']);
    },
);

import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { treeUri } from '../support/phone/fileSystem';
import { onDisk, phone, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { filesUnder, SONG } from '../support/songs';

const paths = () => app.stored('tracks').map(({ filePath, status }) => `${filePath} ${status}`);

const purgeTwoCopies = async (uri) => {
    await app.importMusic({ 'a/01 é.mp3': SONG, 'b/01 é.mp3': SONG }, uri);
    await app.search();
    await app.applyFilter();
    await app.purge({ trash: true });
    await app.tap('Done');
    expect(filesUnder(onDisk(app.MUSIC))).toEqual(['a/01 é.mp3']);
    await app.goTo('Settings');
    await app.tap(/^1 file to restore/);
};

const importChosen = async (files) => {
    phone.picked = files;
    await app.startImport('Import audio files');
    await app.tap(/^Chosen files/);
};

beforeEach(app.launch);

test.each([
    ['iOS', undefined],
    ['Android', treeUri('Music')],
])('in a folder as %s gives it, a purged file is restored to its place', async (_, uri) => {
    await purgeTwoCopies(uri);
    fs.rmdirSync(onDisk(app.MUSIC, 'b'));
    await app.tap('Restore Tête-à-tête');
    await app.sees('The trash is empty');
    expect(paths()).toEqual(['a/01 é.mp3 local', 'b/01 é.mp3 local']);
    expect(fs.readFileSync(onDisk(app.MUSIC, 'b/01 é.mp3'))).toEqual(SONG);
    expect(filesUnder(onDisk('documents/trash'))).toEqual([]);
});

test('a restore asks for a folder that cannot be reached', async () => {
    await purgeTwoCopies();
    fs.renameSync(onDisk(app.MUSIC), onDisk('moved'));
    await app.tap('Restore Tête-à-tête');
    phone.picked = pathToFileURL(onDisk('moved')).href;
    await app.tap(/^Pick a folder/);
    await app.sees('The trash is empty');
    expect(filesUnder(onDisk('moved'))).toEqual(['a/01 é.mp3', 'b/01 é.mp3']);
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
    await importChosen(chosen);
    await app.sees('Import finished: 1 added, 0 skipped, 1 failed');
    await importChosen(chosen);
    await app.sees('Import finished: 0 added, 1 skipped, 1 failed');
    await app.select([/^Tête-à-tête/]);
    await app.tap('Delete');
    await app.tap('Delete');
    await app.sees('1 track deleted');
    expect(filesUnder(onDisk('documents/music'))).toEqual([expect.stringMatching(/\/a\.mp3$/)]);
    await app.goTo('Settings');
    await app.tap(/^Leftover copies/);
    await app.tap('Trash');
    await app.sees('1 file moved to the trash');
    const counts = ['documents/music', 'documents/trash', 'cache', 'mine'].map(
        (name) => filesUnder(onDisk(name)).length,
    );
    expect(counts).toEqual([0, 1, 0, 2]);
});

test('backing out of a picker changes nothing, and a folder with opaque ids is refused', async () => {
    await app.importMusic({}, null);
    await importChosen(null);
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
    await app.sees('2 tracks');
    writeOnDisk(`${app.MUSIC}/a.mp3`, SONG);
    await app.tap('Recheck');
    await app.sees('Check finished: 1 dead track');
    await app.tap('Delete Tête-à-tête');
    await app.tap('Delete');
    await app.sees('No dead tracks');
    expect(paths()).toEqual(['a.mp3 local']);
});

describe('a folder that cannot be read at launch', () => {
    beforeEach(async () => {
        await app.importMusic({ 'a.mp3': SONG });
        await app.sees('1 track');
        fs.renameSync(onDisk(app.MUSIC), onDisk('moved'));
        await app.relaunch();
        await app.sees(`"Music" can't be read`);
    });

    test('is taken back only if its files are in the new pick', async () => {
        phone.picked = pathToFileURL(onDisk('storage')).href;
        await app.tap('Pick again');
        await app.sees('That is another folder');
        await app.tap('OK');
        phone.picked = pathToFileURL(onDisk('moved')).href;
        await app.tap('Pick again');
        await app.controls('Get duplicates');
        expect(screen.queryByText(`"Music" can't be read`)).toBeNull();
        expect(paths()).toEqual(['a.mp3 local']);
    });

    test('can be forgotten, which makes its tracks dead and deletes no file', async () => {
        await app.tap('Forget');
        await app.tap('Forget');
        await app.sees('dead');
        expect(filesUnder(onDisk('moved'))).toEqual(['a.mp3']);
    });
});

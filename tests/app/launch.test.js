import { render, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { App } from '../../App';
import { exportXml } from '../../bench/exportXml';
import { madeUpLibrary, SHAPES } from '../../bench/madeUpLibrary';
import { Job } from '../../src/services/operations/job';
import { onDisk, phone, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { SONG } from '../support/songs';

const DATABASE = 'documents/SQLite/library.db';

beforeEach(app.launch);

test('a file that is not an export is refused with its cause, and adds nothing', async () => {
    phone.picked = [writeOnDisk('Library.xml', exportXml(madeUpLibrary(900, SHAPES.typical)).slice(0, -40))];
    await app.startImport('Import library export');
    await app.sees("This file isn't a library export");
    await app.sees(/cut off.*File > Library > Export Library/);
    await app.tap('OK');
    await app.sees('Your library is empty');
});

test('when the disk fills during an import, the message shows and earlier tracks stay', async () => {
    await app.importTracks([{}]);
    phone.picked = [writeOnDisk('Library.xml', exportXml(madeUpLibrary(3000, SHAPES.typical)))];
    phone.database.pragma(`max_page_count = ${phone.database.pragma('page_count', { simple: true }) + 20}`);
    await app.startImport('Import library export');
    await app.sees('Storage is full');
    const { length } = app.stored('tracks');
    expect([length > 1, length < 3000]).toEqual([true, true]);
    await app.relaunch();
    expect(app.stored('tracks')).toHaveLength(length);
});

/** Does `start`, and launches again from the database as it was when the operation first called `method`. */
const killDuring = async (method, start) => {
    const release = app.holdAtCall(Job.prototype, method, 1);
    await start();
    await release(() => phone.database.backup(onDisk('killed.db')));
    Job.prototype[method].mockRestore();
    await app.quit();
    fs.copyFileSync(onDisk('killed.db'), onDisk(DATABASE));
    await app.launch();
};

const startSearch = () => app.tap('Get duplicates').then(() => app.tap('Run'));
const startImport = (text) => {
    phone.picked = [writeOnDisk('Library.xml', text)];
    return app.startImport('Import library export');
};

test('each operation that a kill cut short has its notice, which lasts through restarts until it is dismissed', async () => {
    await app.importTracks([{}]);
    await killDuring('reportProgress', () => startImport(exportXml([])));
    await killDuring('inSteps', startSearch);
    for (const notice of ['Import was interrupted', 'Search was interrupted']) {
        await app.relaunch();
        await app.sees(notice);
        await app.tap('Dismiss');
        await app.seesNo(notice);
    }
    await app.relaunch();
    await app.sees('1 track');
    expect(screen.queryByText(/was interrupted/)).toBeNull();
});

test('the notice outlasts a second attempt that fails', async () => {
    await app.importTracks([{}]);
    await killDuring('reportProgress', () => startImport(exportXml([])));
    await startImport('junk');
    await app.sees("This file isn't a library export");
    await app.relaunch();
    await app.sees('Import was interrupted');
});

test('an interrupted Delete all is named, says how to finish, and goes once that is done', async () => {
    await app.importTracks([{ status: 'dead' }]);
    await app.goTo('Dead Tracks');
    const deleteAll = () => app.tap('Delete all').then(() => app.tap('Delete'));
    await killDuring('reportProgress', deleteAll);
    await app.sees('Delete all was interrupted');
    await app.sees(/Tap Delete all in Dead Tracks to finish it/);
    await app.goTo('Dead Tracks');
    await deleteAll();
    await app.sees('1 track deleted');
    await app.goTo('Library');
    await app.seesNo('Delete all was interrupted');
    await app.relaunch();
    await app.sees('Your library is empty');
    expect(screen.queryByText(/was interrupted/)).toBeNull();
});

test.each([
    ['searches', '"criteria"', '"criteria!', 'the last search'],
    ['searches', '"title"', '"titlf"', 'the last search'],
    ['searches', 'keptIds', 'keptIdz', 'the last search'],
    ['operations', '{', '[', 'the note of the last operation'],
    ['tracks', '"Ebb"', '"Ebb!', 'a track'],
])('one bad byte in %s (%s) drops that record, with a word, and the library opens', async (table, good, bad, what) => {
    await app.importTracks([{}, {}, { title: 'Ebb' }]);
    await app.search();
    phone.database.prepare(`UPDATE ${table} SET data = replace(data, ?, ?)`).run(good, bad);
    await app.relaunch();
    await app.sees(new RegExp(`^Dropped: ${what}`));
    await app.tap('OK');
    expect(app.titles()).toEqual(table === 'tracks' ? ['Tide', 'Tide'] : ['Tide', 'Tide', 'Ebb']);
    await app.relaunch();
    await app.controls('Get duplicates');
});

describe('with a file in the trash and a kept copy', () => {
    beforeEach(async () => {
        await app.importChosen(['a.mp3', 'b.mp3'].map((name) => writeOnDisk(`mine/${name}`, SONG)));
        await app.search();
        await app.applyFilter();
        await app.purge({ trash: true });
        await app.quit();
    });

    const overwrite = (from) => (file) => fs.writeFileSync(file, fs.readFileSync(file).fill(0x55, from));
    test.each([
        ['emptied', fs.truncateSync, false],
        ['overwritten', overwrite(0), true],
        ['damaged after its first page', overwrite(16_384), true],
    ])('a database that is %s starts afresh, and both come back', async (_, damage, asks) => {
        damage(onDisk(DATABASE));
        render(<App />);
        if (asks) await app.tap('Start afresh');
        await app.sees('1 track');
        await app.goTo('Settings');
        await app.tap(/to restore$/);
        await app.tap('Restore all');
        await app.sees('The trash is empty');
        const paths = app.stored('tracks').map(({ filePath }) => filePath);
        expect(paths).toEqual([expect.stringMatching(/\/a\.mp3$/), expect.stringMatching(/\/Tête-à-tête\.mp3$/)]);
        expect(paths.map((name) => fs.readFileSync(onDisk('documents/music', name)))).toEqual([SONG, SONG]);
    });
});

test('a library from a newer version is left as it is, with a message', async () => {
    phone.database.pragma('user_version = 99');
    await app.quit();
    render(<App />);
    await app.sees(/newer version.*Nothing was changed/);
    expect(phone.database.open).toBe(false);
});

test('a render error shows a message and a way back', async () => {
    await app.importTracks([{}]);
    console.error.mockImplementation(() => undefined);
    app.stored('tracks')[0].lastCheckedAt = 'never';
    await app.tap(/^Tide/);
    await app.sees("This screen couldn't be shown");
    await app.tap('Back to Library');
    expect(app.titles()).toEqual(['Tide']);
    console.error.mockClear();
});

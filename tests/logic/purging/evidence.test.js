// Each way in which equal tags, or a record that has gone stale, could cost a song.
import fs from 'node:fs';
import path from 'node:path';
import { DEFAULT_RULES } from '../../../src/types/search';
import { id3v1, join, mp3File } from '../../support/audioBytes';
import { entryMakers, TAGS } from '../../support/entries';
import { filesUnder, SONG } from '../../support/songs';
import { rulesOf, tallyOf, TestLibrary } from '../../support/testLibrary';

const song = (fields) => mp3File({ ...TAGS, seconds: 9, ...fields });
const { entry, cloud } = entryMakers(9000);
const zeroed = (bytes, from = 0.15) => Buffer.from(bytes).fill(0, Math.floor(bytes.length * from));

/** Searches, purges with trash on, and lets 31 days pass. */
const purgeForGood = async (library, options) => {
    await library.search(options, DEFAULT_RULES);
    await library.purge();
    await library.launchAfter(31);
    return library.remains;
};

describe.each(['mp3', 'flac', 'm4a', 'wav'])('a broken %s download imported before its whole twin', (format) => {
    const whole = fs.readFileSync(`tests/fixtures/audio-long/song.${format}`);
    test.each([
        ['cut to 15%', whole.subarray(0, Math.floor(whole.length * 0.15))],
        ['zero-filled after 15%', zeroed(whole)],
    ])('%s is labelled damaged, and is the one that goes', async (how, broken) => {
        // A wav's zeros may be silence.
        const isHeld = format === 'wav' && how.startsWith('zero');
        const library = await TestLibrary.with({ [`a.${format}`]: broken, [`b.${format}`]: whole });
        expect(library.all('tracks').map(({ damaged }) => damaged)).toEqual([true, false]);
        expect(await purgeForGood(library)).toEqual({
            records: [`b.${format}`],
            files: [`b.${format}`],
            trash: isHeld ? 1 : 0,
        });
    });
});

describe('a keeper that turns to zeros', () => {
    const long = song({ seconds: 300 });
    test.each([
        ['all through', (bytes) => zeroed(bytes, 0)],
        ['after its start', zeroed],
        ['in one stretch that a sample would miss', (bytes) => Buffer.from(bytes).fill(0, 1_000_000, 1_017_000)],
    ])('%s, after the import, skips its group, and the next purge keeps the other', async (_, damage) => {
        const library = await TestLibrary.with({ 'a.mp3': long, 'b.mp3': long });
        await library.search();
        library.write('a.mp3', damage(long));
        expect(await library.purge()).toMatchObject({ removed: 0, skipped: ['keeperDamaged'] });
        expect(library.remains).toEqual({ records: ['a.mp3', 'b.mp3'], files: ['a.mp3*', 'b.mp3'], trash: 0 });
        await library.commands.recheck();
        expect(await library.fates()).toEqual({ 'a.mp3': 'goes', 'b.mp3': 'keeper' });
        await library.purge();
        expect(library.remains).toEqual({ records: ['b.mp3'], files: ['b.mp3'], trash: 1 });
    });

    test('after the purge holds its duplicate in the trash', async () => {
        const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': song() });
        await library.search();
        await library.purge();
        library.write('a.mp3', zeroed(song()));
        await library.launchAfter(31);
        expect(await library.emptyTrash()).toMatchObject({ deleted: 0, held: { 'b.mp3': 'keeperDamaged' } });
        await library.restoreAll();
        expect(library.remains).toEqual({ records: ['a.mp3', 'b.mp3'], files: ['a.mp3*', 'b.mp3'], trash: 0 });
    });

    test('takes only identical files with it, even when starred', async () => {
        const library = await TestLibrary.with({ 'a.mp3': zeroed(song()), 'b.mp3': zeroed(song()), 'c.mp3': song() });
        await library.search();
        await library.star('a.mp3');
        expect(await library.fates()).toEqual({ 'a.mp3': 'keeper', 'b.mp3': 'goes', 'c.mp3': 'keeperDamaged' });
    });
});

describe('two recordings with equal tags', () => {
    const cutTitle = (recording) =>
        join(mp3File({ recording }), id3v1('Concerto for Two Violins, move', 'Bach', 'Concertos'));
    test.each([
        [
            'unnamed',
            song({ title: 'Track 01', album: 'Unknown Album' }),
            song({ title: 'Track 01', album: 'Unknown Album', recording: 1 }),
        ],
        ['otherTrack', song({ disc: 1, track: 1 }), song({ disc: 2, track: 1, recording: 1 })],
        ['otherTrack', song({ track: 1 }), song({ track: 4, recording: 1 })],
        ['otherAdvisory', song({ advisory: 'explicit' }), song({ advisory: 'clean', recording: 1 })],
        ['textCut', cutTitle(0), cutTitle(1)],
    ])('both stay: %s (%#)', async (reason, a, b) => {
        const library = await TestLibrary.with({ 'a.mp3': a, 'b.mp3': b });
        const both = { records: ['a.mp3', 'b.mp3'], files: ['a.mp3', 'b.mp3'], trash: 0 };
        expect(await purgeForGood(library)).toEqual(both);
        await library.star('a.mp3');
        await library.purge({ trash: false });
        expect([await library.fates(), await library.marks(), library.remains]).toEqual([
            { 'a.mp3': 'keeper', 'b.mp3': reason },
            ['KEEP', 'KEEP'],
            both,
        ]);
    });

    test('a song and its video both stay', async () => {
        const library = await TestLibrary.with([]);
        await library.importEntries(entry('SONG'), entry('VIDEO', { video: true }));
        expect((await purgeForGood(library)).records).toEqual(['SONG', 'VIDEO']);
        expect(await library.fates()).toEqual({ SONG: 'keeper', VIDEO: 'video' });
    });

    test('identical bytes remove the doubt, and are compared in full at the purge', async () => {
        const unnamed = (recording) => song({ title: 'Piste 3', album: '', recording });
        const library = await TestLibrary.with({ 'a.mp3': unnamed(0), 'b.mp3': unnamed(0), 'c.mp3': unnamed(0) });
        await library.search();
        library.write('c.mp3', unnamed(1));
        expect(await library.purge()).toMatchObject({ removed: 0, skipped: ['fileChanged'] });
        await library.search();
        expect(await library.fates()).toEqual({ 'a.mp3': 'keeper', 'b.mp3': 'goes', 'c.mp3': 'unnamed' });
        expect(await purgeForGood(library)).toEqual({
            records: ['a.mp3', 'c.mp3'],
            files: ['a.mp3', 'c.mp3*'],
            trash: 0,
        });
    });

    test('Remove anyway lets one go, but only beside that keeper, and its file is held', async () => {
        const library = await TestLibrary.with({
            'a.mp3': song({ track: 1 }),
            'b.mp3': song({ track: 2 }),
            'c.mp3': song({ track: 3 }),
        });
        await library.search();
        await library.turnRound('b.mp3');
        await library.star('c.mp3');
        expect((await library.fates())['b.mp3']).toBe('otherTrack');
        await library.star('c.mp3');
        await library.purge();
        await library.launchAfter(31);
        expect(library.remains).toEqual({ records: ['a.mp3', 'c.mp3'], files: ['a.mp3', 'c.mp3'], trash: 1 });
    });
});

test.each([
    ['importing again', (library) => library.importFolder()],
    ['Recheck', (library) => library.commands.recheck()],
    ['a purge', (library) => library.purge({ trash: false })],
])('a title corrected in place is followed by its record after %s', async (_, step) => {
    const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': song({ recording: 1 }) });
    await library.search();
    library.write('b.mp3', song({ title: 'Ebbs', recording: 1 }));
    await step(library);
    expect(library.track('b.mp3').title).toBe('Ebbs');
    expect(await purgeForGood(library)).toEqual({ records: ['a.mp3', 'b.mp3'], files: ['a.mp3', 'b.mp3*'], trash: 0 });
});

describe('an owned 320 kbps file and a 256 kbps stream', () => {
    const library = async () => {
        const made = await TestLibrary.with([]);
        await made.importEntries(
            cloud('STREAM', { bitRateKbps: 256, playCount: 9 }),
            entry('FILE', { bitRateKbps: 320 }),
        );
        return made;
    };

    test('the file wins by highest bit rate, and by a star', async () => {
        const owner = await library();
        await owner.search({}, rulesOf('bitRateKbps:max'));
        expect(await owner.fates()).toEqual({ STREAM: 'goes', FILE: 'keeper' });
        await owner.search();
        await owner.star('FILE');
        expect(await owner.purge()).toMatchObject({ queued: 1, removed: 0, skipped: [] });
    });

    test('the file never goes for the stream by rule', async () => {
        const owner = await library();
        await owner.search();
        await owner.purge();
        expect([await owner.fates(), owner.remains.records]).toEqual([
            { STREAM: 'keeper', FILE: 'otherPlace' },
            ['STREAM', 'FILE'],
        ]);
    });
});

test.each([
    [
        'a live take 9 s longer',
        (library) => (library.write('live.mp3', song({ seconds: 18, recording: 1 })), library.importFolder()),
    ],
    ['a cloud entry queued by that purge', (library) => library.importEntries(cloud('CLOUD'))],
])("a trash entry is held when its keeper's file goes, though %s remains", async (_, addOther) => {
    const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': song() });
    await addOther(library);
    await library.search();
    await library.purge();
    fs.rmSync(library.at('a.mp3'));
    await library.launchAfter(31);
    expect(library.all('trash').map(({ track }) => track.filePath)).toEqual(['b.mp3']);
    expect(library.remains.trash).toBe(1);
});

test('a copy that the case switch brings into a group does not go by the waiver of another', async () => {
    const library = await TestLibrary.with({
        'a.mp3': song({ track: 1 }),
        'b.mp3': song({ track: 2 }),
        'c.mp3': song({ track: 2, title: 'TIDE' }),
    });
    await library.search({ caseSensitive: true });
    await library.turnRound('b.mp3');
    await library.engine.searching.setCaseSensitive(false);
    expect(await library.fates()).toEqual({ 'a.mp3': 'keeper', 'b.mp3': 'goes', 'c.mp3': 'otherTrack' });
});

test('a chosen file stays beside a played cloud twin, and as a leftover copy it is held', async () => {
    const library = await TestLibrary.with([]);
    library.write('a.mp3', song());
    await library.importChosen('a.mp3');
    await library.importEntries(cloud('CLOUD', { playCount: 9 }));
    await library.search();
    await library.purge({ trash: false });
    expect(await tallyOf(library.commands.trashLeftoverCopies())).toEqual({ trashed: 0 });
    const [file] = library.all('tracks');
    await library.turnRound(file.filePath);
    expect((await library.plan()).counted.cloudOnly).toHaveLength(1);
    await library.purge({ trash: false });
    await library.commands.trashLeftoverCopies();
    await library.launchAfter(31);
    expect(library.remains).toMatchObject({ records: ['CLOUD'], trash: 1 });
});

test('a leftover copy is deleted after 30 days if any file in the library is a sure match', async () => {
    const library = await TestLibrary.with(['a.mp3', 'b.mp3']);
    await library.importChosen('a.mp3');
    await library.search();
    await library.purge({ trash: false });
    await library.commands.trashLeftoverCopies();
    expect(library.remains.trash).toBe(1);
    await library.launchAfter(31);
    expect(library.remains).toEqual({ records: ['a.mp3'], files: ['a.mp3', 'b.mp3'], trash: 0 });
    expect(filesUnder(path.join(library.home, 'music'))).toEqual([]);
});

test('an export before any keeper is chosen marks nothing DUP', async () => {
    const library = await TestLibrary.with(['a.mp3', 'b.mp3']);
    await library.search({}, []);
    expect(await library.marks()).toEqual(['KEEP', 'KEEP']);
});

test('after a kill during a move, a source that is then retagged keeps its track, and the copy stays too', async () => {
    const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': song() });
    await library.search();
    const { files } = library.engine;
    const killed = () => Promise.reject(new Error('Killed'));
    files.remove = () => Object.assign(files, { canRead: killed }) && killed();
    await library.purge();
    library.write('b.mp3', song({ title: 'Ebbs' }));
    await library.launch();
    expect(library.remains).toEqual({ records: ['a.mp3', 'b.mp3'], files: ['a.mp3', 'b.mp3*'], trash: 1 });
    expect([library.track('b.mp3').title, library.all('trash')[0].track.title]).toEqual(['Ebbs', 'Tide']);
});

describe('files without tags', () => {
    const untagged = (recording, seconds = 3) => mp3File({ recording, seconds });

    test('form a group when their bytes are the same, and only files of equal size are read for that', async () => {
        const library = await TestLibrary.with({
            'Song (1).mp3': untagged(0),
            'Song.mp3': untagged(0),
            'b.mp3': untagged(1),
            'c.mp3': untagged(0, 6),
            'd.mp3': SONG,
            'e.mp3': SONG,
        });
        const reading = jest.spyOn(library.engine.files, 'reading');
        const { groups } = await library.search({}, DEFAULT_RULES);
        expect(reading.mock.calls.map(([{ path: name }]) => name)).toEqual(['Song.mp3', 'Song (1).mp3', 'b.mp3']);
        expect(groups.map(({ identicalFiles }) => identicalFiles)).toEqual([true, false]);
        expect((await purgeForGood(library)).files).toEqual(['Song.mp3', 'b.mp3', 'c.mp3', 'd.mp3']);
        expect(library.remains.trash).toBe(0);
    });

    test('join the current search when they are imported', async () => {
        const library = await TestLibrary.with({ 'a.mp3': untagged(0) });
        await library.search();
        library.write('b.mp3', untagged(0));
        await library.importFolder();
        expect(await library.fates()).toEqual({ 'a.mp3': 'keeper', 'b.mp3': 'goes' });
    });
});

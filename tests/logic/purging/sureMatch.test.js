// A purge follows the search, but the trash deletes a file without asking only for a sure match.
import fs from 'node:fs';
import { openNodeSql } from '../../../scripts/node/nodeSql';
import { areOtherEncodings, mismatchBetween } from '../../../src/dedupe/purging/sureMatch';
import { DEFAULT_RULES } from '../../../src/types/search';
import * as make from '../../support/audioBytes';
import { TAGS } from '../../support/entries';
import { rulesOf, tallyOf, TestLibrary } from '../../support/testLibrary';
import { makeTracks } from '../../support/tracks';

const song = (fields) => make.mp3File({ ...TAGS, seconds: 30, ...fields });
const ID3 = make.id3v2(3, { TIT2: '\0Tide', TPE1: '\0Band', TALB: '\0First' });
const COMMENTS = ['TITLE=Tide', 'ARTIST=Band', 'ALBUM=First'];
const ITEMS = Object.entries({ '©nam': 'Tide', '©ART': 'Band', '©alb': 'First' }).map(([type, text]) =>
    make.box(type, make.mp4Data(text)),
);
const wav = (audio, padding = '') => make.wavFile({ audio, before: make.riffChunk('id3 ', make.join(ID3, padding)) });
const overwritten = (bytes, fill, length) => Buffer.from(bytes).fill(fill, 100_000, 100_000 + length);

/** Thirty seconds in each format. `note` changes the tags and not the audio. */
const FORMATS = {
    mp3: (note) => song({ genre: note }),
    m4a: (note = '') => make.m4aFile({ seconds: 30, items: [...ITEMS, make.box('©cmt', make.mp4Data(note))] }),
    flac: (note) =>
        make.flacFile({ seconds: 30, blocks: [make.flacBlock(4, make.vorbisComments(...COMMENTS, `NOTE=${note}`))] }),
    ogg: (note) => make.opusFile({ seconds: 30, comments: [...COMMENTS, `NOTE=${note}`] }),
    wav: (note) => wav(make.filler(480_000), note),
};

const purged = async (files, options) => {
    const library = await TestLibrary.with(files);
    await library.search(options, DEFAULT_RULES);
    await library.purge();
    return library;
};

/** What is still held after 31 days and Empty trash. */
const heldIn = async (library) => {
    await library.launchAfter(31);
    const { held } = await library.emptyTrash();
    expect(library.remains.trash).toBe(Object.keys(held).length);
    return held;
};

test.each([
    ['a take 1 s longer', 'otherLength', song(), song({ seconds: 31, recording: 1 })],
    ['an equal part of one book', 'otherAudio', song(), song({ recording: 1 })],
    ['such a part with longer tags', 'otherAudio', song(), song({ recording: 1, genre: 'Folk' })],
    ['a part 0.1 s longer', 'otherAudio', song(), song({ seconds: 30.1, recording: 1 })],
    ['a part at nearly the same bit rate', 'otherAudio', song(), song({ kbps: 112, recording: 1 })],
    ['a live take', 'otherAlbum', song(), song({ album: 'Live', kbps: 64 }), ['title', 'artist', 'duration']],
    ['a cover', 'otherSong', song(), song({ artist: 'Other', kbps: 64 }), ['title']],
    [
        'the whole of a headerless mp3',
        'otherLength',
        ...[875, 1250].map((count) => make.join(ID3, make.mp3Frames(count))),
        ['title'],
    ],
    ['the twin of a keeper with a small hole', 'otherAudio', overwritten(song(), make.noise(2000), 2000), song()],
])('%s is trashed but held: %s', async (...[, reason, a, b, criteria]) => {
    expect(await heldIn(await purged({ 'a.mp3': a, 'b.mp3': b }, criteria && { criteria }))).toEqual({
        'b.mp3': reason,
    });
});

test.each([
    [30.24, {}],
    [30.27, { 'b.mp3': 'otherLength' }],
])('beside 30 s, another encoding of %s s leaves %j held', async (seconds, held) => {
    expect(
        await heldIn(await purged({ 'a.mp3': song(), 'b.mp3': song({ seconds, kbps: 64, title: 'TIDE' }) })),
    ).toEqual(held);
});

test.each([
    [{ durationMs: 1000 }, { durationMs: 1250 }, null],
    [{ durationMs: 1000 }, { durationMs: 1251 }, 'otherLength'],
    [{ durationMs: 0 }, { durationMs: 0 }, 'otherLength'],
    [{ durationMs: 0 }, { durationMs: 100 }, 'otherLength'],
    [{ title: '' }, { title: '' }, 'unnamed'],
])('%j and %j, either way round, differ by %s', (a, b, mismatch) => {
    const [one, other] = makeTracks([a, b]);
    expect([mismatchBetween(one, other), mismatchBetween(other, one)]).toEqual([mismatch, mismatch]);
});

const VBR = { format: 'mp3', variableBitRate: true };

test.each([
    [{ format: 'mp3' }, 160, { format: 'mp3' }, 192, true],
    [{ format: 'mp3' }, 161, { format: 'mp3' }, 192, false],
    [{ format: 'aac' }, 100, { format: 'aac' }, 120, true],
    [VBR, 100, { format: 'mp3' }, 120, true],
    [VBR, 100, VBR, 149, false],
    [VBR, 100, VBR, 150, true],
    [{ format: 'vorbis' }, 100, { format: 'vorbis' }, 149, false],
    [{ format: 'opus' }, 100, { format: 'opus' }, 149, false],
    [{ format: 'flac' }, 300, { format: 'flac' }, 900, false],
    [{ format: 'mp3' }, null, { format: 'mp3' }, 320, false],
    [{ format: 'mp3' }, 128, { format: 'aac' }, 128, true],
])('%j at %s kbps and %j at %s explain a difference in audio: %s', (a, rateA, b, rateB, explains) => {
    const [one, other] = makeTracks([
        { ...a, bitRateKbps: rateA },
        { ...b, bitRateKbps: rateB },
    ]);
    expect([areOtherEncodings(one, other), areOtherEncodings(other, one)]).toEqual([explains, explains]);
});

test.each([
    ['m4a', (sampleBytes) => make.m4aFile({ seconds: 30, sampleBytes, items: ITEMS })],
    [
        'flac',
        (frameBytes) =>
            make.flacFile({ seconds: 30, frameBytes, blocks: [make.flacBlock(4, make.vorbisComments(...COMMENTS))] }),
    ],
    ['ogg', (bytes) => make.opusFile({ seconds: 30, pageBytes: 10 * bytes, comments: COMMENTS })],
])('equal parts of a recording in %s, each of its own size, are held', async (format, part) => {
    const library = await purged(
        Object.fromEntries([1700, 1600, 1500].map((size) => [`${size}.${format}`, part(size)])),
    );
    expect(await heldIn(library)).toEqual({ [`1600.${format}`]: 'otherAudio', [`1500.${format}`]: 'otherAudio' });
});

describe.each(Object.entries(FORMATS))('%s', (format, fileWith) => {
    const [a, b] = [`a.${format}`, `b.${format}`];

    test('a copy that differs only in its tags is deleted', async () => {
        const library = await purged({ [a]: fileWith(), [b]: fileWith('A longer note') });
        expect([await heldIn(library), library.remains.files]).toEqual([{}, [a]]);
    });

    test('the twin of a keeper with one wrong byte is held', async () => {
        const library = await purged({ [a]: overwritten(fileWith(), 1, 1), [b]: fileWith('A longer note') });
        expect(await heldIn(library)).toEqual({ [b]: 'otherAudio' });
    });

    test.each(format === 'wav' ? [0, 0xff] : [0xff, 'junk'])(
        'a keeper filled in part with %s loses to its twin',
        async (fill) => {
            const broken = overwritten(fileWith(), fill === 'junk' ? make.noise(170_000) : fill, 170_000);
            const library = await purged({ [a]: broken, [b]: fileWith() });
            await library.purge();
            await heldIn(library);
            expect(library.remains).toMatchObject({ records: [b], files: [b] });
        },
    );
});

test('a whole wav that ends in 11 s of silence is held beside a poor mp3', async () => {
    const quiet = wav(make.join(make.filler(19 * 16_000), make.zeros(11 * 16_000)));
    expect(await heldIn(await purged({ 'a.wav': quiet, 'b.mp3': song({ kbps: 32 }) }))).toEqual({
        'a.wav': 'mayBeSilence',
    });
});

test('a file whose audio differed stays held when its keeper goes for another encoding', async () => {
    const library = await purged({ 'a.mp3': song(), 'b.mp3': song({ recording: 1 }) });
    await library.emptyTrash();
    library.write('c.mp3', song({ kbps: 320 }));
    await library.importFolder();
    await library.purge();
    expect(await heldIn(library)).toEqual({ 'a.mp3': 'rivalCopy', 'b.mp3': 'otherAudio' });
});

describe('a keeper that cannot be both of two copies', () => {
    const [VOCAL, INSTRUMENTAL] = [song({ kbps: 64 }), song({ kbps: 64, recording: 1 })];
    const [EXPLICIT, CLEAN] = [song({ kbps: 64, advisory: 'explicit' }), song({ kbps: 32, advisory: 'clean' })];
    const BOTH = { 'b.mp3': 'rivalCopy', 'c.mp3': 'rivalCopy' };

    test('holds a vocal and an instrumental, and frees its own twin and a third encoding', async () => {
        const others = { 'd.mp3': song({ genre: 'Folk' }), 'e.mp3': song({ kbps: 32 }) };
        const library = await purged({ 'a.mp3': song(), 'b.mp3': VOCAL, 'c.mp3': INSTRUMENTAL, ...others });
        expect(await heldIn(library)).toEqual(BOTH);
    });

    test('still holds one after the other was deleted anyway', async () => {
        const library = await purged({ 'a.mp3': song(), 'b.mp3': VOCAL, 'c.mp3': INSTRUMENTAL });
        const [first] = library.trashIds();
        await library.commands.deleteTrashEntries([first]);
        await library.commands.deleteTrashEntries([first], true);
        expect(await heldIn(library)).toEqual({ 'c.mp3': 'rivalCopy' });
    });

    test('holds both as leftovers too', async () => {
        const library = await purged({ 'a.mp3': song(), 'b.mp3': VOCAL, 'c.mp3': INSTRUMENTAL });
        await library.commands.deleteTracks(library.idsOf('a.mp3'));
        await library.importFolder();
        expect(await heldIn(library)).toEqual(BOTH);
    });

    test.each([[['b.mp3']], [['b.mp3', 'c.mp3']]])(
        'holds %j after Remove anyway, which the confirm counts',
        async (names) => {
            const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': EXPLICIT, 'c.mp3': CLEAN });
            await library.search({}, DEFAULT_RULES);
            for (const name of names) await library.turnRound(name);
            expect((await library.plan()).counted.unsure).toHaveLength(names.length);
            await library.purge();
            await library.commands.deleteTracks(
                library
                    .all('tracks')
                    .slice(1)
                    .map(({ id }) => id),
            );
            expect(await heldIn(library)).toEqual(Object.fromEntries(names.map((name) => [name, 'otherAdvisory'])));
        },
    );

    test.each([
        [true, BOTH],
        [false, { 'b.mp3': 'otherAdvisory' }],
    ])('holds an explicit copy when a clean one comes later (purged too: %s)', async (purgesAgain, held) => {
        const library = await purged({ 'a.mp3': song(), 'b.mp3': EXPLICIT });
        library.write('c.mp3', CLEAN);
        await library.importFolder();
        if (purgesAgain) await library.purge();
        expect(await heldIn(library)).toEqual(held);
    });

    test("frees a copy that has the keeper's audio, but only after it has been compared", async () => {
        const library = await purged({ 'a.mp3': song(), 'b.mp3': song({ advisory: 'explicit' }) });
        library.write('c.mp3', CLEAN);
        await library.importFolder();
        await library.purge();
        expect(await heldIn(library)).toEqual({ 'c.mp3': 'rivalCopy' });
    });

    test('frees the copies of two keepers, and those of another length or damaged are no rivals', async () => {
        const library = await purged({
            ...{ 'a.mp3': song({ advisory: 'explicit' }), 'b.mp3': EXPLICIT },
            ...{ 'c.mp3': song({ advisory: 'clean', kbps: 96 }), 'd.mp3': CLEAN },
            'e.mp3': song({ advisory: 'explicit', kbps: 64, recording: 1, seconds: 31 }),
            'f.mp3': EXPLICIT.subarray(0, 50_000),
        });
        expect(await heldIn(library)).toEqual({ 'e.mp3': 'otherLength' });
    });

    test('holds a copy among more distinct ones than are compared', async () => {
        const takes = Array.from({ length: 16 }, (_, at) => [
            `${at}.mp3`,
            song({ kbps: 32, seconds: 31, recording: at }),
        ]);
        const library = await purged({ 'a.mp3': song(), 'b.mp3': VOCAL, ...Object.fromEntries(takes) });
        expect((await heldIn(library))['b.mp3']).toBe('rivalCopy');
    });
});

describe('a trashed flac, with only a poor mp3 left', () => {
    const withPoorMp3 = async (mishap, rules = DEFAULT_RULES) => {
        const library = await purged({ 'a.flac': FORMATS.flac(), 'b.flac': FORMATS.flac() });
        mishap(library);
        library.write('c.mp3', song({ kbps: 32 }));
        await library.importFolder();
        await library.commands.recheck();
        await library.search({}, rules);
        await library.purge();
        expect(library.remains.records).toEqual(['c.mp3']);
        return heldIn(library);
    };

    test.each([
        ['deleted', (library) => fs.rmSync(library.at('a.flac'))],
        ['cut', (library) => library.write('a.flac', FORMATS.flac().subarray(0, 50_000))],
    ])('is held if its keeper was %s', async (_, mishap) => {
        expect(await withPoorMp3(mishap)).toEqual({ 'b.flac': 'poorerFile' });
    });

    test('follows a whole keeper that the user gave up for it', async () => {
        expect(await withPoorMp3(() => undefined, rulesOf('bitRateKbps:min'))).toEqual({});
    });
});

describe('a file that format 3 trashed is read again', () => {
    const RATED = make.join(make.id3v2(4, { POPM: make.join('a', [0, 255]) }), song());

    test.each([
        ['a plain copy', song({ kbps: 64 }), {}],
        ['a rated copy', RATED, { 'b.mp3': 'rated' }],
        ['a better copy', song({ kbps: 320 }), { 'b.mp3': 'poorerFile' }],
    ])('and %s is held only if its keeper lacks something', async (_, copy, held) => {
        const library = await TestLibrary.with({ 'a.mp3': song(), 'b.mp3': copy });
        await library.search();
        if (copy === RATED) await library.turnRound('b.mp3');
        await library.purge();
        const [entry] = library.all('trash');
        const track = { ...entry.track, stars: 0, readByFormat: 3 };
        await library.engine.catalog.commit(() => ({ put: { trash: [{ ...entry, track }] } }));
        expect(await heldIn(library)).toEqual(held);
    });
});

describe('a poorer encoding in the trash', () => {
    const POOR = song({ kbps: 64 });
    const JUNK = overwritten(song(), make.noise(170_000), 170_000);
    const withTrashed = () => purged({ 'a.mp3': song(), 'b.mp3': POOR });

    test('is held if its keeper has filled with junk since the purge', async () => {
        const library = await withTrashed();
        library.write('a.mp3', JUNK);
        expect((await library.emptyTrash()).held).toEqual({ 'b.mp3': 'keeperDamaged' });
    });

    test('follows a keeper that is purged in its turn, so no other file stands in for that one', async () => {
        const library = await withTrashed();
        library.write('live.mp3', song({ album: 'Live', kbps: 320 }));
        await library.importFolder();
        await library.search({ criteria: ['title'] }, DEFAULT_RULES);
        await library.purge();
        library.write('c.mp3', song({ kbps: 32 }));
        await library.importFolder();
        expect(await heldIn(library)).toEqual({ 'a.mp3': 'otherAlbum', 'b.mp3': 'otherAlbum' });
    });

    test.each([
        ['a file of junk', { 'c.mp3': JUNK }, { 'b.mp3': 'keeperDamaged' }],
        ['a file of junk and a whole one', { 'c.mp3': JUNK, 'd.flac': FORMATS.flac() }, {}],
        [
            'another format, and other audio of its own size',
            { 'c.flac': FORMATS.flac(), 'd.mp3': song({ kbps: 64, recording: 1 }) },
            { 'b.mp3': 'otherAudio' },
        ],
    ])('whose keeper is gone is compared with %s', async (_, files, held) => {
        const library = await withTrashed();
        fs.rmSync(library.at('a.mp3'));
        for (const [name, content] of Object.entries(files)) library.write(name, content === JUNK ? song() : content);
        await library.importFolder();
        for (const [name, content] of Object.entries(files)) library.write(name, content);
        expect((await library.emptyTrash()).held).toEqual(held);
    });
});

test('a trashed file that cannot be read is held', async () => {
    const library = await purged({ 'a.mp3': song(), 'b.mp3': song() });
    const { reading } = library.engine.files;
    jest.spyOn(library.engine.files, 'reading').mockImplementation((ref, read) =>
        ref.path === 'a.mp3' ? reading(ref, read) : Promise.reject(new Error('I/O error')),
    );
    expect((await library.emptyTrash()).held).toEqual({ 'b.mp3': 'unreadable' });
});

test('a keeper in a folder that cannot be read is not gone, so no other file stands in for it', async () => {
    const library = await TestLibrary.with([]);
    for (const name of ['card/a.mp3', 'card/b.mp3', 'phone/c.mp3']) library.write(name);
    await library.importFolder('card');
    await library.search();
    await library.purge();
    await library.importFolder('phone');
    fs.renameSync(library.at('card'), library.at('away'));
    expect(await heldIn(library)).toEqual({ 'b.mp3': 'keeperUnreadable' });
});

describe.each([
    ['a live take', song({ album: 'Live', kbps: 64 }), ['noCopy']],
    ['a longer take', song({ seconds: 31 }), ['otherLength']],
    ['other audio of its size', song({ recording: 1 }), ['otherAudio']],
    ['a poorer encoding', song({ kbps: 64 }), ['poorerFile']],
    ['a better encoding', song({ kbps: 192 }), []],
])('with only %s in the library, the studio take', (_, other, reasons) => {
    const withLeftover = async () => {
        const library = await TestLibrary.with([]);
        library.write('a.mp3', song());
        library.write('b.mp3', other);
        await library.importChosen('a.mp3', 'b.mp3');
        await library.commands.deleteTracks([library.all('tracks')[0].id]);
        expect(await tallyOf(library.commands.trashLeftoverCopies())).toEqual({ trashed: 1 });
        return library;
    };

    test(`as a leftover copy is held for [${reasons}]`, async () => {
        expect(Object.values(await heldIn(await withLeftover()))).toEqual(reasons);
    });

    test(`after starting afresh is held for [${reasons}]`, async () => {
        const library = await withLeftover();
        library.sql = openNodeSql(':memory:');
        await library.launch();
        expect(Object.values(await heldIn(library))).toEqual(reasons);
    });
});

test.each([{}, TAGS])(
    '100 entries without a keeper, all of one size and tagged %j, cost a few opens each',
    async (tags) => {
        const fileFor = (index) => make.mp3File({ ...tags, seconds: 1, kbps: 32, recording: index });
        const library = await TestLibrary.with(
            Object.fromEntries(Array.from({ length: 100 }, (_, index) => [`${index}.mp3`, fileFor(index)])),
        );
        fs.mkdirSync(`${library.home}/trash`, { recursive: true });
        for (let index = 50; index < 150; index++) fs.writeFileSync(`${library.home}/trash/${index}`, fileFor(index));
        await library.launch();
        const reading = jest.spyOn(library.engine.files, 'reading');
        expect((await library.emptyTrash()).deleted).toBe(50);
        expect(reading.mock.calls.length).toBeLessThan(800);
    },
);

import * as fc from 'fast-check';
import { EXPORT_END, EXPORT_START, exportXml } from '../../../bench/exportXml';
import { plainLocation } from '../../../src/formats/libraryExport/exportEntry';
import { createPlistScanner } from '../../../src/formats/libraryExport/plistScanner';
import { readLibraryExport } from '../../../src/formats/libraryExport/readLibraryExport';
import { AppError } from '../../../src/types/errors';
import { OWNERSHIPS } from '../../../src/types/track';
import { makeTracks } from '../../support/tracks';

const MB = 2 ** 20;
const NOT_IN_EXPORTS = { textMayBeCut: false, version: null, subtitle: null, isrc: null, surround: false };
const XML = exportXml(makeTracks([{ title: 'Salt & Été', filePath: '/Music/a+b c.mp3' }]));

const read = (content, onProgress = async () => undefined) => {
    const bytes = new Uint8Array(Buffer.from(content));
    const source = { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
    return readLibraryExport(source, onProgress);
};

const valueXml = (value) => {
    if (typeof value === 'boolean') return `<${value}/>`;
    if (typeof value === 'number') return `<integer>${value}</integer>`;
    if (typeof value === 'string') return `<string>${value}</string>`;
    if (Array.isArray(value)) return `<array>${value.map(valueXml).join('')}</array>`;
    const pairs = Object.entries(value).map(([key, inner]) => `<key>${key}</key>${valueXml(inner)}`);
    return `<dict>${pairs.join('\n')}</dict>`;
};

/** Strings go in as they are, so they can hold markup. */
const plist = (top) => `<plist>${valueXml(top)}</plist>`;
const entryOf = async (fields) => (await read(plist({ Tracks: { 1: { Name: 'Tide', ...fields } } }))).entries[0];
const items = (...trackIds) => ({ 'Playlist Items': trackIds.map((id) => ({ 'Track ID': id })) });

describe('entries', () => {
    test.each([
        XML,
        `\uFEFF${XML.replace(/\n/g, '\r\n')}`,
        XML.replace('file:///', 'file://localhost/').replace('00Z', '00'),
        XML.replace('Salt', 'S<!-- <b> -->a<![CDATA[lt]]>').replace('>Name<', '>&#78;ame<'),
        XML.replace('UTF-8', 'utf-16'),
    ])('an export reads the same however it was saved (%#)', async (xml) => {
        expect((await read(xml)).entries).toMatchObject([
            { title: 'Salt & Été', location: '/Music/a+b c.mp3', dateAdded: '2020-01-01T00:00:00.000Z' },
        ]);
    });

    test('missing values get their defaults', async () => {
        const entry = await entryOf({ 'Track Type': 'URL', 'Disc Number': 0, 'Track Number': 0, Explicit: false });
        expect(entry).toEqual({
            title: 'Tide',
            artist: '',
            album: '',
            durationMs: 0,
            bitRateKbps: null,
            format: null,
            discNumber: null,
            trackNumber: null,
            advisory: null,
            video: false,
            sizeBytes: null,
            playCount: 0,
            dateAdded: null,
            cloudId: null,
            inCloud: true,
            ownership: 'notInLibrary',
            stars: 0,
            loved: false,
            isrc: null,
            surround: false,
            ...NOT_IN_EXPORTS,
            speech: false,
            location: null,
            exactPath: null,
            musicPlaylistIds: [],
        });
    });

    test.each(['Has Video', 'Music Video', 'Movie', 'TV Show'])('%s marks a video', async (key) => {
        expect((await entryOf({ [key]: true })).video).toBe(true);
        expect((await entryOf({ [key]: false })).video).toBe(false);
    });

    test.each([
        ['Fichier audio MPEG', '', 'mp3'],
        ['Gekaufte AAC-Audiodatei', 'a.m4a', 'aac'],
        ['Apple Lossless-Audiodatei', 'a.m4a', 'alac'],
        ['Appleロスレス・オーディオファイル', 'a.m4a', 'alac'],
        ['', 'a.m4a', null],
        ['', 'a.m4p', 'aac'],
        ['Аудиофайл', 'a.MP3', 'mp3'],
        ['', 'a.aif', 'aiff'],
        ['MPEG-4 video file', 'a.m4v', null],
        ['', 'a.constructor', null],
    ])('Kind "%s" with the file "%s" is %s', async (Kind, name, format) => {
        expect((await entryOf({ Kind, Location: name && `file:///${name}` })).format).toBe(format);
    });

    test.each([
        ['file:///Music/a%20b+%23.mp3', '/Music/a b+#.mp3', null],
        ['file://localhost/C:/Music/a.mp3', '/C:/Music/a.mp3', null],
        ['file://C:/Music/a.mp3', '/C:/Music/a.mp3', null],
        ['file://server/share/x', '//server/share/x', null],
        ['file://localhost//server/share/x', '//server/share/x', null],
        ['file://localhost2/share/x', '//localhost2/share/x', null],
        ['file:///e%CC%81.mp3', '/\u00E9.mp3', '/e\u0301.mp3'],
        ['file:///100%.mp3', '/100%.mp3', null],
        ['http://radio.example/a%20b', 'http://radio.example/a b', null],
    ])('%s is at %s', async (Location, location, exactPath) => {
        expect(await entryOf({ Location })).toMatchObject({ location, exactPath });
        expect(plainLocation(Location)).toBe(location);
    });

    test.each([
        ['&#55356;&#57113; &#xD83C;&#xdf19; &#127769;', '🌙 🌙 🌙'],
        ['&#55356;a&#57113;&#0;&#1114112;', '\uFFFDa\uFFFD\uFFFD\uFFFD'],
        ['&amp;#38; &#38;lt; R&B', '&#38; &lt; R&B'],
        ['a\r\nb\rc', 'a\nb\nc'],
        ['\uFFFD', '\uFFFD'],
    ])('the text %j reads as %j', async (Name, title) => expect((await entryOf({ Name })).title).toBe(title));

    test('declared entities stay as they are written', async () => {
        const declared = '<!DOCTYPE plist [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;"><!ENTITY c SYSTEM "notes.txt">]>';
        const xml = XML.replace(/<!DOCTYPE.*/, declared).replace('Salt', '&b;&c;&lt;&#x1F3B5;<![CDATA[<&amp;]]>');
        expect((await read(xml)).entries[0].title).toBe('&b;&c;<🎵<&amp; & Été');
    });

    test('a failure names its entry and the field, and a stray byte matters only in a field that is used', async () => {
        const Tracks = {
            1: { Name: 'Whole', Comments: 'caf\xE9', 'Caf\xE9': 1, Nested: { Name: 'Inner' } },
            2: { Name: 'Tide', Artist: 'Beyonc\xE9', 'Persistent ID': 'B2' },
            3: { Name: 'Caf\xE9', 'Persistent ID': 'C3', Artist: 'Band', Location: 'file:///M/01%20Caf%C3%A9.mp3' },
            4: { 'Track ID': 40, 'Play Count': 'many' },
            5: { Name: 'Late', 'Date Added': '01/02/2024' },
            6: { Name: 'Stars', Rating: 'five' },
            7: {},
            8: 'text',
        };
        const { entries, failures } = await read(Buffer.from(plist({ Tracks }), 'latin1'));
        expect(entries).toMatchObject([{ title: 'Whole' }]);
        expect(
            failures.map(({ name, cloudId, cause }) => [name, cloudId, cause.replace(/ Correct the track.*/, '*')]),
        ).toEqual([
            ['Tide', 'B2', 'Its Artist is not UTF-8 text.*'],
            ['01 Café.mp3 • Band', 'C3', 'Its Name is not UTF-8 text.*'],
            ['Entry 40', null, 'Its Play Count is not a number of 0 or more.*'],
            ['Late', null, 'Its Date Added is not a date.*'],
            ['Stars', null, 'Its Rating is not a number of 0 or more.*'],
            ['Entry 7', null, 'It has no Name, Location or other details.*'],
            ['Entry 8', null, 'It has no Name, Location or other details.*'],
        ]);
    });

    test.each([
        '2020-13-01',
        '2020-01-32',
        '2020-02-31T10:00:00Z',
        '2021-02-29',
        '2020-04-31',
        '2020-01-01T25:00:00Z',
        '2020-01-01T10:60:00Z',
        '2020-01-01T10:00:00+25:00',
    ])('%s is no date, even where the engine would roll it over', async (date) => {
        const parse = jest.spyOn(Date, 'parse').mockReturnValue(0);
        expect(await entryOf({ 'Date Added': date }).finally(() => parse.mockRestore())).toBeUndefined();
    });

    test.each(['2020-02-29T23:00:00.000Z', '2020-12-31T00:00:00.000Z'])('%s is a date', async (date) => {
        expect(await entryOf({ 'Date Added': date })).toMatchObject({ dateAdded: date });
    });

    test.each([
        [{ Kind: 'Fichier audio AAC Apple\u00a0Music' }, { ownership: 'appleMusic' }],
        [{ 'Apple Music': true, Protected: true }, { ownership: 'appleMusic' }],
        [{ Kind: 'Geschützte AAC-Audiodatei' }, { ownership: 'protected' }],
        [{ Location: 'file:///a.M4P' }, { ownership: 'protected' }],
        [
            { Kind: 'Purchased AAC audio file', Genre: 'Rock' },
            { ownership: 'owned', speech: false },
        ],
        [{ Rating: 60 }, { stars: 3, loved: false }],
        [{ Rating: 70 }, { stars: 3.5 }],
        [{ Favorited: true }, { stars: 0, loved: true }],
        [
            { Rating: 60, 'Rating Computed': true, 'Album Loved': true },
            { stars: 0, loved: false },
        ],
        [{ Genre: 'Voice Memo' }, { speech: true }],
        [{ Kind: 'Audible file' }, { speech: true }],
        [{ 'Track Number': 'B1' }, { trackNumber: 'B1' }],
    ])('%j gives %j', async (fields, expected) => expect(await entryOf(fields)).toMatchObject(expected));
});

describe('the library and its playlists', () => {
    const Tracks = { 1: { Name: 'One' }, 2: { Name: 'Two' }, 3: { Name: 'Three' } };
    const playlistIdsOf = async (Playlists) =>
        (await read(plist({ Tracks, Playlists }))).entries.map((entry) => entry.musicPlaylistIds);

    test('keys and sections may come in any order', async () => {
        const Playlists = [
            { ...items(7, 7, 9), 'Playlist Persistent ID': 'P1', Name: 'Mix', Folder: false },
            { ...items(7), Master: true },
        ];
        const top = { Playlists, Tracks: { a: { Name: 'One', 'Track ID': 7 } }, 'Library Persistent ID': 'L1' };
        expect(await read(plist({ ...top, Date: '1970-01-02T00:00:00Z' }))).toMatchObject({
            libraryId: 'L1',
            exportedAt: 86_400,
            isEntireLibrary: true,
            entries: [{ title: 'One', musicPlaylistIds: ['P1'] }],
        });
    });

    test.each([{}, { Date: 'yesterday', Playlists: [{ Name: 'Library', Master: false }] }])(
        'an export may have no id, readable date or Master playlist (%#)',
        async (top) => {
            const library = await read(plist({ Tracks, ...top }));
            expect(library).toMatchObject({ libraryId: '', exportedAt: 0, isEntireLibrary: false });
        },
    );

    test.each([
        { Master: true },
        { 'Distinguished Kind': 4 },
        { 'Smart Info': '' },
        { Folder: true },
        { 'Genius Track ID': 2 },
        { 'Party Shuffle': true },
        { Music: true },
        { 'Purchased Music': true },
    ])("a playlist with %j is not the owner's own", async (marks) => {
        const playlists = [
            { ...marks, ...items(1) },
            { ...items(2), ...marks },
        ];
        expect(await playlistIdsOf(playlists)).toEqual([[], [], []]);
    });

    test('playlists without an id go by name and are told apart, and unlisted entries share one array', async () => {
        const [one, two, three] = await playlistIdsOf([1, 1].map((id) => ({ Name: 'Mix', ...items(id) })));
        expect(one[0]).toBe('Mix');
        expect(new Set(one).size).toBe(2);
        expect(two).toBe(three);
    });

    test('progress never goes back, and goes on while playlists are joined to entries', async () => {
        const xml = plist({ Tracks, Playlists: [items(...Array(20_000).keys())] });
        const reports = [];
        await read(xml, async (bytesRead) => reports.push(bytesRead));
        const steps = reports.map((bytesRead, index) => bytesRead - (reports[index - 1] ?? 0));
        expect(steps.every((step) => step >= 0 && step <= 16 * 1024)).toBe(true);
        expect(reports.filter((bytesRead) => bytesRead === xml.length).length).toBeGreaterThan(4);
    });
});

describe('refusals', () => {
    test.each([
        ['is empty', ''],
        ['is empty', '\uFEFF\n'],
        ['is not XML', 'Name\tArtist\n'],
        ['is not XML', 'x'.repeat(2 * MB)],
        ['not a property list', '<html></html>'],
        ['cut off', XML.slice(0, 60)],
        ['not UTF-8', Buffer.from(`\uFEFF${XML}`, 'utf16le')],
        ['not UTF-8', Buffer.from(XML, 'utf16le').swap16()],
        ['UTF-8', Buffer.from(XML, 'utf16le')],
        ['not UTF-8', Buffer.from(XML.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
        ['<string> is not closed', XML.replace('</string>', '')],
        ['out of place', XML.replace('</string>', '</strings>')],
        ['out of place', XML.replace('</dict>', '')],
        ['out of place', `${XML}</plist>`],
        ['starts no tag', XML.replace('Salt', 'I <3 U')],
        ['More XML follows', XML + XML],
        ['no tracks section', '<plist><dict/></plist>'],
        ['no tracks section', plist({ Tracks: [], Other: { Tracks: {} } })],
        ['32 levels', EXPORT_START + '<array>'.repeat(30)],
        ['32 levels', `<plist>${'<a>'.repeat(32)}`],
    ])('a refusal names its cause: %s (%#)', async (cause, content) => {
        const error = await read(content).catch((thrown) => thrown);
        expect(error).toBeInstanceOf(AppError);
        expect(error).toMatchObject({
            title: "This file isn't a library export",
            message: expect.stringContaining(cause),
        });
    });

    test('32 levels are read', async () => {
        const xml = `${EXPORT_START}${'<array>'.repeat(29)}${'</array>'.repeat(29)}${EXPORT_END}`;
        expect((await read(xml)).failures).toHaveLength(1);
    });

    test('a file over 1 GB is refused before any of it is read', async () => {
        const source = { size: 2 ** 30 + 1, read: jest.fn() };
        await expect(readLibraryExport(source, async () => undefined)).rejects.toMatchObject({
            title: 'This export is too big to import',
            message: expect.stringContaining('more than 1 GB'),
        });
        expect(source.read).not.toHaveBeenCalled();
    });

    test('500,000 tracks are read, and one more is refused without reading on', async () => {
        const entries = (count) => EXPORT_START + '<dict/>'.repeat(count);
        expect((await read(entries(500_000) + EXPORT_END)).failures.length).toBe(500_000);
        await expect(read(`${entries(500_001)}</damaged>`)).rejects.toThrow('more than 500,000 tracks');
    });

    test('a playlist of more than 500,000 different tracks is refused', async () => {
        const listed = Array.from({ length: 500_001 }, (_, id) => ({ 'Track ID': id }));
        const xml = plist({ Tracks: {}, Playlists: [{ 'Playlist Items': listed }] });
        await expect(read(xml)).rejects.toThrow('more than 500,000 tracks');
    });

    test.each(['Album', 'Comments'])('%s may hold 1 MB and no more', async (key) => {
        expect((await entryOf({ [key]: 'é'.repeat(MB / 2) })).title).toBe('Tide');
        await expect(entryOf({ [key]: `${'é'.repeat(MB / 2)}x` })).rejects.toThrow('more than 1 MB');
    });

    test.each([
        ['value', '<string>', 'x'],
        ['value in pieces', '<key>', 'x<!---->'],
        ['comment', '<!--', '<a>'],
        ['CDATA section', '<string><![CDATA[', '<a>'],
        ['tag', '<string', ' '],
        ['attribute', '<string a="', 'x'],
        ['instruction', '<?a ', '>'],
    ])('an endless %s is refused soon after its first megabyte', async (_, start, filler) => {
        let reached = 0;
        const xml = EXPORT_START + start + filler.repeat((2 * MB) / filler.length);
        await expect(read(xml, async (bytesRead) => (reached = bytesRead))).rejects.toThrow('more than 1 MB');
        expect(reached).toBeLessThan(1.1 * MB);
    });
});

describe('any export', () => {
    const settings = { seed: 20_240_301, numRuns: 150 };
    const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
    const text = fc.string({ unit: fc.constantFrom(...'aZ &<>"\'#?%+;]é春🌙\u0301\uFFFD\uFEFF\n') });
    const count = fc.integer({ min: 1, max: 2 ** 31 - 1 });
    const fields = fc.record({
        title: text,
        artist: text,
        album: text,
        durationMs: fc.nat(),
        bitRateKbps: orNull(count),
        format: orNull(fc.constantFrom('mp3', 'aac', 'vorbis', 'opus', 'alac', 'flac', 'wav', 'aiff')),
        discNumber: orNull(count),
        trackNumber: orNull(count),
        advisory: fc.constantFrom(null, 'explicit', 'clean'),
        video: fc.boolean(),
        sizeBytes: orNull(fc.maxSafeNat()),
        playCount: fc.nat(),
        cloudId: orNull(count.map(String)),
        ownership: fc.constantFrom(...OWNERSHIPS),
        stars: fc.integer({ min: 0, max: 5 }),
        loved: fc.boolean(),
        speech: fc.boolean(),
        musicPlaylistIds: fc.subarray(['P1', 'P2', 'P3']),
        inCloud: fc.boolean(),
        path: orNull(fc.tuple(fc.constantFrom('/', '/C:/', '//nas/'), text).map((parts) => parts.join(''))),
    });
    const libraries = fc
        .tuple(fc.array(fields, { maxLength: 4 }), fc.nat(), fc.boolean())
        .map(([list, seconds, whole]) => {
            const entries = list.map(({ path, ...entry }) => {
                const location = path && path.normalize('NFC');
                return {
                    ...entry,
                    ...NOT_IN_EXPORTS,
                    location,
                    exactPath: path === location ? null : path,
                    dateAdded: '2020-01-01T00:00:00.000Z',
                };
            });
            const tracks = makeTracks(
                entries.map((entry) => ({
                    ...entry,
                    filePath: entry.location,
                    status: entry.inCloud ? 'cloud' : 'dead',
                })),
            );
            const playlistNames = Object.fromEntries(
                list.flatMap((entry) => entry.musicPlaylistIds).map((id) => [id, `Playlist ${id}`]),
            );
            const xml = exportXml(tracks, { libraryId: 'L1', date: new Date(seconds * 1000).toISOString(), whole });
            return {
                bytes: Buffer.from(xml.trim().replace('>Name<', '>N<!-- > -->a<![CDATA[me]]><')),
                expected: {
                    libraryId: 'L1',
                    exportedAt: seconds,
                    isEntireLibrary: whole,
                    playlistNames,
                    entries,
                    failures: [],
                },
            };
        });

    test('reads as it was written, wherever a read of the file ends', () =>
        fc.assert(
            fc.asyncProperty(libraries, fc.nat(), async ({ bytes, expected }, at) => {
                const padding = Buffer.alloc(256 * 1024 - (at % bytes.length), ' ');
                const library = await read(Buffer.concat([padding, bytes]));
                library.entries.forEach((entry) => entry.musicPlaylistIds.sort());
                expect(library).toEqual(expected);
            }),
            settings,
        ));

    test('gives the same values in chunks of any sizes', () => {
        const scan = (bytes, sizes) => {
            const events = [];
            const visitor = {
                keys: { has: () => true },
                value: (key, value) => events.push([key, value]),
                child: (key, tag) => events.push([key, tag]) && visitor,
                close: () => events.push('close'),
            };
            const scanner = createPlistScanner(visitor);
            for (let at = 0, index = 0; at < bytes.length; index++) {
                scanner.write(new Uint8Array(bytes.subarray(at, (at += sizes[index % sizes.length]))));
            }
            scanner.end();
            return events;
        };
        const chunkSizes = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
        fc.assert(
            fc.property(libraries, chunkSizes, ({ bytes }, sizes) => {
                const whole = scan(bytes, [bytes.length]);
                expect(whole).toContainEqual(['Library Persistent ID', 'L1']);
                expect(scan(Buffer.concat([Buffer.from('\uFEFF'), bytes]), sizes)).toEqual(whole);
            }),
            settings,
        );
    });

    test('is cut off when it ends at any earlier byte', async () => {
        for (const { bytes } of fc.sample(libraries, { ...settings, numRuns: 2 })) {
            for (let length = 1; length < bytes.length; length++) {
                await expect(read(bytes.subarray(0, length))).rejects.toThrow('cut off');
            }
        }
    });
});

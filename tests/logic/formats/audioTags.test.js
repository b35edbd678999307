import fs from 'node:fs';
import * as make from '../../support/audioBytes';
import { tagsOf } from '../../support/audioReading';
import { fixtureAudio, SONG_TAGS } from '../../support/songs';

const { box, filler, join, mp4Data, riffChunk, zeros } = make;
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');
const FRAMES = make.mp3Frames(10);

test.each([
    ['aac.m4a', 'aac'],
    ['adts.aac', 'aac'],
    ['alac.m4a', 'alac'],
    ['cbr-id3v23.mp3', 'mp3'],
    ['flac.ogg', 'flac'],
    ['opus.ogg', 'opus'],
    ['pcm.wav', 'wav'],
    ['tone.flac', 'flac'],
    ['vorbis.ogg', 'vorbis'],
    ['xing-id3v24.mp3', 'mp3'],
])('reads %s', async (name, format) => {
    const { durationMs, bitRateKbps, ...rest } = await tagsOf(fixtureAudio(name));
    expect({ ...rest, durationMs: 2000 }).toEqual({
        ...SONG_TAGS,
        ...{ format, discNumber: null, trackNumber: null, advisory: null },
        ...{ video: false, textMayBeCut: false, damaged: false, mayBeSilence: false },
        ...{ stars: 0, variableBitRate: name.startsWith('xing'), isrc: null, surround: false },
        ...{ version: null, subtitle: null, speech: false },
    });
    expect(Math.abs(durationMs - 2000)).toBeLessThan(200);
    expect(bitRateKbps).toBeGreaterThan(0);
});

test.each([
    ['ID3v1 in Latin-1', '', make.id3v1('Été', 'B', 'C')],
    ['ID3v2.2', make.id3v2(2, { TT2: join('\0Été'), TP1: join('\0B'), TAL: join('\0C\0') }), ''],
    [
        'ID3v2.3 in UTF-16 of both orders',
        make.id3v2(3, { TIT2: join([1], utf16('Été')), TPE1: join([1], utf16('B').swap16()), TALB: join('\0C') }),
        '',
    ],
    [
        'unsynchronised ID3v2.3',
        make.id3v2(3, { TIT2: join([1], utf16('Été')), TPE1: join('\0B'), TALB: join('\0C') }, 0x80),
        '',
    ],
    [
        'ID3v2.4 after cover art, with a blank value',
        make.id3v2(4, {
            APIC: zeros(300),
            TIT2: join([3], Buffer.from('Été')),
            TPE1: join('\0B\0 '),
            TALB: join([2, 0, 67]),
        }),
        '',
    ],
    ['APE before ID3v1', '', join(make.apeTag({ Title: 'Été', ARTIST: 'B' }), make.id3v1('Old', 'Old', 'C'))],
    [
        'ID3v2 over ID3v1, with junk before the audio',
        join(make.id3v2(3, { TIT2: join('\0Été') }), zeros(700)),
        make.id3v1('Old', 'B', 'C'),
    ],
])('an mp3 of constant rate with %s', async (_, before, after) => {
    expect(await tagsOf(before, make.mpegFrames(100), after)).toMatchObject({
        title: 'Été',
        artist: 'B',
        album: 'C',
        durationMs: 2400,
        bitRateKbps: 128,
    });
});

describe('every kind of tag gives the disc, the track, the advisory and all the artists', () => {
    const comments = ['ARTIST=AC/DC', 'artist=B', 'ARTIST=B', 'DISCNUMBER=2/2', 'TrackNumber=03', 'ITUNESADVISORY=1'];
    const id3 = (version) =>
        make.id3v2(version, [
            ['TPE1', join([1], utf16('AC/DC\0'), utf16('B').swap16())],
            ['TPOS', join('\x002/2')],
            ['TRCK', join('\x003/12')],
            ['TXXX', join('\0OTHER\x002')],
            ['TXXX', join([1], utf16('ITUNESADVISORY\0'), utf16('1'))],
        ]);
    const m4a = (advisory) =>
        make.m4aFile({
            seconds: 1,
            items: [
                box('©ART', mp4Data('AC/DC'), mp4Data('B')),
                box('disk', mp4Data([0, 0, 0, 2, 0, 2])),
                box('trkn', mp4Data([0, 0, 0, 3, 0, 12, 0, 0])),
                box('----', box('name', zeros(4), 'ITUNESADVISORY2'), mp4Data('2')),
                advisory,
            ],
        });
    const id3v22 = make.id3v2(2, [
        ['TP1', join('\0AC/DC')],
        ['TP1', join('\0B')],
        ['TPA', join('\x002')],
        ['TRK', join('\x0003')],
        ['COM', join('\0engITUNESADVISORY\x001')],
    ]);
    const appended = make.id3v2(4, { TPE1: join('\0AC/DC\0B') }, 0x10);
    const ape = (artist) => make.apeTag({ Artist: artist, Disc: '2', Track: '3/12', iTunesAdvisory: '4' });

    test.each([
        ['ID3v2.2', join(id3v22, FRAMES)],
        ['ID3v2.3', join(id3(3), FRAMES)],
        ['ID3v2.4', join(id3(4), make.adtsFrames(10))],
        ['ID3v2.4 at the end', join(FRAMES, appended, '3DI', appended.subarray(3, 10), ape('Other'))],
        ['APE', join(FRAMES, ape('AC/DC\0B'))],
        ['FLAC', make.flacFile({ seconds: 1, blocks: [make.flacBlock(4, make.vorbisComments(...comments))] })],
        ['Ogg', make.opusFile({ seconds: 1, comments })],
        ['MP4 with rtng', m4a(box('rtng', mp4Data([4])))],
        ['MP4 with a freeform item', m4a(box('----', box('name', zeros(4), 'ITUNESADVISORY'), mp4Data('1')))],
        ['ID3 in wav', make.wavFile({ audio: filler(100), after: riffChunk('id3 ', id3(3)) })],
    ])('%s', async (_, file) => {
        expect(await tagsOf(file)).toMatchObject({
            artist: 'AC/DC; B',
            discNumber: 2,
            trackNumber: 3,
            advisory: 'explicit',
        });
    });
});

test.each(['ITRK', 'IPRT'])('RIFF INFO gives all the artists, and the track in %s', async (id) => {
    const items = [riffChunk('IART', 'A\0'), riffChunk('IART', 'B\0'), riffChunk(id, '3/12\0')];
    const file = make.wavFile({ audio: filler(100), before: riffChunk('LIST', join('INFO', ...items)) });
    expect(await tagsOf(file)).toMatchObject({ artist: 'A; B', trackNumber: 3 });
});

test.each([
    [' 7 of 12', 7],
    ['0', null],
    ['00/12', null],
    ['/12', null],
    ['A1', 'A1'],
    ['2-03', '2-03'],
    ['1 - Studio', '1 - Studio'],
    ['/12', null],
])('the track number "%s" is %s', async (track, trackNumber) => {
    expect(await tagsOf(make.mp3File({ track }))).toMatchObject({ trackNumber });
});

test.each([
    [0, null],
    [1, 'explicit'],
    [2, 'clean'],
    [3, null],
])('the rating %i is %s', async (rating, advisory) => {
    const file = make.m4aFile({ seconds: 1, items: [box('rtng', mp4Data([rating]))] });
    expect(await tagsOf(file)).toMatchObject({ advisory });
});

test('ID3v1.1 gives the track, but the end of an ID3v1.0 comment does not', async () => {
    const endingIn = (...bytes) => tagsOf(FRAMES, make.id3v1('A', 'B', 'C').subarray(0, 125), bytes, [0]);
    expect([(await endingIn(0, 9)).trackNumber, (await endingIn(65, 66)).trackNumber]).toEqual([9, null]);
});

test("a container's own tag outranks a stray ID3v2 tag, which fills its gaps", async () => {
    const flac = make.flacFile({ seconds: 1, blocks: [make.flacBlock(4, make.vorbisComments('ARTIST=Own'))] });
    const id3 = make.id3v2(3, { TPE1: join('\0Stray'), TIT2: join('\0Title') });
    expect(await tagsOf(id3, zeros(500), flac)).toMatchObject({ artist: 'Own', title: 'Title', format: 'flac' });
});

test.each([
    ['fills its 30 bytes', '', ['x'.repeat(30), 'B', 'C'], true],
    ['is cut after a space', '', [`${'x'.repeat(29)} `, 'B', 'C'], true],
    ['has 29 bytes', '', ['x'.repeat(29), 'B', 'C'], false],
    ['is padded with spaces', '', ['x'.repeat(29), 'B', 'C'].map((text) => text.padEnd(30)), false],
    ['is outranked', make.id3v2(3, { TIT2: join('\0', 'x'.repeat(30)) }), ['x'.repeat(30), 'B', 'C'], false],
])('whether an ID3v1 title that %s may be cut', async (_, before, texts, textMayBeCut) => {
    expect(await tagsOf(before, FRAMES, make.id3v1(...texts))).toMatchObject({ textMayBeCut });
});

test('tags after unsynchronised cover art are read, wherever its blocks divide', async () => {
    for (const shift of ['', 'x']) {
        const tag = make.id3v2(3, { APIC: join(shift, Buffer.alloc(100_000, 0xff)), TIT2: join('\0Aÿ') }, 0x80);
        expect(await tagsOf(tag, FRAMES)).toMatchObject({ title: 'Aÿ', durationMs: 240 });
    }
});

test.each([
    ['video.mp4', true],
    ['theora.ogg', true],
    ['cover-art.m4a', false],
    ['slides.m4a', false],
])('whether %s is a video', async (name, video) => {
    expect(await tagsOf(fs.readFileSync(`tests/fixtures/audio-kinds/${name}`))).toMatchObject({
        video,
        damaged: false,
    });
});

test('a track of chapter pictures is not a video', async () => {
    const file = fs.readFileSync('tests/fixtures/audio-kinds/video.mp4');
    // The audio track's edit list makes room for a reference to track 1, the pictures.
    const edits = file.lastIndexOf('edts') - 4;
    file.set(box('tref', box('chap', make.be32(1), zeros(file.readUInt32BE(edits) - 20))), edits);
    expect(await tagsOf(file)).toMatchObject({ video: false });
});

test.each([
    [1, false],
    [6, true],
])('whether the media kind %i is a video', async (kind, video) => {
    expect(await tagsOf(make.m4aFile({ seconds: 1, items: [box('stik', mp4Data([kind]))] }))).toMatchObject({ video });
});

const flacWith = (...comments) =>
    make.flacFile({ seconds: 1, blocks: [make.flacBlock(4, make.vorbisComments(...comments))] });
const m4aWith = (type, ...parts) => make.m4aFile({ seconds: 1, items: [make.box(type, ...parts)] });
const freeform = (name, text) => m4aWith('----', make.box('name', make.zeros(4), name), make.mp4Data(text));
const withId3v1 = (album, genre) => make.join(make.mp3File(), make.id3v1('Tide', 'Band', album).fill(genre, 127));

const mp3With = (version, ...frames) => join(make.id3v2(version, frames), FRAMES);
const wavWith = (id, text) =>
    make.wavFile({ audio: filler(100), before: riffChunk('LIST', join('INFO', riffChunk(id, text))) });
const popm = (rating, email = 'a@b') => ['POPM', join(email, [0, rating], zeros(4))];
const dataOfKind = (kind, value) => box('data', make.be32(kind), zeros(4), value);

test.each([
    [0, [0]],
    [1, [1, 31]],
    [2, [32, 95]],
    [3, [96, 159]],
    [4, [160, 223]],
    [5, [224, 255]],
])('POPM gives %d stars for %j', async (stars, ratings) => {
    for (const rating of ratings) expect(await tagsOf(mp3With(3, popm(rating)))).toMatchObject({ stars });
});

test.each([
    ['RATING=4', 4],
    ['RATING=1', 1],
    ['RATING=3.5', 3.5],
    ['RATING=10', 0.5],
    ['RATING=80', 4],
    ['RATING=100', 5],
    ['RATING=196', 4],
    ['RATING=0.8', 4],
    ['RATING=1.0', 5],
    ['RATING=0', 0],
    ['RATING=PG-13', 0],
    ['RATE=44100', 0],
    ['FMPS_RATING=1', 5],
    ['FMPS_RATING=0.600000024', 3],
    ['FMPS_Rating=0,7', 3.5],
    ['FMPS_RATING=-1', 0],
    ['RATING:someone.with.a.long.name@example.org=0.4', 2],
])('%s gives %d stars', async (comment, stars) => expect(await tagsOf(flacWith(comment))).toMatchObject({ stars }));

test.each([
    ['POP', mp3With(2, ['POP', join([0, 196])])],
    ['TXXX', mp3With(4, ['TXXX', '\0FMPS_Rating\x000.8'])],
    ['APE', join(FRAMES, make.apeTag({ Rating: '80' }))],
    ['Ogg', make.opusFile({ seconds: 1, comments: ['RATING:BANSHEE=0.8'] })],
    ['IRTD', wavWith('IRTD', '80\0')],
    ['rate as text', m4aWith('rate', mp4Data('80'))],
    ['rate as text of no kind', m4aWith('rate', dataOfKind(0, '80'))],
    ['rate as a byte of no kind', m4aWith('rate', dataOfKind(0, [80]))],
    ['rate as an integer', m4aWith('rate', dataOfKind(21, [80]))],
    ['a freeform item', freeform('FMPS_Rating', '0.8')],
    ['the highest of several frames', mp3With(3, popm(1), popm(196, 'c@d'), popm(64, ''))],
    ['the highest of several tags', join(mp3With(3, popm(1)), make.apeTag({ Rating: '4' }))],
])('%s gives the stars', async (_, file) => expect(await tagsOf(file)).toMatchObject({ stars: 4 }));

test.each([
    ['TSRC', mp3With(3, ['TSRC', '\0GBAAA2700001'])],
    ['TRC', mp3With(2, ['TRC', '\0GB-AAA-27-00001'])],
    ['TXXX', mp3With(4, ['TSRC', '\0unknown'], ['TXXX', '\0ISRC\0gbaaa2700001'])],
    ['APE', join(FRAMES, make.apeTag({ ISRC: 'GBAAA2700001' }))],
    ['a comment that is written twice', flacWith('ISRC=gb-aaa-27-00001', 'ISRC=GBAAA2700001')],
    ['a freeform item', freeform('ISRC', 'GBAAA2700001')],
    ['a freeform item of its own kind', m4aWith('----', box('name', zeros(4), 'ISRC'), dataOfKind(9, 'GBAAA2700001'))],
])('%s gives the ISRC', async (_, file) => expect(await tagsOf(file)).toMatchObject({ isrc: 'GBAAA2700001' }));

test.each([
    [{ isrc: null }, flacWith('ISRC=GBAAA270001')],
    [{ isrc: null }, wavWith('ISRC', 'Compact-Discs')],
    [{ isrc: 'GBAAA2700001; GBAAA2700002' }, flacWith('ISRC=GBAAA2700002', 'ISRC=GBAAA2700001')],
    [{ trackNumber: 1, discNumber: 2 }, flacWith('TRACKNUMBER=1', 'TRACKNUMBER=01/12', 'DISCNUMBER=2;02')],
    [{ trackNumber: '1; 2' }, flacWith('TRACKNUMBER=01', 'TRACKNUMBER=2')],
    [{ advisory: 'explicit', stars: 4 }, flacWith('RATING=80', 'RATING=Explicit')],
    [{ advisory: 'explicit', stars: 0 }, m4aWith('rtng', mp4Data([4]))],
    [{ speech: true }, mp3With(3, ['PCST', zeros(4)])],
    [{ speech: true }, mp3With(2, ['PCS', zeros(4)])],
    [{ version: 'Live', subtitle: 'Part 2' }, flacWith('Version=Live', 'SUBTITLE=Part 2')],
    [{ subtitle: 'Demo' }, make.mp3File({ subtitle: 'Demo' })],
    [{ version: 'Demo' }, make.join(make.id3v2(3, { TXXX: '\0VERSION\0Demo' }), make.mp3File())],
    [{ subtitle: 'Demo' }, make.join(make.mp3File(), make.apeTag({ Subtitle: 'Demo' }))],
    [{ subtitle: 'Demo' }, freeform('SUBTITLE', 'Demo')],
    [{ advisory: 'clean' }, flacWith('RATING=Clean')],
    [{ advisory: null }, flacWith('RATING=1')],
    [{ speech: true }, m4aWith('stik', make.mp4Data([2]))],
    [{ speech: false }, m4aWith('stik', make.mp4Data([1]))],
    [{ speech: true }, m4aWith('gnre', make.mp4Data([0, 102]))],
    [{ speech: true }, m4aWith('©gen', make.mp4Data('Voice Memo'))],
    [{ speech: true }, flacWith('GENRE=Rock', 'GENRE=Spoken Word')],
    [{ speech: true, textMayBeCut: false }, withId3v1('First', 101)],
    [{ speech: false, textMayBeCut: true }, withId3v1('The Complete Recordings, Volum', 17)],
])('reads %j (%#)', async (tags, file) => expect(await tagsOf(file)).toMatchObject(tags));

test.each([
    [
        true,
        'Podcast|Audiobooks|Speech|(183)|Books & Spoken|Hörbuch|Livre audio|Mémo vocal|Audiolibro|Nota de voz|ボイスメモ',
    ],
    [false, 'Rock|(17)|Vocal|Voice|Comedy|1010|Chanson Française'],
])('speech is %s for the genres %s', async (speech, genres) => {
    for (const genre of genres.split('|'))
        expect([genre, (await tagsOf(make.mp3File({ genre }))).speech]).toEqual([genre, speech]);
});

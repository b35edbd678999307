import * as fc from 'fast-check';
import fs from 'node:fs';
import { SEED } from '../../support/arbitraries';
import * as make from '../../support/audioBytes';
import { inspect, tagsOf } from '../../support/audioReading';

const { box, filler, join, noise, zeros } = make;
const RUN = 16 * 1024;
const TAG = make.id3v2(3, { TIT2: join('\0A') });
/** An mp3 frame whose audio begins in the frame before. */
const BORROWING_FRAME = make.mp3Frames(1).fill(9, 4, 5);

/** Each makes a file of about 16,000 bytes a second. */
const BUILDERS = {
    mp3: (seconds) => make.mp3File({ seconds, title: 'A' }),
    flac: (seconds) => make.flacFile({ seconds }),
    m4a: (seconds) => make.m4aFile({ seconds }),
    wav: (seconds) => make.wavFile({ audio: filler(seconds * 16_000) }),
    'mp3 without a header': (seconds) => join(TAG, make.mp3Frames(seconds / 0.024)),
    'flac without a length': (seconds) => make.flacFile({ seconds, declaresLength: false }),
    aac: (seconds) => make.adtsFrames(seconds / 0.032),
    ogg: (seconds) => make.opusFile({ seconds }),
};
const DECLARING = ['mp3', 'flac', 'm4a', 'wav'];
const COMPRESSED = Object.keys(BUILDERS).filter((kind) => kind !== 'wav');

const filled = (file, fill, start, end) => Buffer.from(file).fill(fill, Math.floor(start), end);
const zeroed = (file, start, end) => filled(file, 0, start, end);
const damagedBothWays = async (file) => [
    (await inspect(file)).tags.damaged,
    (await inspect(file, { thorough: true })).tags.damaged,
];

describe.each(DECLARING)('%s', (kind) => {
    const file = BUILDERS[kind](60);

    test.each([0.01, 0.15, 0.5, 0.8])(
        'cut, or filled with zeros or 0xFF, after %d of it reads as its twin, but damaged',
        async (share) => {
            const expected = { ...(await tagsOf(file)), damaged: true };
            expect(await tagsOf(file.subarray(0, file.length * share))).toEqual(expected);
            expect(await tagsOf(zeroed(file, file.length * share))).toEqual({
                ...expected,
                mayBeSilence: kind === 'wav',
            });
            expect(await tagsOf(filled(file, 0xff, file.length * share))).toEqual(expected);
        },
    );

    test('is damaged only when over a second is cut off', async () => {
        const without = async (seconds) => (await tagsOf(file.subarray(0, file.length - seconds * 16_000))).damaged;
        expect([await without(0), await without(0.8), await without(1.2)]).toEqual([false, false, true]);
    });

    test('that is zeros after its headers keeps its length', async () => {
        expect(await tagsOf(zeroed(file, file.indexOf('audio')))).toMatchObject({ damaged: true, durationMs: 60_000 });
    });
});

describe.each(COMPRESSED)('%s', (kind) => {
    test.each([0, 0x55, 0xff])(
        'with a tail of byte %d has the length that it declares or that its size implies',
        async (byte) => {
            const file = BUILDERS[kind](120);
            for (const start of [file.length * 0.15, file.length - RUN]) {
                const { damaged, durationMs } = await tagsOf(filled(file, byte, start));
                expect([damaged, Math.round(durationMs / 1000)]).toEqual([true, 120]);
            }
        },
    );

    test.each([
        ['a small file', 24, false],
        ['a large file that is read through', 120, true],
    ])('16 KB of one byte are found anywhere in %s, and change nothing else', async (_, seconds, thorough) => {
        const file = BUILDERS[kind](seconds);
        const place = fc.integer({ min: file.indexOf('audio') + 2000, max: file.length - RUN });
        await fc.assert(
            fc.asyncProperty(place, fc.oneof(fc.constantFrom(0, 0xff), fc.nat(255)), async (at, byte) => {
                const holed = filled(file, byte, at, at + RUN);
                const { tags, cost } = await inspect(holed, { thorough });
                expect(tags).toEqual({ ...(await inspect(holed, { thorough: !thorough })).tags, damaged: true });
                expect(Math.abs(tags.durationMs - seconds * 1000)).toBeLessThan(200);
                expect(cost.largest).toBeLessThanOrEqual(65_536);
            }),
            { seed: SEED, numRuns: 40 },
        );
    });
});

describe.each(COMPRESSED)('%s that is read through', (kind) => {
    const file = BUILDERS[kind](120);
    const otherSong = kind.startsWith('mp3') ? 'audio/adts.aac' : 'audio-long/song.mp3';
    const isDamaged = async (bytes) => (await inspect(bytes, { thorough: true })).tags.damaged;

    test.each([
        ['noise', noise(64_000)],
        ['text', '<p>Not found.</p>'],
        ['audio of another format', fs.readFileSync(`tests/fixtures/${otherSong}`).subarray(1000)],
    ])('is damaged by 4 s of %s anywhere within it, and keeps its length', async (_, junk) => {
        await fc.assert(
            fc.asyncProperty(fc.integer({ min: 10_000, max: file.length - 90_000 }), async (at) => {
                const { tags } = await inspect(filled(file, junk, at, at + 64_000), { thorough: true });
                expect([tags.damaged, Math.round(tags.durationMs / 1000)]).toEqual([true, 120]);
            }),
            { seed: SEED, numRuns: 8 },
        );
    });

    test('is not damaged by one short gap, but by several that add up', async () => {
        const withGaps = (count) => {
            const holed = Buffer.from(file);
            for (let gap = 1; gap <= count; gap++) holed.set(noise(6000, gap), gap * 100_000);
            return holed;
        };
        expect([await isDamaged(withGaps(1)), await isDamaged(withGaps(15))]).toEqual([false, true]);
    });
});

test.each(['mp3', 'flac', 'm4a', 'ogg'])('junk in place of the first or last 3 s of %s is found', async (kind) => {
    const file = BUILDERS[kind](60);
    for (const at of [file.indexOf('audio'), file.length - 48_000]) {
        const { tags } = await inspect(filled(file, noise(48_000), at, at + 48_000), { thorough: true });
        expect([tags.damaged, Math.round(tags.durationMs / 1000)]).toEqual([true, 60]);
    }
});

test.each([
    ['flac', '\xff\xf8\x7a', 20],
    ['ogg', 'OggS', 2],
])(
    '%s is damaged when 2 s are taken out or stand twice, though all its frames are sound',
    async (kind, marker, count) => {
        const frames = BUILDERS[kind](12).toString('latin1').split(marker);
        const [before, after] = [frames.slice(0, 4 * count), frames.slice(5 * count)];
        for (const between of [[], before.slice(-count)]) {
            expect(await damagedBothWays(join([...before, ...between, ...after].join(marker)))).toEqual([false, true]);
        }
    },
);

test.each(['audio-long/song.mp3', 'audio-long/song.m4a', 'audio-long/song.flac', 'reported/fragmented.m4a'])(
    'the encoded file %s is whole, and damaged with text in a third of it',
    async (name) => {
        const file = fs.readFileSync(`tests/fixtures/${name}`);
        const holed = filled(file, 'Text', file.length * 0.4, Math.floor(file.length * 0.73));
        expect([await damagedBothWays(file), (await damagedBothWays(holed))[1]]).toEqual([[false, false], true]);
    },
);

test('junk in the samples of a fragmented m4a is found though its boxes are sound', async () => {
    const file = fs.readFileSync('tests/fixtures/reported/fragmented.m4a');
    for (let at = file.indexOf('mdat'); at >= 0; at = file.indexOf('mdat', at + 1)) {
        file.fill('Text', at + 4, at - 4 + file.readUInt32BE(at - 4));
    }
    expect(await damagedBothWays(file)).toEqual([false, true]);
});

describe('an m4a', () => {
    const FILES = {
        AAC: fs.readFileSync('tests/fixtures/audio-long/song.m4a'),
        'another codec': make.m4aFile({ seconds: 60, entry: box('ac-3', zeros(28)) }),
    };
    const PARTS = {
        'whole table': (start, end) => [start, end],
        body: (start, end) => [start + 8, end],
        rows: (start, end, type) => [start + (type === 'stsz' ? 20 : 16), end],
    };

    describe.each(Object.keys(FILES))('of %s', (codec) => {
        const file = FILES[codec];

        test('is whole', async () => expect(await damagedBothWays(file)).toEqual([false, false]));

        test.each(['stsz', 'stco', 'stsc', 'stts'])('is damaged by junk or zeros in its %s', async (type) => {
            const start = file.indexOf(type) - 4;
            for (const [part, rangeIn] of Object.entries(PARTS)) {
                for (const junk of [noise(999), 'Text', 0]) {
                    const broken = filled(file, junk, ...rangeIn(start, start + file.readUInt32BE(start), type));
                    expect([part, (await damagedBothWays(broken))[1]]).toEqual([part, true]);
                }
            }
        });

        test('is damaged by one size that leads out of the file', async () => {
            const at = file.indexOf('stsz') + 60;
            expect((await damagedBothWays(filled(file, 0x7f, at, at + 4)))[1]).toBe(true);
        });
    });
});

test.each(['vorbis.ogg', 'opus.ogg', 'flac.ogg'])('a bad byte in the header pages of %s is damage', async (name) => {
    const file = fs.readFileSync(`tests/fixtures/audio/${name}`);
    const second = file.indexOf('OggS', 1);
    const audioStart = file.indexOf('OggS', second + 1);
    // The signature, flags, position, serial number, sequence number, checksum and segments of a page, and its body.
    const places = [0, 5, 6, 14, 18, 22, 26, 27].map((at) => second + at).concat(second - 1, audioStart - 1);
    for (const at of places) {
        const { tags } = await inspect(filled(file, file[at] ^ 0x41, at, at + 1), { thorough: true });
        expect([at, tags.damaged]).toEqual([at, true]);
    }
});

describe('a file that holds only the last 20 s of 60', () => {
    const flacTail = (declaredSeconds) => {
        const file = BUILDERS.flac(60);
        file.writeUInt32BE(declaredSeconds * 48_000, 22);
        return join(file.subarray(0, -600 * 1600), file.subarray(-200 * 1600));
    };
    const oggTail = (codec) => fs.readFileSync(`tests/fixtures/audio-kinds/tail-${codec}.ogg`);

    test.each([
        ['Vorbis', oggTail('vorbis'), 20, false],
        ['Opus', oggTail('opus'), 20, false],
        ['flac in ogg that declares 60 s', oggTail('flac'), 60, true],
        ['flac that declares 60 s', flacTail(60), 60, true],
        ['flac that declares 20 s', flacTail(20), 20, false],
        ['flac that declares no length', flacTail(0), 20, false],
    ])('in %s', async (_, file, seconds, damaged) => {
        expect((await tagsOf(file)).durationMs / 1000).toBeCloseTo(seconds, 0);
        expect(await damagedBothWays(file)).toEqual([damaged, damaged]);
    });
});

test.each([1, 40, 4000])('an ogg that was cut out at second %d has its own length', async (from) => {
    expect(await tagsOf(make.opusFile({ seconds: 20, from }))).toMatchObject({ durationMs: 20_000, damaged: false });
});

test('one zero fewer than 16 KB is not damage', async () => {
    const file = BUILDERS.m4a(24);
    expect(await damagedBothWays(zeroed(file, 100_000, 100_000 + RUN - 1))).toEqual([false, false]);
});

test.each([
    ['whose first frames are zeros', join(TAG, zeroed(make.mp3Frames(1000), 0, 50_000)), 24_000],
    ['whose first frames are 0xFF', join(TAG, filled(make.mp3Frames(1000), 0xff, 0, 50_000)), 24_000],
    ['whose first frames are junk', join(TAG, noise(38_400), Buffer.alloc(900 * 384, BORROWING_FRAME)), 24_000],
    ['that is 0xFF after its tag', join(TAG, Buffer.alloc(5_000_000, 0xff)), 0],
    ['that is zeros after its tag', join(TAG, zeros(5_000_000)), 0],
    ['that is cut within its cover art', make.id3v2(3, { TIT2: join('\0A'), APIC: filler(9000) }).subarray(0, 5000), 0],
])('an mp3 %s is damaged, and keeps its tags', async (_, file, durationMs) => {
    expect(await tagsOf(file)).toMatchObject({ title: 'A', format: 'mp3', damaged: true, durationMs });
});

test('a joined mp3 is damaged when any part is cut', async () => {
    const song = BUILDERS.mp3(30);
    expect(await tagsOf(song, song.subarray(0, 100_000), song)).toMatchObject({ damaged: true, durationMs: 90_000 });
});

test('an Ogg file that ends within a page of several seconds is damaged', async () => {
    const file = join(make.opusFile({ seconds: 0 }), make.oggPages(make.opusPackets(5, 9000), { granule: 48_000 * 5 }));
    expect(await tagsOf(file.subarray(0, 5000))).toMatchObject({ damaged: true, durationMs: 5000 });
});

test('a fragmented m4a has the length that its index declares when cut, or that its size implies when zero-filled', async () => {
    const indexed = fs.readFileSync('tests/fixtures/audio-kinds/indexed-fragments.m4a');
    const { durationMs } = await tagsOf(indexed);
    expect(await tagsOf(indexed.subarray(0, indexed.length / 2))).toMatchObject({ damaged: true, durationMs });

    const tags = await tagsOf(zeroed(fs.readFileSync('tests/fixtures/reported/fragmented.m4a'), 5000));
    expect([tags.damaged, Math.round(tags.durationMs / 1000)]).toEqual([true, 8]);
});

test.each([
    [60, 10, true],
    [60, 9.9, false],
    [4, 2, true],
    [4, 1.9, false],
    [0.5, 0.5, false],
])('whether a wav of %d s that ends in %d s of zeros is damaged', async (seconds, silent, damaged) => {
    const audio = join(filler(Math.round((seconds - silent) * 16_000)), zeros(silent * 16_000));
    expect(await tagsOf(make.wavFile({ audio }))).toMatchObject({ damaged });
});

test.each([0, 0xff])('10 s of byte %d anywhere in a wav are damage, and one sample fewer is not', async (byte) => {
    const file = BUILDERS.wav(400);
    const isDamaged = async (at, length) =>
        (await inspect(filled(file, byte, at, at + length), { thorough: true })).tags.damaged;
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 44, max: file.length - 160_000 }), async (at) => {
            expect([await isDamaged(at, 160_000), await isDamaged(at, 159_998)]).toEqual([true, false]);
        }),
        { seed: SEED, numRuns: 10 },
    );
});

describe('a whole file is not damaged by', () => {
    const padding = zeros(100_000);
    const song = BUILDERS.mp3(12);
    // 4,096 samples of 16 bits in two channels, stored without compression.
    const alac = box('alac', zeros(28), box('alac', zeros(4), make.be32(4096), [0, 16, 0, 0, 0, 2]));
    const silentAlac = Buffer.alloc(20 * (RUN + 4), join([0x20, 0, 2], zeros(RUN), [0xc0]));

    test.each([
        ['silent mp3 frames', make.mpegFrames(3000)],
        ['zeros in its tags', join(make.id3v2(3, { APIC: padding }), song, make.apeTag({ Art: padding }))],
        ['padding around an mp3', join(TAG, padding, song, padding)],
        ['padding between joined mp3 files', join(song, padding, song, TAG, padding, make.mp3Frames(500))],
        [
            'padding in and after FLAC',
            join(make.flacFile({ seconds: 9, blocks: [make.flacBlock(1, padding)] }), padding),
        ],
        ['padding in and after Ogg', join(make.opusFile({ seconds: 9, comments: [padding] }), padding)],
        ['free boxes', join(make.m4aFile({ seconds: 9, padding: box('free', padding) }), box('free', padding))],
        ['unused room in an mdat box', make.m4aFile({ seconds: 9, unused: padding })],
        [
            'uncompressed silence in ALAC',
            make.m4aFile({ seconds: 2, sampleBytes: RUN + 4, entry: alac, audio: silentAlac }),
        ],
        ['pauses of 9 s in a wav', make.wavFile({ audio: Buffer.alloc(500_000, join(zeros(144_000), [1, 1])) })],
        ['the silence of an 8-bit wav', make.wavFile({ audio: Buffer.alloc(500_000, 0x80) })],
        ['the silence of a µ-law wav', make.wavFile({ audio: Buffer.alloc(500_000, 0xff) }).fill(7, 20, 21)],
        [
            'the samples of another AAC profile',
            make.m4aFile({ seconds: 9, entry: make.aacEntry(31), audio: noise(144_000) }),
        ],
        ['0xFF after its audio', join(song, Buffer.alloc(100_000, 0xff))],
        ['cover art that runs past its tag', join(TAG, noise(100_000), make.mp3Frames(500))],
        [
            'a tag after an Ogg stream with no last page',
            join(
                make.opusFile({ seconds: 0 }),
                make.oggPages(make.opusPackets(5, 9000), { granule: 240_000 }),
                make.apeTag({ Art: noise(50_000) }),
            ),
        ],
        ...COMPRESSED.map((kind) => [`junk after ${kind}`, join(BUILDERS[kind](12), noise(100_000))]),
    ])('%s', async (_, file) => {
        expect(await damagedBothWays(file)).toEqual([false, false]);
    });
});

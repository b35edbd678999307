import * as fc from 'fast-check';
import fs from 'node:fs';
import { SEED } from '../../support/arbitraries';
import * as make from '../../support/audioBytes';
import { inspect, tagsOf } from '../../support/audioReading';

const { box, filler, join, zeros } = make;
const RUN = 16 * 1024;
const TAG = make.id3v2(3, { TIT2: join('\0A') });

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

const zeroed = (file, start, end) => Buffer.from(file).fill(0, Math.floor(start), end);
const damagedBothWays = async (file) => [
    (await inspect(file)).tags.damaged,
    (await inspect(file, { thorough: true })).tags.damaged,
];

describe.each(DECLARING)('%s', (kind) => {
    const file = BUILDERS[kind](60);

    test.each([0.01, 0.15, 0.5, 0.8])(
        'cut or zero-filled after %d of it reads as its twin, but damaged',
        async (share) => {
            const expected = { ...(await tagsOf(file)), damaged: true };
            expect(await tagsOf(file.subarray(0, file.length * share))).toEqual(expected);
            expect(await tagsOf(zeroed(file, file.length * share))).toEqual(expected);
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
    test('with a zero tail has the length that it declares or that its size implies', async () => {
        const file = BUILDERS[kind](120);
        for (const start of [file.length * 0.15, file.length - RUN]) {
            const { damaged, durationMs } = await tagsOf(zeroed(file, start));
            expect([damaged, Math.round(durationMs / 1000)]).toEqual([true, 120]);
        }
    });

    test.each([
        ['a small file', 24, false],
        ['a large file that is read through', 120, true],
    ])('16 KB of zeros are found anywhere in %s, and change nothing else', async (_, seconds, thorough) => {
        const file = BUILDERS[kind](seconds);
        const place = fc.integer({ min: file.indexOf('audio') + 2000, max: file.length - RUN });
        await fc.assert(
            fc.asyncProperty(place, async (at) => {
                const holed = zeroed(file, at, at + RUN);
                const { tags, cost } = await inspect(holed, { thorough });
                expect(tags).toEqual({ ...(await inspect(holed, { thorough: !thorough })).tags, damaged: true });
                expect(Math.abs(tags.durationMs - seconds * 1000)).toBeLessThan(200);
                expect(cost.largest).toBeLessThanOrEqual(65_536);
            }),
            { seed: SEED, numRuns: 40 },
        );
    });
});

test('one zero fewer than 16 KB is not damage', async () => {
    const file = BUILDERS.m4a(24);
    expect(await damagedBothWays(zeroed(file, 100_000, 100_000 + RUN - 1))).toEqual([false, false]);
});

test.each([
    ['whose first frames are zeros', join(TAG, zeroed(make.mp3Frames(1000), 0, 50_000)), 24_000],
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
    const file = join(make.opusFile({ seconds: 0 }), make.oggPages(filler(9000), { granule: 48_000 * 5 }));
    expect(await tagsOf(file.subarray(0, 5000))).toMatchObject({ damaged: true, durationMs: 5000 });
});

test('a fragmented m4a has the length that its index declares when cut, or that its size implies when zero-filled', async () => {
    const indexed = fs.readFileSync('tests/fixtures/audio-kinds/indexed-fragments.m4a');
    const { durationMs } = await tagsOf(indexed);
    expect(await tagsOf(indexed.subarray(0, indexed.length / 2))).toMatchObject({ damaged: true, durationMs });

    const filled = await tagsOf(zeroed(fs.readFileSync('tests/fixtures/reported/fragmented.m4a'), 5000));
    expect([filled.damaged, Math.round(filled.durationMs / 1000)]).toEqual([true, 8]);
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
        ['silence within a wav', make.wavFile({ audio: join(filler(100), zeros(500_000), filler(100)) })],
        ['one click in the silent end of a wav', make.wavFile({ audio: join(zeros(450_000), [1, 1], zeros(3000)) })],
    ])('%s', async (_, file) => {
        expect(await damagedBothWays(file)).toEqual([false, false]);
    });
});

import * as fc from 'fast-check';
import fs from 'node:fs';
import { UnreadableAudio } from '../../../src/formats/audioTags/byteWindow';
import { tagReader } from '../../../src/formats/audioTags/tagReader';
import { SEED } from '../../support/arbitraries';
import * as make from '../../support/audioBytes';
import { inspect, tagsOf } from '../../support/audioReading';

const { box, filler, join, noise, zeros } = make;
const FIXTURES = [
    ...['audio', 'audio-kinds'].flatMap((folder) =>
        fs.readdirSync(`tests/fixtures/${folder}`).map((name) => `${folder}/${name}`),
    ),
    ...['fragmented.m4a', 'joined.mp3', 'rf64.wav', 'streamed.flac'].map((name) => `reported/${name}`),
];
const fixture = (name) => fs.readFileSync(`tests/fixtures/${name}`);
const MB = 1_000_000;

const NO_AUDIO = /^No audio was found in the file\. Get a new copy/;
const ENCRYPTED = /^The audio is encrypted.* Import an unprotected copy/;
const unsupported = (name) => new RegExp(`^The file is ${name}.* not a supported format\\. Convert it`);

test.each([
    ['nothing', '', NO_AUDIO],
    ['text', 'Not audio, though it is named .mp3', NO_AUDIO],
    ['noise', noise(200_000), NO_AUDIO],
    ['only zeros', zeros(50_000), NO_AUDIO],
    ['a tag alone', make.id3v2(3, { TIT2: join('\0A') }), NO_AUDIO],
    [
        'an MP4 file that ends before its index',
        fixture('audio/aac.m4a').subarray(0, 3000),
        /^The file is cut short or damaged\. Get a new copy/,
    ],
    ...['enca', 'drms', 'aavd'].map((type) => [
        `${type} audio`,
        make.m4aFile({ seconds: 1, entry: make.aacEntry(2, type) }),
        ENCRYPTED,
    ]),
    [
        'free-format mp3 frames',
        join(make.id3v2(3, {}), ...[0, 1, 2, 3, 4, 5].map((seed) => join([0xff, 0xfb, 0x04, 0], noise(1200, seed)))),
        /^The file is a free-format mp3.* Convert it/,
    ],
    ['WebM', join([0x1a, 0x45, 0xdf, 0xa3], noise(5000)), unsupported('WebM')],
    ['WMA', join([0x30, 0x26, 0xb2, 0x75, 0x8e, 0x66, 0xcf, 0x11], noise(5000)), unsupported('Windows Media')],
    ['AIFF after a tag', join(make.id3v2(3, {}), 'FORM', zeros(4), 'AIFF', noise(5000)), unsupported('AIFF')],
    ['Speex', make.oggPages(join('Speex   ', zeros(72)), { first: true }), unsupported('Ogg without')],
])('a file that holds %s is unreadable', async (_, content, message) => {
    const error = await tagsOf(content);
    expect([error instanceof UnreadableAudio, error.message]).toEqual([true, expect.stringMatching(message)]);
});

test.each(FIXTURES)('an error from any read of %s passes through unchanged', async (name) => {
    const file = fixture(name);
    const error = new RangeError('Cancelled');
    for (let failing = (await inspect(file)).cost.reads; failing > 0; failing--) {
        let reads = 0;
        const read = async (offset, length) => {
            if (++reads === failing) throw error;
            return file.subarray(offset, offset + length);
        };
        await expect(tagReader.read({ size: file.length, read })).rejects.toBe(error);
    }
});

describe('a 100 MB file with 5 MB of cover art costs under 256 KB of reading, whole or zero-filled', () => {
    const art = () => zeros(5 * MB);
    const id3 = () => make.id3v2(3, { APIC: art(), TIT2: join('\0A') });
    const comments = () => [join('METADATA_BLOCK_PICTURE=', art()), 'TITLE=A'];

    test.each([
        ['mp3', () => join(id3(), make.mp3File({ seconds: 6000 }))],
        ['mp3 without a header', () => join(id3(), make.mp3Frames(250_000))],
        [
            'm4a',
            () =>
                make.m4aFile({
                    seconds: 600,
                    sampleBytes: 16_000,
                    items: [box('covr', art()), box('©nam', make.mp4Data('A'))],
                }),
        ],
        [
            'flac',
            () =>
                make.flacFile({
                    seconds: 600,
                    frameBytes: 16_000,
                    blocks: [make.flacBlock(4, make.vorbisComments(...comments()))],
                }),
        ],
        ['wav', () => make.wavFile({ audio: filler(95 * MB), before: make.riffChunk('id3 ', id3()) })],
        ['ogg', () => make.opusFile({ seconds: 6000, comments: comments() })],
    ])('%s', async (format, build) => {
        const file = build();
        const whole = await inspect(file);
        expect([file.length >= 100 * MB, whole.tags.title, whole.tags.damaged]).toEqual([true, 'A', false]);
        expect(whole.cost.bytes).toBeLessThan(256_000);

        const filled = await inspect(file.fill(0, 50 * MB));
        expect(filled.tags.damaged).toBe(true);
        // A wav is read back for 10 s, to tell it from a quiet ending.
        expect(filled.cost.bytes).toBeLessThan(256_000 + (format === 'wav' ? 160_000 : 0));
    });
});

test.each(FIXTURES)('%s, cut and mutated, gives sound tags or is unreadable, at a bounded cost', async (name) => {
    const whole = fixture(name);
    // Headers lie near the ends, and these values make the worst lengths.
    const place = fc.oneof(
        fc.nat(700),
        fc.nat(1200).map((back) => whole.length - 1 - back),
        fc.nat(whole.length - 1),
    );
    const value = fc.oneof(
        fc.constantFrom([0, 0, 0, 0], [0, 0, 0, 1], [255, 255, 255, 255], [127, 255, 255, 255]),
        fc.nat(255).map((byte) => [byte]),
    );
    const damage = fc.tuple(fc.array(fc.tuple(place, value), { maxLength: 12 }), fc.option(place, { freq: 2 }));
    await fc.assert(
        fc.asyncProperty(damage, async ([changes, cut]) => {
            const file = Buffer.from(whole);
            for (const [at, bytes] of changes) Buffer.from(bytes).copy(file, Math.max(0, at));
            const { tags, cost } = await inspect(file.subarray(0, cut ?? file.length));
            expect(cost.largest).toBeLessThanOrEqual(65_536);
            expect(cost.reads).toBeLessThan(200);
            if (tags instanceof UnreadableAudio) return;
            expect(tags).toMatchObject({
                format: expect.any(String),
                damaged: expect.any(Boolean),
                title: expect.any(String),
                artist: expect.any(String),
                album: expect.any(String),
            });
            expect(
                [tags.durationMs, tags.bitRateKbps ?? 0].every((number) => Number.isSafeInteger(number) && number >= 0),
            ).toBe(true);
        }),
        { seed: SEED, numRuns: 400 },
    );
});

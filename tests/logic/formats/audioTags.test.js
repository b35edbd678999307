import * as fc from 'fast-check';
import fs from 'node:fs';
import { UnreadableAudio } from '../../../src/formats/audioTags/byteWindow';
import { tagReader } from '../../../src/formats/audioTags/tagReader';
import { SEED } from '../../support/arbitraries';
import * as make from '../../support/audioBytes';
import { fixtureAudio, SONG_TAGS } from '../../support/songs';

const { be32, join, le32, zeros } = make;
const FIXTURES = fs.readdirSync('tests/fixtures/audio').filter((name) => !name.endsWith('.md'));
const MB = 1_000_000;

/** Reads a file, and says what that cost. */
const inspect = async (file) => {
    const cost = { bytes: 0, reads: 0, largest: 0 };
    const read = async (offset, length) => {
        const bytes = Uint8Array.from(file.subarray(offset, offset + length));
        Object.assign(cost, {
            bytes: cost.bytes + bytes.length,
            reads: cost.reads + 1,
            largest: Math.max(cost.largest, length),
        });
        return bytes;
    };
    return { tags: await tagReader.read({ size: file.length, read }).catch((error) => error), cost };
};
const tagsOf = async (...parts) => (await inspect(join(...parts))).tags;
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

test.each(FIXTURES)('reads %s', async (name) => {
    const { durationMs, bitRateKbps, ...text } = await tagsOf(fixtureAudio(name));
    expect({ ...text, durationMs: 2000 }).toEqual(SONG_TAGS);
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
        'ID3v2.4 after cover art, with two artists',
        make.id3v2(4, {
            APIC: zeros(300),
            TIT2: join([3], Buffer.from('Été')),
            TPE1: join('\0B\0D'),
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
    expect(await tagsOf(before, make.mpegFrames(100), after)).toEqual({
        title: 'Été',
        artist: 'B',
        album: 'C',
        durationMs: 2400,
        bitRateKbps: 128,
    });
});

test.each([
    ['Xing', join('Xing', be32(3), be32(1000), be32(600_000))],
    ['VBRI', join('VBRI', zeros(6), be32(600_000), be32(1000))],
])('a %s header gives the length and the average rate', async (_, header) => {
    expect(await tagsOf(make.mpegFrame(header), make.mpegFrames(9))).toMatchObject({
        durationMs: 24_000,
        bitRateKbps: 200,
    });
});

test.each([
    ['nothing', ''],
    ['text', 'Not audio, though it is named .mp3'],
    ['a tag alone', make.id3v2(3, { TIT2: join('\0A') })],
])('a file that holds %s is unreadable', async (_, content) => {
    expect(await tagsOf(content)).toBeInstanceOf(UnreadableAudio);
});

describe('a 100 MB file with 5 MB of cover art costs under 256 KB of reading', () => {
    const art = () => zeros(5 * MB);
    const boxIn = (file, type) => {
        const start = file.indexOf(type) - 4;
        return file.subarray(start, start + file.readUInt32BE(start));
    };

    test.each([
        ['mp3', () => join(make.id3v2(3, { APIC: art(), TIT2: join('\0Tête-à-tête') }), make.mpegFrames(250_000))],
        [
            'm4a',
            () => {
                const file = fixtureAudio('alac.m4a');
                const movie = join(be32(5 * MB + 8), 'covr', art(), boxIn(file, 'moov').subarray(8));
                return join(
                    boxIn(file, 'ftyp'),
                    be32(95 * MB + 8),
                    'mdat',
                    zeros(95 * MB),
                    be32(movie.length + 8),
                    'moov',
                    movie,
                );
            },
        ],
        [
            'flac',
            () => {
                const file = fixtureAudio('tone.flac');
                return join(file.subarray(0, 42), be32(0x06000000 + 5 * MB), art(), file.subarray(42), zeros(95 * MB));
            },
        ],
        [
            'wav',
            () => {
                const file = fixtureAudio('pcm.wav');
                const tag = make.id3v2(3, { APIC: art(), TIT2: join('\0Tête-à-tête') });
                return join(file.subarray(0, 36), 'data', le32(95 * MB), zeros(95 * MB), 'id3 ', le32(tag.length), tag);
            },
        ],
        [
            'ogg',
            () => {
                const comments = make.vorbisComments(
                    join('METADATA_BLOCK_PICTURE=', art()),
                    Buffer.from('TITLE=Tête-à-tête'),
                );
                return join(
                    make.oggPages(join('OpusHead', [1, 2], zeros(9)), { first: true }),
                    make.oggPages(join('OpusTags', comments)),
                    make.oggPages(zeros(95 * MB), { granule: 48_000 * 600 }),
                );
            },
        ],
    ])('%s', async (_, build) => {
        const file = build();
        const { tags, cost } = await inspect(file);
        expect([file.length >= 100 * MB, tags.title, tags.durationMs > 0]).toEqual([true, 'Tête-à-tête', true]);
        expect(cost.bytes).toBeLessThan(256_000);
    });
});

test.each(FIXTURES)('%s, cut and mutated, gives sound tags or is unreadable, at a bounded cost', async (name) => {
    const whole = fixtureAudio(name);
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
                title: expect.any(String),
                artist: expect.any(String),
                album: expect.any(String),
            });
            expect(
                [tags.durationMs, tags.bitRateKbps ?? 0].every((number) => Number.isSafeInteger(number) && number >= 0),
            ).toBe(true);
        }),
        { seed: SEED, numRuns: 600 },
    );
});

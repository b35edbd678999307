import * as make from '../../support/audioBytes';
import { tagsOf } from '../../support/audioReading';

const { be32, filler, join, le32, mp3File, mp3Frames, zeros } = make;

const art = make.id3v2(3, { APIC: zeros(50_000) });
const endTags = join(make.apeTag({ Title: 'A' }), make.id3v1('A', 'B', 'C'));
const song = mp3File({ seconds: 30 });
const frames = mp3Frames(1250);
const ds64 = make.riffChunk('ds64', join(zeros(8), le32(48_000), zeros(16)));
const longWav = (marker) =>
    make.wavFile({
        marker,
        first: ds64,
        audio: filler(48_000),
        dataSize: 0xffffffff,
        after: make.riffChunk('JUNK', zeros(16_000)),
    });

test.each([
    ['two joined mp3 files', [song, mp3File({ seconds: 30, kbps: 64 })], 60, 96],
    ['joined mp3 files with tags between them', [song, endTags, art, song], 60, 128],
    ['joined mp3 files without headers', [frames, endTags, art, frames], 60, 128],
    ['an mp3 joined to one without a header', [song, frames], 60, 128],
    [
        'an mp3 of variable rate without a header',
        [mp3Frames(125, { kbps: 32 }), mp3Frames(375, { kbps: 256 })],
        12,
        200,
    ],
    ['an mp3 whose rate changes only briefly', [frames, mp3Frames(125, { kbps: 32 }), frames], 63, 123],
    ['an mp3 with junk after its Info frame', [song.subarray(0, 384), filler(30_001), song.subarray(384)], 30, 128],
    ['an mp3 with junk at its end', [song, filler(100_000)], 30, 128],
    ['an mp3 after long padding and junk', [art, zeros(3_000_000), filler(200_000), song], 30, 128],
    ['joined AAC files', [make.adtsFrames(500), endTags, art, make.adtsFrames(500, 256)], 32, 96],
    ['a FLAC file without a length', [make.flacFile({ seconds: 300, declaresLength: false }), endTags], 300, 128],
    ['chained Ogg files', [make.opusFile({ seconds: 10 }), make.opusFile({ seconds: 5, serial: 8 })], 15, 129],
    ['RF64', [longWav('RF64')], 3, 128],
    ['BW64', [longWav('BW64')], 3, 128],
    ...[0, 0x7fff0000, 0x7fffffff, 0xffffffff].map((dataSize) => [
        `a streamed wav that declares ${dataSize} bytes`,
        [make.wavFile({ audio: filler(48_000), dataSize })],
        3,
        128,
    ]),
])('measures %s', async (_, parts, seconds, bitRateKbps) => {
    expect(await tagsOf(...parts)).toMatchObject({ durationMs: seconds * 1000, bitRateKbps, damaged: false });
});

describe.each([
    ['Xing', join('Xing', be32(3), be32(1000), be32(600_000))],
    ['VBRI', join('VBRI', zeros(6), be32(600_000), be32(1000))],
])('a %s header gives the length and the average rate', (_, header) => {
    test.each([
        ['a few frames', mp3Frames(9)],
        ['junk', filler(600_000 - 384)],
        ['nothing', ''],
    ])('when %s follows it', async (_, rest) => {
        expect(await tagsOf(make.mpegFrame(header), rest)).toMatchObject({
            durationMs: 24_000,
            bitRateKbps: 200,
            damaged: true,
        });
    });
});

test('a Xing header whose byte count includes the cover art does not make the file damaged', async () => {
    const header = make.mpegFrame(join('Xing', be32(3), be32(1250), be32(art.length + 384 + frames.length)));
    expect(await tagsOf(art, header, frames)).toMatchObject({ durationMs: 30_000, bitRateKbps: 128, damaged: false });
});

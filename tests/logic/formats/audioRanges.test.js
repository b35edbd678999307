import fs from 'node:fs';
import * as make from '../../support/audioBytes';
import { audioOf } from '../../support/audioReading';

const { box, filler, join, noise, zeros } = make;
const id3 = (art) => make.id3v2(3, { APIC: art });
const endTags = (art) => join(make.apeTag({ Art: art }), make.id3v1('A', 'B', 'C'));

describe.each([
    ['mp3', (art) => join(id3(art), make.mp3File({ seconds: 12 }), endTags(art))],
    ['mp3 without a header', (art) => join(id3(art), zeros(art.length), make.mp3Frames(500), endTags(art))],
    ['aac', (art) => join(id3(art), make.adtsFrames(375), endTags(art))],
    ['m4a', (art) => make.m4aFile({ seconds: 12, items: [box('covr', art)], unused: zeros(art.length) })],
    ['flac', (art) => join(make.flacFile({ seconds: 12, blocks: [make.flacBlock(6, art)] }), endTags(art))],
    ['ogg', (art) => make.opusFile({ seconds: 12, comments: [art], serial: art.length })],
    ['wav', (art) => make.wavFile({ audio: filler(192_000), after: make.riffChunk('id3 ', id3(art)) })],
])('the audio bytes of %s', (_, build) => {
    const file = build(noise(10));

    test('are the same whatever its tags', async () => {
        const audio = await audioOf(file);
        expect(Math.round(audio.length / 16_000)).toBe(12);
        expect(audio.equals(await audioOf(build(noise(200_000))))).toBe(true);
    });

    test('differ, but are as many, in a copy with a hole', async () => {
        const audio = await audioOf(file);
        for (let at = 90_000; at < 110_000; at += 2000) {
            const holed = await audioOf(Buffer.from(file).fill(noise(3000), at, at + 3000));
            expect([holed.length, holed.equals(audio)]).toEqual([audio.length, false]);
        }
    });
});

test('an Info frame is not audio', async () => {
    expect((await audioOf(make.mp3File({ seconds: 12 }))).equals(make.mp3Frames(500))).toBe(true);
});

test('two Ogg packets give the same bytes on one page as on two', async () => {
    const [head, first, second] = [make.opusFile({ seconds: 0 }), noise(100, 1), noise(200, 2)];
    const last = { granule: 1920, last: true };
    const apart = join(
        make.oggPages(first, { granule: 960, sequence: 2 }),
        make.oggPages(second, { ...last, sequence: 3 }),
    );
    const together = join(make.oggPages(first, { ...last, sequence: 2 }).subarray(0, 26), [2, 100, 200], first, second);
    for (const pages of [apart, together])
        expect(await audioOf(join(head, pages))).toEqual(join(first, second, [100, 200]));
});

test('the boxes of a fragmented m4a are not audio', async () => {
    const file = fs.readFileSync('tests/fixtures/reported/fragmented.m4a');
    const audio = await audioOf(file);
    expect([audio.length > file.length / 2, audio.includes('moof')]).toEqual([true, false]);
});

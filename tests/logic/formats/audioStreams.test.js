import fs from 'node:fs';
import * as make from '../../support/audioBytes';
import { tagsOf } from '../../support/audioReading';

const { be32, box, join, mp3Frames, zeros } = make;
const CHANNELS = 'tests/fixtures/audio-channels';

describe('surround', () => {
    // Each name starts with the count of channels that ffmpeg was given. Three and four need a program config element.
    test.each(fs.readdirSync(CHANNELS))('of %s', async (name) => {
        expect(await tagsOf(fs.readFileSync(`${CHANNELS}/${name}`))).toMatchObject({
            surround: parseInt(name, 10) > 2,
            damaged: false,
        });
    });

    const bits = (text) =>
        text
            .replaceAll(' ', '')
            .padEnd(96, '0')
            .match(/.{8}/g)
            .map((byte) => parseInt(byte, 2));
    const aacWith = (config) => {
        const esds = box('esds', zeros(4), [3, 32, 0, 0, 0, 4, 27, 0x40], zeros(12), [5, 12], bits(config));
        return make.m4aFile({ seconds: 1, entry: box('mp4a', zeros(16), [0, 2], zeros(10), esds) });
    };
    /** A program config element with front channels alone, and a matrix mixdown. */
    const program = (count, elements) => `0000 01 0011 ${count} 0000 0000 00 000 0000 0 0 1111 ${elements}`;

    test.each([
        ['a program of one pair', `00010 0011 0000 000 ${program('0001', '10000')}`, false],
        ['a program of two single channels', `00010 0011 0000 000 ${program('0010', '00000 00001')}`, false],
        ['a program of a single channel and a pair', `00010 0011 0000 000 ${program('0010', '00000 10000')}`, true],
        ['HE-AAC with such a program', `00101 0110 0000 0011 00010 000 ${program('0010', '00000 10000')}`, true],
        ['a rate that is spelled out, in stereo', `00010 1111 ${'1'.repeat(24)} 0010`, false],
        ['xHE-AAC in 5.1', '11111 001010 0011 0110', true],
    ])('of AAC with %s', async (_, config, surround) => {
        expect(await tagsOf(aacWith(config))).toMatchObject({ surround });
    });

    test('of a wav', async () => {
        expect(await tagsOf(make.wavFile({ audio: make.filler(100) }).fill(3, 22, 23))).toMatchObject({
            surround: true,
        });
    });
});

describe.each([
    ['short', 50],
    ['long', 1000],
])('whether the bit rate of a %s mp3 is variable', (_, count) => {
    const steady = mp3Frames(2 * count);
    const varied = join(mp3Frames(count, { kbps: 96 }), mp3Frames(count, { kbps: 160 }));
    const counts = [be32(2 * count), be32(384 + steady.length)];
    const header = (code) => make.mpegFrame(join(code, be32(3), ...counts));
    const vbri = make.mpegFrame(join('VBRI', zeros(6), counts[1], counts[0]));

    test.each([
        ['varied frames', [varied], true],
        ['varied frames after a Xing header', [header('Xing'), varied], true],
        ['varied frames after a VBRI header', [vbri, varied], true],
        ['steady frames', [steady], false],
        ['steady frames after an Info header', [header('Info'), steady], false],
        ['steady frames after a Xing header', [header('Xing'), steady], true],
        ['two steady files joined', [header('Info'), steady, make.mp3File({ kbps: 64 })], false],
    ])('with %s', async (_, parts, variableBitRate) => {
        expect(await tagsOf(...parts)).toMatchObject({ variableBitRate, damaged: false });
    });
});

import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { inspect } from '../../support/audioReading';
import { filesUnder } from '../../support/songs';

const REPORTED = 'tests/fixtures/reported';
const SAMPLES = '../shared/samples/audio';
const MUST_STAY = '../shared/samples/must-stay';
const CUT_SAMPLES = [
    'mm-bug-utf16bom-encoding.mp3',
    'mm-id3-multi-02.mp3',
    'mm-issue-362.apev1.mp3',
    'tinytag-test.m4a',
];
const sampleTest = fs.existsSync(SAMPLES) ? test : test.skip;
const mustStayTest = fs.existsSync(MUST_STAY) ? test : test.skip;

const expectedIn = (folder) => Object.entries(JSON.parse(fs.readFileSync(`${folder}/expected.json`)));

/** Also checks that reading the file through gives the same. */
const read = async (path) => {
    const stored = fs.readFileSync(path);
    const file = path.endsWith('.gz') ? gunzipSync(stored) : stored;
    const { tags } = await inspect(file);
    expect((await inspect(file, { thorough: true })).tags).toEqual(tags);
    return tags;
};

/** The fields that are not as expected, allowing for the ways in which readers differ on a length and a rate. */
const wrongFields = (tags, expected) => {
    const tolerance = {
        durationMs: Math.max(160, expected.durationMs / 50),
        bitRateKbps: Math.max(3, expected.bitRateKbps / 10),
    };
    return Object.entries(expected)
        .filter(([field, value]) =>
            field in tolerance ? !(Math.abs(tags[field] - value) <= tolerance[field]) : tags[field] !== (value ?? ''),
        )
        .map(([field]) => [field, tags[field]]);
};

test.each(expectedIn(REPORTED).filter(([, { track }]) => track))('reads %s', async (name, { track }) => {
    expect(wrongFields(await read(`${REPORTED}/${name}`), track)).toEqual([]);
});

test('of the reported files, only the cut and zero-filled ones are damaged', async () => {
    const damaged = [];
    for (const name of filesUnder(REPORTED).filter((name) => !/\.(xml|json)$/.test(name))) {
        if ((await read(`${REPORTED}/${name}`)).damaged !== false) damaged.push(name);
    }
    expect(damaged).toEqual(['cut-off-download/a-cut.mp3', 'cut-off-flac/a-cut.flac', 'zero-filled/a-zeros.mp3']);
});

sampleTest('the sample audio files give their tags, and only the cut ones are damaged', async () => {
    for (const [name, expected] of expectedIn(SAMPLES)) {
        // The listing has the first of this file's artists.
        const artists = name === 'mm-id3v2.4.mp3' ? { artist: 'Explo; ions; nodejsftws' } : {};
        const wanted = { ...expected, ...artists, damaged: CUT_SAMPLES.includes(name) };
        expect([name, wrongFields(await read(`${SAMPLES}/${name}`), wanted)]).toEqual([name, []]);
    }
});

mustStayTest('of the files that must stay none is damaged, and only the encrypted one is refused', async () => {
    const faults = [];
    for (const name of filesUnder(MUST_STAY).filter((name) => !/\.(xml|json)$/.test(name))) {
        const tags = await read(`${MUST_STAY}/${name}`);
        if (tags.damaged !== false) faults.push([name, tags.message]);
    }
    expect(faults).toEqual([['encrypted-m4a/download.m4a', expect.stringContaining('encrypted')]]);
});

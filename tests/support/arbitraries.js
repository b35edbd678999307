import * as fc from 'fast-check';
import { CRITERIA } from '../../src/types/search';
import { makeTracks } from './tracks';

export const SEED = 20270106;

const WORDS = [
    'Tide',
    'side',
    'Straße',
    'İst',
    'ışık',
    'Οδός',
    'Café',
    'cafe',
    'が',
    '한글',
    'ﬁre',
    '𐐀𐐁',
    'ᾳ',
    '丽',
    '\u{2f800}',
    '♪',
    '\u0301',
    '',
];
const RETYPINGS = [
    (text) => text,
    (text) => text,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
    (text) => text.toLocaleUpperCase('tr'),
    (text) => text.normalize('NFD'),
    (text) => `${text.replace(' ', ' \u200b ')}\u00ad`,
    (text) => ` ${text.replace(' ', '\u00a0\t')}\u3000`,
];

const retyped = (texts) =>
    fc.tuple(fc.constantFrom(...texts), fc.constantFrom(...RETYPINGS)).map(([text, retype]) => retype(text));
const fewPhrases = fc.array(
    fc.array(fc.constantFrom(...WORDS), { maxLength: 2 }).map((words) => words.join(' ')),
    { minLength: 1, maxLength: 3 },
);

/** Few distinct names, retyped many ways, at close lengths: most libraries hold groups and near misses. */
export const libraries = fc
    .tuple(fewPhrases, fewPhrases, fewPhrases)
    .chain(([titles, artists, albums]) =>
        fc.array(
            fc.record({
                title: retyped(titles),
                artist: retyped(artists),
                album: retyped(albums),
                durationMs: fc.oneof(
                    fc.constantFrom(0, 200_000, 202_000, 202_001, 204_000),
                    fc.integer({ min: 198_000, max: 212_000 }),
                ),
                playCount: fc.nat(3),
                status: fc.constantFrom('dead', 'cloud'),
            }),
            { maxLength: 40, size: 'max' },
        ),
    )
    .map(makeTracks);

export const searchOptions = fc.record({
    criteria: fc.subarray([...CRITERIA], { minLength: 1 }),
    toleranceSec: fc.nat(10),
    caseSensitive: fc.boolean(),
    skipIntentional: fc.constant(true),
});

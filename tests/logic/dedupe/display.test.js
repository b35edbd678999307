import * as fc from 'fast-check';
import { markCaseDifferences } from '../../../src/dedupe/caseMarks';
import { layOutMatches, placeOfRow } from '../../../src/dedupe/dupeRows';
import { findMatches } from '../../../src/dedupe/findMatches';
import { IMPORT_ORDER, sortTracks } from '../../../src/dedupe/trackOrder';
import { DEFAULT_SEARCH } from '../../../src/types/search';
import { sortInSteps } from '../../../src/utils/steps';
import { SEED } from '../../support/arbitraries';
import { finish, makeTracks } from '../../support/tracks';

test.each([
    [
        ['Song A', 'song a'],
        ['[S]ong [A]', '[s]ong [a]'],
    ],
    [
        ['Straße x', 'STRASSE x'],
        ['S[traße] x', 'S[TRASSE] x'],
    ],
    [
        ['Maße am See', 'Masse am see'],
        ['Ma[ß]e am [S]ee', 'Ma[ss]e am [s]ee'],
    ],
    [
        ['ﬁre', 'Fire', 'fire'],
        ['[ﬁ]re', '[Fi]re', '[fi]re'],
    ],
    [
        ['İz', 'iz'],
        ['[İ]z', '[i]z'],
    ],
    [
        ['Αγάπη', 'ΑγΑπη'],
        ['Αγ[ά]πη', 'Αγ[Α]πη'],
    ],
    [
        ['𐐀𐐩', '𐐨𐐩'],
        ['[𐐀]𐐩', '[𐐨]𐐩'],
    ],
    [
        [' Cafe\u0301  Noir', 'Café noir'],
        ['Café [N]oir', 'Café [n]oir'],
    ],
    [
        ['Same', 'Same '],
        ['Same', 'Same'],
    ],
])('marks the letters that differ in case among %j', (spellings, expected) => {
    const runsOf = markCaseDifferences(spellings);
    const drawn = (text) =>
        runsOf(text)
            .map((run) => (run.differs ? `[${run.text}]` : run.text))
            .join('');
    expect(spellings.map(drawn)).toEqual(expected);
});

test('sorts text without regard to case or accents, and keeps ties in import order', () => {
    const tracks = makeTracks(['zebra', 'Été', 'apple', 'ETE', 'Fox'].map((title) => ({ title })));
    const titles = (descending) => finish(sortTracks(tracks, { field: 'title', descending })).map(({ title }) => title);
    expect(titles(false)).toEqual(['apple', 'Été', 'ETE', 'Fox', 'zebra']);
    expect(titles(true)).toEqual(['zebra', 'Fox', 'Été', 'ETE', 'apple']);
});

test("the pausable sort equals the engine's stable sort", () => {
    const items = fc.sample(fc.nat(500), { seed: SEED, numRuns: 20_001 }).map((key, index) => ({ key, index }));
    const compare = (a, b) => a.key - b.key;
    expect(finish(sortInSteps(items, compare))).toEqual([...items].sort(compare));
});

test('a row keeps its place across the switch, or gives it to the next group', () => {
    const tracks = makeTracks(['a', 'A', 'b', 'b', 'c', 'C', 'd', 'd'].map((title) => ({ title })));
    const lists = finish(layOutMatches(finish(findMatches(tracks, DEFAULT_SEARCH, new Set())), IMPORT_ORDER));
    const heldAt = (key) =>
        lists.respectingCase[
            placeOfRow(
                lists.respectingCase,
                lists.ignoringCase.find((row) => row.key === key),
            )
        ].key;
    expect(['t3', 't7', 't5', 't0/group'].map(heldAt)).toEqual(['t3', 't7', 't6/group', 't2/group']);
    expect(lists.caseOnly.map(({ key }) => key)).toEqual(['t0/group', 't0', 't1', 't4/group', 't4', 't5']);
});

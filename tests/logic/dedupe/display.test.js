import * as fc from 'fast-check';
import { aroundDifferences, findCaseDifferences } from '../../../src/dedupe/matching/caseDifferences';
import { findMatches } from '../../../src/dedupe/matching/findMatches';
import { findAnchor, layOutMatches } from '../../../src/dedupe/views/dupeRows';
import { ALL_GROUPS, groupsInView, placesIn } from '../../../src/dedupe/views/groupView';
import { IMPORT_ORDER, sortTracks } from '../../../src/dedupe/views/trackOrder';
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
])('finds the letters that differ in case among %j', (spellings, expected) => {
    const runsOf = findCaseDifferences(spellings);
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
    const layout = finish(layOutMatches(finish(findMatches(tracks, DEFAULT_SEARCH, new Set())), IMPORT_ORDER));
    const [ignoring, respecting] = [false, true].map((setting) =>
        layout.rowsOf(groupsInView(layout.matches, setting, ALL_GROUPS).listed),
    );
    const placeOf = placesIn('all', true);
    const heldAt = (key) => {
        const row = ignoring.find((one) => one.key === key);
        return respecting[findAnchor(respecting, { row, place: placeOf(row.group), offset: 0 }, placeOf).index].key;
    };
    expect(['t3', 't7', 't5', 't0/group'].map(heldAt)).toEqual(['t3', 't7', 't6/group', 't2/group']);
});

test.each([
    [' ETE', ['Tide']],
    ['tideband', []],
    ['first ete', []],
    ["Guns N' Roses", ['Patience']],
    ['don’t', ["Don't Go"]],
    ['Queen Bohemian', ['Bohemian Rhapsody']],
    ['queen', ['Bohemian Rhapsody', 'Dancing Queen']],
    ['"queen"', ['Bohemian Rhapsody']],
    ['“Queen” rhap', ['Bohemian Rhapsody']],
    ['"queen" abba', []],
    ['"dancing q', ['Dancing Queen']],
    ['12" mix', ["Don't Go"]],
    ['""', ['Tide', 'Patience', 'Bohemian Rhapsody', 'Dancing Queen', "Don't Go"]],
])('the text box shows a group when one member holds all of %j', (text, titles) => {
    const songs = [
        { title: 'Patience', artist: 'Guns N’ Roses' },
        { title: 'Bohemian Rhapsody', artist: 'Queen' },
        { title: 'Dancing Queen', artist: 'ABBA' },
        { title: "Don't Go", album: 'The 12" Mixes' },
    ];
    const tracks = makeTracks([{}, { album: 'Été' }, ...songs, ...songs]);
    const matches = finish(findMatches(tracks, { criteria: ['title'], toleranceSec: 2 }, new Set()));
    const { listed } = groupsInView(matches, true, { scope: 'all', text });
    expect(listed.map(({ members }) => members[0].title)).toEqual(titles);
});

test('a long text is shortened around its differences, never across one', () => {
    const long = 'Word '.repeat(80);
    const runs = aroundDifferences(
        findCaseDifferences([`${long}(Live) ${long}`, `${long}(live) ${long}`])(`${long}(Live) ${long}`),
    );
    expect(runs.map(({ text }) => text)).toEqual([
        'Word Word Word Word Word… Word Word (',
        'L',
        'ive) Word Word Word Word Word Word W…',
    ]);
});

import * as fc from 'fast-check';
import { capitalisationRanks } from '../../../src/dedupe/judging/capitalisation';
import { createRanking } from '../../../src/dedupe/judging/keepers';
import { makeTracks } from '../../support/tracks';

const FIELDS = ['title', 'artist', 'album'];
const RULE = { position: 1, field: 'capitalisation', direction: 'max' };

const rankingOf = (library, criteria = FIELDS) =>
    createRanking({ picks: [], rules: [RULE], criteria }, new Set(), library);

/** The index of the winner, or 'tie', which must be the same in both orders. */
const winnerOf = (list, { elsewhere = [], criteria } = {}) => {
    const members = makeTracks(list);
    const { chooseKeeper } = rankingOf([...members, ...makeTracks(elsewhere)], criteria);
    const [forwards, backwards] = [members, [...members].reverse()]
        .map(chooseKeeper)
        .map(({ track, chosenBy }) => (chosenBy === RULE ? members.indexOf(track) : chosenBy));
    expect(backwards).toBe(forwards);
    return forwards;
};

describe.each(
    Object.entries({
        'plain words': [
            ['Let It Be', 'LET IT BE', 'let it be', 'Let it be'],
            ['Hey Jude', 'hEY jUDE', 'Hey jude', 'HeY Jude'],
            ['Go', 'GO', 'go'],
            ['Tide (Live)', 'Tide (LIVE)', 'TIDE (Live)', 'Tide (live)'],
            ['Water', 'WAter', 'WatEr'],
            ['Born in the USA', 'Born in the Usa', 'BORN IN THE USA'],
            ['Tide - EP', 'Tide - Ep', 'TIDE - EP'],
        ],
        'small words': [
            ['The Taste of Ink', 'The Taste Of Ink', 'the Taste of Ink', 'The taste of ink', 'THE TASTE OF INK'],
            ['Bring Me to Life', 'Bring Me To Life'],
            ['Carry On', 'Carry on'],
            ['...And Justice for All', '...and Justice for All', '...And Justice For All'],
            ['Carry On (In the Rain)', 'Carry on (In the Rain)', 'Carry On (in the Rain)'],
            ['Tide: The Return – A Sequel', 'Tide: the Return – A Sequel', 'Tide: The Return – a Sequel'],
            ["Livin' on a Prayer", "Livin' On a Prayer"],
            ['Me, Myself, and I', 'Me, Myself, And I', 'Me, Myself, and i'],
            ["Hold On, I'm Comin'", "Hold on, I'm Comin'"],
            ['Dream On / The End', 'Dream on / The End', 'Dream On / the End'],
            ['Theme From "The Tide"', 'Theme From "the Tide"'],
            ['Tide (feat. Ebb)', 'Tide (Feat. Ebb)'],
            ['Tide vs. Ebb', 'Tide Vs. Ebb'],
            ['Ft. Tide', 'ft. Tide'],
            ['No Mean Feat', 'No Mean feat'],
            ['Tide (Feat. The Band)', 'Tide (Feat. the Band)'],
            ['Mr. and Mrs. Tide', 'Mr. And Mrs. Tide', 'MR. and MRS. Tide'],
            ['Jack-in-the-Box', 'Jack-In-The-Box', 'Jack-in-the-box'],
            ['Drive-In Saturday', 'Drive-in Saturday'],
            ['Sonata in A Minor', 'Sonata in a Minor', 'Sonata In A Minor'],
            ['John A. Tide', 'John a. Tide'],
        ],
        initials: [
            ['Part II', 'Part Ii', 'Part ii', 'PART II'],
            ['XIV', 'Xiv'],
            ['Club Mix', 'Club MIx', 'CLUB MIX'],
            ['T.N.T.', 'T.n.t.', 't.n.t.'],
            ['AC/DC', 'Ac/dc', 'Ac/Dc'],
            ['Either/Or', 'EITHER/OR', 'Either/or'],
            ['ZZ Top', 'Zz Top', 'ZZ TOP'],
            ['MGMT', 'Mgmt'],
            ['Rhythm', 'RHYTHM'],
            ['Små', 'SMÅ'],
            ['St. Tide', 'ST. Tide'],
            ['Hmm', 'HMM'],
            ['Shh', 'SHH'],
        ],
        digits: [
            ['The 2nd Law', 'The 2Nd Law', 'The 2ND Law'],
            ["80s and 90's", "80S and 90's", "80s and 90'S"],
            ['4U', '4u'],
            ['UB40', 'Ub40'],
            ['2Pac', '2pac', '2PAC'],
        ],
        'capitals within a word': [
            ["It's Time", "It'S Time"],
            ['I’ll Go', 'I’Ll Go', 'I’LL Go', 'i’ll Go'],
            ["C'mon", "C'Mon"],
            ["L'Amour", "L'amour", "L'AMOUR"],
            ["L'Eau", "L'eau"],
            ["O'Neil", "O'neil"],
            ['McDonald', 'Mcdonald', 'McDONALD', 'MCDONALD'],
            ['DeBarge', 'Debarge'],
            ['iPod', 'Ipod', 'IPod', 'IPOD', 'ipod'],
            ['P!nk', 'P!Nk', 'P!NK'],
            ['A$AP Rocky', 'A$ap Rocky', 'A$Ap Rocky'],
        ],
        'other scripts': [
            ['Straße', 'STRAßE', 'STRASSE', 'straße'],
            ['İstanbul', 'İSTANBUL', 'i̇stanbul'],
            ['Été', 'e\u0301te\u0301', 'E\u0301TE\u0301'],
            ['Αγάπη μου', 'ΑΓΑΠΗ ΜΟΥ', 'αγάπη μου'],
            ['Белая зима', 'БЕЛАЯ ЗИМА', 'белая Зима', 'Белая ЗИма'],
            ['01 Зима', '01 зима'],
            ['四季 (Live)', '四季 (LIVE)', '四季 (live)'],
            ['四季Love', '四季love', '四季LOVE'],
        ],
    }),
)('%s', (_, rows) => {
    test.each(rows.flatMap(([best, ...others]) => others.map((other) => [best, other])))('%s beats %s', (...titles) => {
        expect(winnerOf(titles.map((title) => ({ title })))).toBe(0);
    });
});

test.each([
    ['Белая зима', 'Белая Зима'],
    ['LET IT BE', 'let it be'],
    ['Let It Be', ' Let\u00a0It  B\u200be'],
    ['四季', '四'],
])('%s ties with %s', (...titles) => {
    expect(winnerOf(titles.map((title) => ({ title })))).toBe('tie');
});

test('artist comes before album and album before title, where chosen', () => {
    const list = [
        { artist: 'Band', album: 'first', title: 'tide' },
        { artist: 'band', album: 'First', title: 'tide' },
        { artist: 'band', album: 'first', title: 'Tide' },
    ];
    expect(winnerOf(list)).toBe(0);
    expect(winnerOf(list, { criteria: ['title', 'album'] })).toBe(1);
    expect(winnerOf(list, { criteria: ['title', 'duration'] })).toBe(2);
    expect(winnerOf(list, { criteria: ['duration'] })).toBe('tie');
});

test.each(['artist', 'album'])('the %s that is commonest outside the group wins, however it is spaced', (field) => {
    const spelled = (...texts) => texts.map((text) => ({ [field]: text }));
    expect(winnerOf(spelled('Abba', 'Abba', 'ABBA'), { elsewhere: spelled('ABBA ') })).toBe(2);
    expect(winnerOf(spelled('Abba', 'ABBA'), { elsewhere: spelled('ABBA', 'Abba', ' ABBA') })).toBe(1);
    expect(winnerOf(spelled('Abba', 'ABBA', 'ABBA'), { elsewhere: spelled('ABBA', 'Abba') })).toBe(0);
    expect(winnerOf(spelled('', 'abba'), { elsewhere: spelled('', ' ') })).toBe(1);
});

test('the rest of the library has no say in a title', () => {
    expect(winnerOf([{ title: 'TIDE' }, { title: 'Tide' }], { elsewhere: [{ title: 'TIDE' }] })).toBe(1);
});

test('the library is not read for a field that the members spell alike, and is counted once for one that differs', () => {
    const read = jest.fn(() => 'Band');
    const library = [Object.defineProperty(makeTracks([{}])[0], 'artist', { get: read })];
    const rankAll = (list) => {
        const members = makeTracks(list);
        for (const rank of capitalisationRanks(FIELDS, library)) members.forEach((track) => rank(track, members));
        return read.mock.calls.length;
    };
    expect(rankAll([{ title: 'TIDE' }, { artist: 'Band ' }])).toBe(0);
    const reads = rankAll([{}, { artist: 'BAND' }]);
    expect(reads).toBeGreaterThan(0);
    expect(rankAll([{}, { artist: 'band' }])).toBe(reads);
});

test('order matters only in a tie, and earlier groups do not matter at all', () => {
    const words = fc.constantFrom('the', 'of', 'tide', "it's", 'ii', 'ac/dc', '2nd', '(live)', '-', 'зима', 'straße');
    const spellingOf = (text) => fc.mixedCase(fc.constant(text));
    const libraries = fc
        .array(
            fc.array(words, { maxLength: 4 }).map((list) => list.join(' ')),
            { minLength: 3, maxLength: 3 },
        )
        .chain(([title, artist, album]) =>
            fc.array(fc.record({ title: spellingOf(title), artist: spellingOf(artist), album: spellingOf(album) }), {
                minLength: 4,
                maxLength: 8,
            }),
        );
    fc.assert(
        fc.property(libraries, fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), (list, order) => {
            const library = makeTracks(list);
            const used = rankingOf(library);
            used.chooseKeeper(library.slice(2));
            const members = library.slice(0, 4);
            const first = used.chooseKeeper(members);
            const second = rankingOf([...library].reverse()).chooseKeeper(order.map((index) => members[index]));
            const valuesOf = ({ track }) => capitalisationRanks(FIELDS, library).map((rank) => rank(track, members));
            expect(second.chosenBy).toBe(first.chosenBy);
            expect(valuesOf(second)).toEqual(valuesOf(first));
            expect(second.track === first.track || first.chosenBy === 'tie').toBe(true);
        }),
        { seed: 9, numRuns: 300 },
    );
});

import { fireEvent, screen } from '@testing-library/react-native';
import * as app from '../support/renderedApp';

beforeEach(app.launch);

test('Run needs a criterion', async () => {
    await app.importTracks([{}]);
    await app.tap('Get duplicates');
    for (const name of ['Title', 'Artist', 'Album', 'Duration']) await app.flip(name);
    await app.sees('Choose at least one field to match on.');
    expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

test('a search of an empty library says that it is empty, and leads to the imports', async () => {
    await app.goTo('Duplicates');
    await app.search();
    await app.sees('Your library is empty');
    await app.controls('Go to Library');
    await app.seesNo('No duplicates found');
    await app.tap('Go to Library');
    await app.controls('Import audio files');
});

test.each([
    ['an empty result', [], '1 group'],
    ['the foot of the list', [{ title: 'Ebb' }, { title: 'Ebb' }], '2 groups'],
])('%s says how many more copies Album off would find, and one tap runs that search', async (_, pair, found) => {
    await app.importTracks([{}, { album: 'Best of' }, { album: 'Live', title: 'TIDE' }, ...pair]);
    await app.search();
    await app.sees('Finds 2 more copies');
    await app.flip('Case-sensitive');
    await app.sees('Finds 1 more copy');
    await app.tap(/^Search without Album/);
    await app.sees(`${found}, respecting case`);
    await app.sees('Compared title, artist, duration within 2 s.');
    await app.seesNo('Search without Album');
});

test('a search says which tracks it left out, and why', async () => {
    await app.importTracks([{}, {}, { title: '' }, { durationMs: 0 }, { durationMs: 0 }]);
    await app.search();
    await app.sees('1 track left out: no title');
    await app.sees('2 tracks left out: unknown length');
});

test('the sort menu orders the members within each group', async () => {
    await app.importTracks([5, 2, 9, 1].map((playCount, n) => ({ playCount, title: n < 2 ? 'Tide' : 'Ebb' })));
    await app.search();
    await app.tap('More');
    await app.tap(/^Sort within groups/);
    await app.tap('Plays');
    expect(app.rows().map((row) => /(\d) play/.exec(row)[1])).toEqual(['2', '5', '1', '9']);
});

test('Filter offers thirteen rules, takes three in order, and remembers them', async () => {
    await app.importTracks([
        { bitRateKbps: 128, playCount: 9 },
        { bitRateKbps: 320, sizeBytes: 2 },
        { bitRateKbps: 320, sizeBytes: 1 },
    ]);
    await app.search();
    await app.tap('Filter');
    await app.tap('Remove Own file first');
    await app.tap('Remove Highest bit rate');
    await app.tap(/^Most used/);
    const rule =
        /^(Most|Least) played|^(Oldest|Newest) added|est (bit rate|duration|file)$|^Own file first|^Most used|^Best capitalisation/;
    expect(await app.controls(rule)).toHaveLength(13);
    await app.tap('Smallest file');
    for (const name of ['Highest bit rate', 'Least played']) {
        await app.tap(/^Add a tie-breaker/);
        await app.tap(name);
    }
    await app.seesNo('Add a tie-breaker');
    await app.tap('Move Highest bit rate up');
    await app.tap('Apply');
    await app.sees(/keeper by smallest file/);
    expect(app.stars()).toEqual([false, false, true]);
    await app.relaunch();
    await app.search();
    await app.tap('Filter');
    expect(screen.getAllByText(rule).map(({ props }) => props.children)).toEqual([
        'Highest bit rate',
        'Smallest file',
        'Least played',
    ]);
});

test('the confirm counts dead records and skipped groups, a second tap does nothing, and the summary exports', async () => {
    await app.importTracks([{}, { status: 'dead' }, { title: 'Ebb' }, { title: 'Ebb' }]);
    await app.search();
    await app.tap('Keep Tide', { nth: 0 });
    await app.tap('Purge');
    await app.seesFact('Lost, to remove: 1');
    const [confirm] = await app.controls('Confirm');
    await app.doing(() => [fireEvent.press(confirm), fireEvent.press(confirm)]);
    await app.seesFact('Removed: 1');
    await app.sees('1 group skipped: no keeper. Use Filter, or tap a star.');
    await app.tap('Export');
    expect(String((await app.lastShared()).bytes)).toBe(
        'Group 1\tKEEP\tTide\tBand\tFirst\t3:20\tcloud\nGroup 1\tDUP\tTide\tBand\tFirst\t3:20\tdead\n',
    );
    await app.tap('Done');
    expect(app.titles()).toEqual(['Ebb', 'Ebb']);
});

test('the confirm warns when titles were not compared', async () => {
    await app.importTracks([{}, { title: 'Ebb' }]);
    await app.search({ flips: ['Title'] });
    await app.applyFilter();
    await app.tap('Purge');
    await app.sees(/^Title was not among the criteria/);
    await app.sees(/^1 copy that goes is not a sure match/);
});

describe('intentional duplicates', () => {
    const markedRow = () => screen.findByText('2 tracks • Band • First');

    beforeEach(async () => {
        await app.importTracks([{}, {}]);
        await app.search();
        await app.tap('Mark intentional');
        await app.sees("Tap a group's heading to choose it first.");
        await app.tap(/^Tide • Band/, { role: 'radio' });
        await app.tap('Mark intentional');
        await app.sees(/^Tide • Band • First • 3:20 Searches will pass over these 2 tracks/);
        await app.tap('Mark');
        await app.sees('No duplicates found');
        await app.goTo('Intentional Duplicates');
    });

    test.each([
        ['a swipe', (row) => fireEvent(row, 'swipeableOpen')],
        ['its button', () => fireEvent.press(screen.getByRole('button', { name: 'Unmark Tide' }))],
    ])('%s unmarks a set, and its group returns', async (_, unmark) => {
        const row = await markedRow();
        await app.doing(() => unmark(row));
        await app.sees('Nothing is marked');
        await app.goTo('Duplicates');
        await app.sees('1 group, ignoring case');
    });

    test('a set shows its members, and unmarking it can be undone', async () => {
        await app.tap(/^Tide/);
        await app.sees('1 of 2');
        await app.tap('Back');
        await app.tap('Unmark Tide');
        await app.tap('Undo');
        await markedRow();
    });

    test('a search that does not skip it labels its group', async () => {
        await app.goTo('Duplicates');
        await app.search({ flips: ['Skip intentional duplicates'] });
        await app.sees(/no keeper yet • intentional$/);
    });
});

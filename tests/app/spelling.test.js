// Cleaning up what case hides, and "Keep these instead" on each line that offers it.
import { screen } from '@testing-library/react-native';
import { useSettings } from '../../src/store/settings';
import { DEFAULT_RULES } from '../../src/types/search';
import * as app from '../support/renderedApp';

const SPELLING = /^1 copy that goes may be better spelled than its keeper/;

const openLine = async (tracks, line) => {
    await app.importTracks(tracks, { libraryId: 'L', whole: true });
    await app.search();
    await app.applyFilter();
    await app.tap('Purge');
    await app.tap(line);
};

beforeEach(app.launch);

test('the better spelling is kept in the groups shown, and no other group or saved rule changes', async () => {
    const others = [
        ...[{ title: 'The Taste of Ink' }, { title: 'The Taste Of Ink' }],
        ...[
            { title: 'HEY JUDE', bitRateKbps: 320 },
            { title: 'Hey Jude', bitRateKbps: 128 },
        ],
    ];
    await openLine([{ title: 'LET IT BE' }, { title: 'Let It Be' }, ...others], SPELLING);
    await app.sees('1 of 3 groups, ignoring case');
    await app.tap('Keep these instead');
    await app.sees('1 keeper changed');
    await app.sees('Nothing is left to review here.');
    await app.tap('Close the review');
    await app.relaunch();
    await app.goTo('Duplicates');
    await app.sees(/keeper by your choice/);
    expect(app.stars()).toEqual([false, true, true, false, true, false]);
    expect(useSettings.getState().filterRules).toEqual(DEFAULT_RULES);
    await app.tap('Filter');
    expect(screen.queryByText(/Best capitalisation/)).toBeNull();
});

test.each([
    [/^1 track stays: in a playlist/, { bitRateKbps: 320 }, { bitRateKbps: 128, musicPlaylistIds: ['A'] }, true],
    [/^1 track stays: more stars/, { bitRateKbps: 320, stars: 1 }, { bitRateKbps: 128, stars: 5 }, true],
    [/^1 keeper is of lower quality/, { format: 'aac' }, { format: 'alac' }, false],
])('the line %s keeps its copy instead, and the old keeper goes', async (line, keeper, copy, isPoorer) => {
    await openLine([keeper, copy], line);
    await app.tap('Keep these instead');
    await app.sees(isPoorer ? '1 keeper changed, 1 to a copy of lower quality' : '1 keeper changed');
    expect(app.stars()).toEqual([false, true]);
    await app.tap('Purge');
    await app.seesFact('Cloud, to a new playlist: 1');
});

test('a keeper that would not go stays the keeper', async () => {
    await openLine([{ bitRateKbps: 320, loved: true }, { musicPlaylistIds: ['A'] }], /^1 track stays: in a playlist/);
    const buttons = await app.controls(/^(Keep these instead|Remove all anyway)$/);
    expect(buttons[0]).toHaveTextContent('Keep these instead');
    await app.tap('Keep these instead');
    await app.sees(/^0 keepers changed. 1 keeper stays/);
    await app.sees(/keeper by highest bit rate/);
});

test("a preference yields to a star, and ends with Filter's override or the search", async () => {
    const prefer = async () => {
        await app.tap('Purge');
        await app.tap(SPELLING);
        await app.tap('Keep these instead');
        await app.sees(/keeper by your choice/);
    };
    await app.importTracks([{ title: 'LET IT BE' }, { title: 'Let It Be' }]);
    await app.search();
    await app.applyFilter();
    await prefer();
    await app.applyFilter();
    await app.tap('Keep LET IT BE');
    await app.sees(/picked by hand/);
    await app.tap('Keeper: LET IT BE');
    await app.sees(/keeper by your choice/);
    await app.applyFilter({ override: true });
    await app.sees(/first import kept/);
    await prefer();
    await app.search();
    await app.applyFilter();
    await app.sees(/first import kept/);
});

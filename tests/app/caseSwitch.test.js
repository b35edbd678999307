import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Job } from '../../src/services/operations';
import { openedEngine } from '../../src/store/session';
import { phone } from '../support/phone/phone';
import * as app from '../support/renderedApp';

const titled = (...titles) => titles.map((title) => ({ title }));
const LIBRARY = titled('Straße', 'STRASSE', 'Tide', 'Tide');
const storedSearch = () => JSON.parse(phone.database.prepare('SELECT data FROM searches').pluck().get());

beforeEach(app.launch);

test('the switch on Duplicates re-forms the groups, gives both counts and is announced', async () => {
    await app.importTracks(LIBRARY);
    await app.search();
    await app.sees('2 groups ignoring case, 1 respecting it');
    await app.flip('Case-sensitive');
    expect(app.titles()).toEqual(['Tide', 'Tide']);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Now respecting case: 1 group');
    expect(storedSearch()).toMatchObject({ caseSensitive: true, groupCount: 1 });
    await app.flip('Case-sensitive');
    expect(app.titles()).toEqual(['Straße', 'STRASSE', 'Tide', 'Tide']);
});

test('the switch on the progress card changes the running search', async () => {
    await app.importTracks(LIBRARY);
    const release = app.holdAtCall(Job.prototype, 'inSteps', 1);
    await app.tap('Get duplicates');
    await app.tap('Run');
    await release(async () => {
        await app.sees('Changes this search at once');
        await app.flip('Case-sensitive');
    });
    await app.sees('1 group, respecting case');
    expect(storedSearch().caseSensitive).toBe(true);
});

test('a cancelled search leaves the one before it', async () => {
    await app.importTracks(LIBRARY);
    await app.search();
    const release = app.holdAtCall(Job.prototype, 'inSteps', 1);
    await app.tap('Get');
    await app.flip('Case-sensitive');
    await app.tap('Run');
    await release(() => app.tap('Cancel'));
    await app.tap('Back');
    await app.sees('2 groups, ignoring case');
    expect(openedEngine().operations.state.getState().current.state).toBe('cancelled');
});

test('a group that depends on case is labelled, and its differing letters are underlined', async () => {
    await app.importTracks(LIBRARY);
    await app.search();
    expect(screen.getAllByText('Case differs')).toHaveLength(1);
    const marks = screen.getAllByTestId('case-mark');
    expect(marks.map(({ props }) => props.children)).toEqual(['traße', 'TRASSE']);
    expect(marks[0]).toHaveStyle({ textDecorationLine: 'underline' });
    expect(app.rows().map((row) => row.endsWith('case differs in title'))).toEqual([true, true, false, false]);
});

test('showing only those groups is a view: Export and Purge cover all, and the confirm names the setting', async () => {
    await app.importTracks(LIBRARY);
    await app.search();
    await app.applyFilter();
    await app.tap('Show only 1 group where case differs', { role: 'checkbox' });
    expect(app.titles()).toEqual(['Straße', 'STRASSE']);
    await app.sees(/Purge and Export still cover all 2/);
    await app.tap('Export');
    expect(String((await app.lastShared()).bytes).match(/^Group \d/gm)).toHaveLength(4);
    await app.tap('Purge');
    await app.sees('Covers all groups (2), found ignoring case.');
    await app.seesFact('Cloud, to a new playlist: 2');
    await app.tap('Cancel');
    await app.flip('Case-sensitive');
    await app.tap('Purge');
    await app.sees('Covers all groups (1), found respecting case.');
    await app.seesFact('Cloud, to a new playlist: 1');
});

test('two picks that meet leave no keeper until a new pick, and switching back restores both', async () => {
    await app.importTracks(titled('Ebb', 'Ebb', 'EBB', 'EBB'));
    await app.search({ flips: ['Case-sensitive'] });
    await app.tap('Keep Ebb');
    await app.tap('Keep EBB');
    await app.flip('Case-sensitive');
    await app.applyFilter();
    await app.sees(/your picks met here/);
    expect(app.stars()).toEqual([false, false, false, false]);
    await app.flip('Case-sensitive');
    expect(app.stars()).toEqual([false, true, false, true]);
    await app.flip('Case-sensitive');
    await app.tap('Keep EBB', { nth: 0 });
    expect(app.stars()).toEqual([false, false, true, false]);
});

test('a relaunch restores the search, its setting and its keepers', async () => {
    await app.importTracks([...LIBRARY, ...titled('Ebb', 'Ebb')]);
    await app.search();
    await app.applyFilter();
    await app.tap('Keep Tide');
    await app.flip('Case-sensitive');
    await app.relaunch();
    await app.goTo('Duplicates');
    await app.sees(/keeper picked by hand/);
    await app.sees('2 groups, respecting case');
    expect(app.stars()).toEqual([false, true, true, false]);
});

test('a switch that cannot be stored is undone, with a message', async () => {
    await app.importTracks(LIBRARY);
    await app.search();
    phone.database.pragma('query_only = true');
    await app.flip('Case-sensitive');
    await app.sees("That didn't work");
    await app.tap('OK');
    await app.sees('2 groups, ignoring case');
});

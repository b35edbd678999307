import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { DEFAULT_SETTINGS, readSettings } from '../../src/services/device/settingsStorage';
import * as app from '../support/renderedApp';

const criteriaOn = () =>
    ['Title', 'Artist', 'Album', 'Duration'].filter((name) => screen.getByRole('switch', { name }).props.value);

beforeEach(app.launch);

test('default criteria start Get Duplicates, last across a launch, and cannot all be off', async () => {
    await app.importTracks([{}]);
    await app.goTo('Settings');
    for (const name of ['Artist', 'Album', 'Duration', 'Title']) await app.flip(name);
    await app.sees('Choose at least one field to match on.');
    await app.relaunch();
    await app.tap('Get duplicates');
    expect(criteriaOn()).toEqual(['Title']);
    expect(await AsyncStorage.getAllKeys()).toEqual(['settings']);
});

test.each([
    ['is not JSON', () => AsyncStorage.setItem('settings', '{')],
    ['has the wrong shape', () => AsyncStorage.setItem('settings', '{"defaultCriteria":["genre"],"toolbarOrder":7}')],
    ["can't be read", () => AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O error'))],
])('settings fall back to the defaults when the stored value %s', async (_, damage) => {
    await app.goTo('Settings');
    await app.flip('Album');
    await damage();
    await app.relaunch();
    await app.goTo('Settings');
    expect(criteriaOn()).toEqual(['Title', 'Artist', 'Album', 'Duration']);
});

test('an unusable part of the stored settings costs only that part', async () => {
    const rule = { position: 2, field: 'playCount', direction: 'min' };
    const stored = {
        defaultCriteria: ['album', 'genre', 'album'],
        toolbarOrder: ['export', 'print'],
        notificationsOn: false,
        filterRules: [{ position: 1, field: 'ownership', direction: 'min' }, rule, null],
        libraryOrder: { field: 'constructor', descending: true },
    };
    await AsyncStorage.setItem('settings', JSON.stringify(stored));
    expect(await readSettings()).toEqual({
        ...DEFAULT_SETTINGS,
        defaultCriteria: ['album'],
        toolbarOrder: ['export', 'get', 'filter', 'purge', 'markIntentional'],
        notificationsOn: false,
        filterRules: [rule],
    });
});

test('a setting that cannot be saved goes back, with a message', async () => {
    await app.goTo('Settings');
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    await app.flip('Album');
    await app.sees('Storage is full');
    await app.tap('OK');
    expect(criteriaOn()).toContain('Album');
});

test('the toolbar editor sets the order and visibility of the five actions', async () => {
    const toolbar = () =>
        within(screen.getByTestId('toolbar'))
            .getAllByText(/\w/)
            .map(({ props }) => props.children);
    await app.importTracks([{}, {}]);
    await app.search();
    expect(toolbar()).toEqual(['Get', 'Filter', 'Purge', 'Export', 'Mark intentional']);
    await app.goTo('Settings');
    for (const name of ['Move Export up', 'Move Get down', 'Hide Purge']) await app.tap(name);
    await app.goTo('Duplicates');
    expect(toolbar()).toEqual(['Filter', 'Get', 'Export', 'Mark intentional']);
});

test('with all five hidden, the toolbar leads back to Settings', async () => {
    await app.importTracks([{}, {}]);
    await app.search();
    await app.goTo('Settings');
    for (const name of ['Get', 'Filter', 'Purge', 'Export', 'Mark intentional']) await app.tap(`Hide ${name}`);
    await app.goTo('Duplicates');
    await app.tap(/^All actions are hidden/);
    await app.controls('Show Purge');
});

test('Settings lists the shortcuts', async () => {
    await app.goTo('Settings');
    for (const keys of ['Cmd+G', 'Cmd+F', 'Cmd+Delete', 'Cmd+E', 'Space', 'Cmd+I', 'Up', 'Down']) await app.sees(keys);
});

test('each Help page opens from the contents', async () => {
    await app.goTo('Help');
    for (const [title, heading] of [
        ['Getting a library in', 'On Android'],
        ['Matching and letter case', 'Switching during a search'],
        ['Keepers', 'By hand'],
        ['Purge and trash', 'Restoring'],
        ['Cleaning your library in Music', /have not been tried in Music/],
        ['Dead and damaged tracks', 'Checks'],
        ['Keyboard shortcuts', 'Where they work'],
    ]) {
        await app.tap(title);
        await app.sees(heading);
        await app.tap('Back');
    }
});

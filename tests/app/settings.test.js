import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phone } from '../support/phone/phone';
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
])('preferences fall back to the defaults when the stored value %s', async (_, damage) => {
    await app.goTo('Settings');
    await app.flip('Album');
    await damage();
    await app.relaunch();
    await app.goTo('Settings');
    expect(criteriaOn()).toEqual(['Title', 'Artist', 'Album', 'Duration']);
});

test('a preference that cannot be saved goes back, with a message', async () => {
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

test.each(['granted', 'undetermined'])('a finished import posts a notice when permission is %s', async (permission) => {
    phone.noticePermission = permission;
    await app.importTracks([{}]);
    await waitFor(() =>
        expect(phone.notices).toEqual([{ title: 'Import finished', body: '1 added, 0 skipped, 0 failed' }]),
    );
});

test('with notifications off there is only the toast', async () => {
    await app.goTo('Settings');
    await app.flip('Notifications');
    await app.goTo('Library');
    await app.importTracks([{}]);
    expect(phone.notices).toEqual([]);
});

test('with permission denied there is only the toast, and Settings explains how to allow it', async () => {
    phone.noticePermission = 'denied';
    await app.importTracks([{}]);
    expect(phone.notices).toEqual([]);
    await app.goTo('Settings');
    await app.sees(/turn on Notifications for this app/);
    await app.tap(/^Allow notifications/);
    expect(Linking.openSettings).toHaveBeenCalled();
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
        ['Cloud and dead tracks', 'Checks'],
        ['Keyboard shortcuts', 'Where they work'],
    ]) {
        await app.tap(title);
        await app.sees(heading);
        await app.tap('Back');
    }
});

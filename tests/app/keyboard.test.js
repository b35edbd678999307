// The other suites run without this native module, as Expo Go does.
import { screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import * as app from '../support/renderedApp';

jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    const keys = Object.assign(new expo.EventEmitter(), { startListening: jest.fn(), stopListening: jest.fn() });
    const withKeys = (find) => (name) => (name === 'ExpoKeyEvent' ? keys : find(name));
    return {
        ...expo,
        requireNativeModule: withKeys(expo.requireNativeModule),
        requireOptionalNativeModule: withKeys(expo.requireOptionalNativeModule),
    };
});

/** iOS gives USB usage codes. */
const CODES = { E: 8, F: 9, G: 10, I: 12, Escape: 41, Delete: 42, Space: 44, Down: 81, Up: 82 };
const keys = requireNativeModule('ExpoKeyEvent');
const press = (chord) =>
    app.doing(() =>
        keys.emit('onKeyPress', {
            key: String(CODES[chord.split('+').at(-1)]),
            metaKey: chord.startsWith('Cmd'),
            ctrlKey: chord.startsWith('Ctrl'),
        }),
    );
const selected = () => /\d plays/.exec(screen.getByRole('button', { selected: true }).props.accessibilityLabel)[0];

beforeEach(async () => {
    await app.launch();
    await app.importTracks([{ playCount: 2 }, { playCount: 3 }]);
});

test('the arrows move a visible selection, which Cmd+I and Space act on', async () => {
    for (const [key, row] of [
        ['Down', '2 plays'],
        ['Down', '3 plays'],
        ['Down', '3 plays'],
        ['Up', '2 plays'],
    ]) {
        await press(key);
        expect(selected()).toBe(row);
    }
    await press('Cmd+I');
    await app.seesFact('Plays: 2');
    await app.tap('Back');
    await press('Space');
    await app.sees('In the cloud');
});

test('Cmd+G, Cmd+F and Cmd+E get, filter and export, and Cmd+Delete only opens the confirm', async () => {
    await press('Ctrl+G');
    expect(screen.queryByText('Match on')).toBeNull();
    await press('Cmd+G');
    await app.tap('Run');
    await app.controls('Filter');
    await press('Cmd+F');
    await app.tap('Apply');
    await app.sees(/keeper by most used/);
    await press('Cmd+E');
    expect((await app.lastShared()).name).toBe('Duplicates.txt');
    await press('Cmd+Delete');
    await app.controls('Confirm');
    await press('Cmd+Delete');
    await app.sees('Purge duplicates?');
    expect(app.stored('playlists')).toEqual([]);
});

test('keys do nothing while a name is typed, and listening starts again after it', async () => {
    await app.select([/^Tide/]);
    await app.tap('Add to new playlist');
    await press('Cmd+G');
    keys.startListening.mockClear();
    await app.saveName('Mix');
    expect(keys.startListening).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Match on')).toBeNull();
});

test('a long press selects the row for Cmd+I and Space, and Escape closes a sheet', async () => {
    await app.select([/3 plays/]);
    await press('Space');
    await app.sees('In the cloud');
    await press('Escape');
    await app.seesNo('In the cloud');
    await press('Cmd+I');
    await app.seesFact('Plays: 3');
});

// tests/fixtures/format-1 is a phone's disk and preferences as the first release wrote them. Every later release must
// open it whole, so the fixture is never changed: a new format gets a migration, and a fixture of its own.
import AsyncStorage from '@react-native-async-storage/async-storage';
import fs from 'node:fs';
import { usePreferences } from '../../src/store/preferences';
import { openedEngine } from '../../src/store/session';
import expected from '../fixtures/format-1/expected.json';
import settings from '../fixtures/format-1/settings.json';
import { onDisk, phone } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { SONG } from '../support/songs';

const { search, ...collections } = expected;

beforeEach(async () => {
    // The clock runs on from the day of the fixture, so that its trash is never old.
    const [now, shift] = [Date.now, Date.now() - Date.parse(collections.trash[0].trashedAt)];
    app.spyOn(Date, 'now').mockImplementation(() => now() - shift);
    fs.cpSync('tests/fixtures/format-1/disk', phone.disk, { recursive: true });
    await AsyncStorage.setItem('settings', JSON.stringify(settings));
    await app.launch();
});

test('format 1 opens with every record and preference', async () => {
    await app.goTo('Dead Tracks');
    await app.sees('2 tracks');
    for (const [name, records] of Object.entries(collections)) {
        expect(records).not.toEqual([]);
        expect(app.stored(name)).toMatchObject(records);
    }
    expect(openedEngine().searching.state.getState().search).toMatchObject(search);
    expect(usePreferences.getState()).toMatchObject(settings);
});

test('format 1 keeps its search, its files play, and its trash restores', async () => {
    await app.goTo('Duplicates');
    await app.sees(/keeper picked by hand/);
    await app.sees('3 groups ignoring case, 2 respecting it');
    expect(app.stars()).toEqual([true, false, false, true]);
    await app.goTo('Settings');
    await app.tap('1 file to restore');
    await app.tap('Restore Tête-à-tête');
    await app.sees('The trash is empty');
    const { catalog, files } = openedEngine();
    const places = app.stored('tracks').flatMap((track) => catalog.placeOf(track) ?? []);
    expect(await Promise.all(places.map(files.sizeOf))).toEqual(Array(3).fill(SONG.length));
    expect(fs.readFileSync(onDisk('storage/Music/Copies/01 é.mp3'))).toEqual(SONG);
});

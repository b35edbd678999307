import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { openedEngine } from '../../src/store/session';
import { onDisk, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { filesUnder, SONG } from '../support/songs';

beforeEach(app.launch);

test('a failure outlasts a good file of its name, and two of one name are both listed', async () => {
    await app.importChosen(['B/01 Track.mp3', 'A/cover.jpg', 'B/cover.jpg'].map((name) => writeOnDisk(name, name)));
    await app.sees('Import finished: 0 added, 0 skipped, 3 failed');
    await app.importChosen([writeOnDisk('A/01 Track.mp3', SONG)]);
    await app.sees('Import finished: 1 added, 0 skipped, 0 failed');
    await app.tap(/^3 not imported/);
    await app.sees('01 Track.mp3');
    expect(screen.getAllByText('cover.jpg')).toHaveLength(2);
});

test.each([
    [
        'chosen files',
        () => app.importChosen(['a.mp3', 'b.mp3'].map((name) => writeOnDisk(name, SONG))),
        'documents/music',
    ],
    ['a folder', () => app.importMusic({ 'a.mp3': SONG, 'b.mp3': SONG }), app.MUSIC],
])('importing %s again says how many dead tracks were found', async (_, importBoth, folder) => {
    await importBoth();
    await app.sees('Import finished: 2 added, 0 skipped, 0 failed');
    for (const name of filesUnder(onDisk(folder))) fs.rmSync(onDisk(folder, name));
    await openedEngine().commands.recheck();
    await importBoth();
    await app.sees('Import finished: 0 added, 2 skipped, 0 failed. 2 dead tracks found again');
    await importBoth();
    await app.sees('Import finished: 0 added, 2 skipped, 0 failed');
});

test('an older export imports once no track of its library remains', async () => {
    const on = (day) => ({ libraryId: 'L', whole: true, date: `2026-03-0${day}T10:00:00Z` });
    await app.importTracks([{ cloudId: 'A' }], on(2));
    await openedEngine().commands.deleteTracks(app.stored('tracks').map(({ id }) => id));
    await app.sees('Your library is empty');
    await app.importTracks([{ cloudId: 'A' }, { cloudId: 'B' }], on(1));
    await app.sees('2 tracks');
});

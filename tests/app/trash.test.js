import fs from 'node:fs';
import { openedEngine } from '../../src/store/session';
import { mp3File } from '../support/audioBytes';
import { onDisk, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { filesUnder } from '../support/songs';

const song = (title) => mp3File({ title, artist: 'Band', album: 'First' });
const FILES = {
    'a/Ebb.mp3': song('Ebb'),
    'a/Tide.mp3': song('Tide'),
    'b/Ebb.mp3': song('Ebb'),
    'b/Tide.mp3': song('Tide'),
};
const inFolder = () => filesUnder(onDisk(app.MUSIC));

beforeEach(async () => {
    await app.launch();
    await app.importMusic(FILES);
    await app.search();
    await app.applyFilter();
});

test('with trash off, the confirm and the summary say that the space stays in use, and how to free it', async () => {
    await app.tap('Purge');
    await app.sees('Off: 97 KB stays in use');
    await app.tap('Confirm');
    await app.sees('No file was touched, so 97 KB still takes space.');
    await app.sees(/import the folder again and purge with trash on/);
});

test('progress counts only the files that have moved', async () => {
    const release = app.holdAtCall(openedEngine().files, 'copy', 2);
    app.spyOn(performance, 'now').mockImplementation(
        (
            (now = 1e9) =>
            () =>
                (now += 100)
        )(),
    );
    await app.tap('Purge');
    await app.flip('Also move local files to trash');
    await app.tap('Confirm');
    await release(async () => {
        await app.sees('Moving files to the trash');
        await app.sees('1 / 2');
    });
    await app.seesFact('Files trashed: 2');
});

test('a skipped group is named and explained, and the next confirm knows better', async () => {
    writeOnDisk(`${app.MUSIC}/a/Tide.mp3`, song('Tide').fill(0, 7000));
    await app.purge({ trash: true });
    await app.sees(`1 group skipped: the keeper's file proved to be damaged ("Tide"). Purge again.`);
    await app.tap('Done');
    await app.sees(/^damaged/);
    await app.purge({ trash: true });
    expect(inFolder()).toEqual(['a/Ebb.mp3', 'b/Tide.mp3']);
});

test('Empty trash deletes what is safe, and asks separately about a last copy, which Dead Tracks points to', async () => {
    await app.purge({ trash: true });
    await app.tap(/^Emptying it frees 97 KB/);
    await app.sees(/Music\/b\/Tide\.mp3/);
    fs.rmSync(onDisk(app.MUSIC, 'a/Tide.mp3'));
    await app.tap('Empty trash');
    await app.tap('Delete');
    await app.sees('1 file may be the last copy');
    await app.sees('no file of this song is left in Library');
    await app.tap('Keep');
    await app.sees(/Held: no file of this song/);
    await app.sees('1 file deleted, 49 KB freed');
    await app.tap('Back');
    await app.goTo('Dead Tracks');
    await app.sees('A good copy is in Settings > Trash');
    await app.goTo('Settings');
    await app.tap(/to restore$/);
    await app.tap('Delete Tide for good');
    await app.tap('Delete');
    await app.tap('Delete anyway');
    await app.sees('The trash is empty');
    expect(filesUnder(onDisk('documents/trash'))).toEqual([]);
});

test('Restore all brings back one purge', async () => {
    await app.tap('Keep too: Ebb');
    await app.purge({ trash: true });
    await app.tap('Done');
    await app.tap('Undo keep: Ebb');
    await app.purge({ trash: true });
    await app.tap(/^Open the trash/);
    await app.tap('Restore all', { nth: 0 });
    await app.sees('Restored "Ebb"');
    expect(inFolder()).toEqual(['a/Ebb.mp3', 'a/Tide.mp3', 'b/Ebb.mp3']);
});

test.each([
    ['Restore all', ['Restore all'], 'copy', '1 file restored, 1 still in the trash'],
    ['Empty trash', ['Empty trash', 'Delete'], 'remove', '1 file deleted, 49 KB freed'],
])('%s has progress and Cancel', async (_, taps, method, toast) => {
    await app.purge({ trash: true });
    await app.tap(/^Open the trash/);
    const release = app.holdAtCall(openedEngine().files, method, 1);
    for (const name of taps) await app.tap(name);
    await release(() => app.sees('0 / 2').then(() => app.tap('Cancel')));
    await app.sees(toast);
    expect(filesUnder(onDisk('documents/trash'))).toHaveLength(1);
});

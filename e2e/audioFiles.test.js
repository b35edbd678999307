import assert from 'node:assert/strict';
import fs from 'node:fs';
import { journey } from './journey';

const FILES = ['tone.flac', 'cbr-id3v23.mp3', 'vorbis.ogg'].map((name) => `tests/fixtures/audio/${name}`);

for (const theme of ['dark', 'light']) {
    journey(`audio files: play, purge with trash, reload and restore, ${theme}`, { theme }, async (app, shot) => {
        await app.tap('Import audio files');
        await shot('30-import');
        await app.pick(/^Chosen files/, [...FILES, 'package.json']);
        await app.sees('3 added, 0 skipped, 1 failed');
        await shot('30-failed');
        await app.tap(/^1 not imported/);
        await app.sees('Only mp3, m4a');
        await shot('30-failures');
        await app.tap('Back');
        await app.tap('Get duplicates');
        await app.tap('Run');
        await app.control('Keep Tête-à-tête').nth(1).click();
        await app.tap('Purge');
        await app.flip('Also move local files to trash');
        await app.tap('Confirm');
        await app.page.getByLabel('Files trashed: 2').waitFor();

        await app.page.reload();
        await app.sees(/^1 track$/);
        await app.tap(/^Tête-à-tête/);
        await app.tap('Audition');
        await app.control('Pause').waitFor();
        await app.sees('0:01 / 0:02');
        await shot('31-player');
        await app.control('Play').waitFor();
        await app.control('Seek', 'slider').click({ position: { x: 30, y: 22 } });
        await app.sees('0:00 / 0:02');
        await app.tap('Close');
        await app.tap('Back');

        await app.goTo('Settings');
        await app.tap(/^Trash/);
        await shot('32-trash');
        await app.control('Restore Tête-à-tête').first().dblclick();
        await app.sees('Restored "Tête-à-tête"');
        await app.tap('Back');
        await app.goTo('Library');
        await app.sees(/^2 tracks$/);
        await app.tap(/^Tête-à-tête.*32 kbps/);
        assert.deepEqual(await app.downloaded(() => app.tap('Show file')), fs.readFileSync(FILES[1]));
    });
}

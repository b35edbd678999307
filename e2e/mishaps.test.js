import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mp3File } from '../tests/support/audioBytes';
import { importTracks, journey, pickMadeUp, searchAndFilter } from './journey';

/** Two taps on one spot, 150 ms apart, whatever lies there by then. */
const doubleTap = async (app, control, position) => {
    await app.settled();
    await control.hover({ position });
    await app.page.mouse.down();
    await app.page.mouse.up();
    await app.page.waitForTimeout(150);
    await app.page.mouse.down({ clickCount: 2 });
    await app.page.mouse.up({ clickCount: 2 });
    await app.settled();
};

journey('the second half of a double tap does nothing, and Remove can be undone', {}, async (app) => {
    await importTracks(
        app,
        ['Tide', 'Tide', 'Ebb', 'Ebb', 'Flow', 'Flow'].map((title) => ({ title })),
    );
    for (const name of ['Get duplicates', 'Run', 'Filter']) await app.tap(name);
    await doubleTap(app, app.control('Apply'));
    assert.equal(await app.page.getByRole('dialog').count(), 0);
    await app.tap('Purge');
    await doubleTap(app, app.control('Confirm'));
    await app.sees('3 to delete in Music');
    await app.page.keyboard.press('Escape');
    await app.goTo('Playlists');
    await app.tap(/^Cloud purge/);
    await doubleTap(app, app.control('Remove Tide'));
    assert.equal(await app.control(/^Remove /).count(), 2);
    await app.tap('Undo');
    await app.control('Remove Tide').waitFor();
});

journey(
    'a double tap in the drawer or outside a card changes nothing on the page that it uncovers',
    {},
    async (app) => {
        await importTracks(app, Array(7).fill({}));
        await searchAndFilter(app);
        for (const [page, switches] of [
            ['Settings', [true, true, true, true]],
            ['Duplicates', [false]],
        ]) {
            await app.tap('Open menu');
            await doubleTap(app, app.control(page), { x: 250, y: 20 });
            assert.deepEqual(
                await app.page.getByRole('switch').evaluateAll((all) => all.map((one) => one.checked)),
                switches,
            );
        }
        for (const name of ['Purge', 'Confirm', 'Done']) await app.tap(name);
        await app.goTo('Playlists');
        await app.tap(/^Cloud purge/);
        await app.settled();
        const { x, y } = await app.control('Remove Tide').nth(5).boundingBox();
        await app.tap('Delete playlist');
        await doubleTap(app, app.control('Dismiss'), { x: x + 22, y: y + 22 });
        assert.equal(await app.control('Remove Tide').count(), 6);
    },
);

journey('a double tap that the browser does not count acts once, and a switch flips twice', {}, async (app) => {
    await importTracks(app, [{}, {}]);
    const session = await app.page.context().newCDPSession(app.page);
    /** The taps carry their own times, and each is a first click. */
    const tapTwice = async (control) => {
        await app.settled();
        const { x, y, width, height } = await control.boundingBox();
        const start = Date.now() / 1000;
        for (const timestamp of [start, start + 0.15]) {
            const at = { x: x + width / 2, y: y + height / 2, button: 'left', clickCount: 1, pointerType: 'pen' };
            for (const type of ['mousePressed', 'mouseReleased'])
                await session.send('Input.dispatchMouseEvent', { ...at, type, timestamp });
        }
        await app.settled();
    };
    await tapTwice(app.control('Get duplicates'));
    await app.sees('Match on');
    await tapTwice(app.control('Album', 'switch'));
    assert.equal(await app.control('Album', 'switch').isChecked(), true);
});

/** What the sheet or card and its scrim did, frame by frame, from a tap until all was still. */
const motionAfter = async (app, name) => {
    await app.page.evaluate(`window.seen = { slides: new Set(), fades: new Set(), dims: new Set() };
        window.watching ??= new MutationObserver(() => {
            const dialog = document.querySelector('[role=dialog]');
            if (!dialog) return;
            seen.slides.add(dialog.style.transform);
            seen.fades.add(dialog.style.opacity);
            seen.dims.add(document.querySelector('[data-testid=scrim]').style.opacity);
        });
        watching.observe(document.body, { subtree: true, childList: true, attributes: true })`);
    await app.tap(name);
    await app.settled();
    await app.settled();
    return app.page.evaluate('Object.keys(seen).filter((motion) => seen[motion].size > 1).join()');
};

journey('a sheet slides in and out, and a card fades, as a sheet does with reduced motion', {}, async (app) => {
    await importTracks(app, [{ status: 'dead' }]);
    await app.settled();
    for (const name of ['Sort', 'Close']) assert.equal(await motionAfter(app, name), 'slides,dims');
    await app.goTo('Dead Tracks');
    for (const name of ['Delete all', 'Cancel']) assert.equal(await motionAfter(app, name), 'fades,dims');
    await app.page.emulateMedia({ reducedMotion: 'reduce' });
    await app.page.reload();
    for (const name of ['Sort', 'Close']) assert.equal(await motionAfter(app, name), 'fades,dims');
});

journey(
    'with large text on a small phone, each badge and button keeps its label whole on one line',
    {},
    async (app) => {
        const assertOneLine = async (text) => {
            const label = app.page.getByText(text, { exact: true }).filter({ visible: true }).last();
            const shape = await label.evaluate((one) => ({
                lines: Math.round(one.clientHeight / parseFloat(getComputedStyle(one).lineHeight)),
                cut: one.scrollWidth > one.clientWidth || one.getBoundingClientRect().right > innerWidth,
            }));
            assert.deepEqual(shape, { lines: 1, cut: false }, text);
        };
        await app.page.setViewportSize({ width: 320, height: 568 });
        await app.scaleText(1.5);
        await importTracks(app, [{ filePath: '/a.mp3' }]);
        await app.control(/^Tide, /).click({ delay: 700 });
        for (const text of ['on your computer', 'Add to new playlist']) await assertOneLine(text);
        await app.goTo('Dead Tracks');
        await app.tap('On your computer (1)');
        for (const text of ['on your computer', 'On your computer (1)', 'Recheck']) await assertOneLine(text);
        assert.ok((await app.control('Dead Tracks', 'heading').boundingBox()).y >= 0, 'the app bar holds its title');
    },
);

journey('a held seek thumb stays under the finger while the track plays', {}, async (app) => {
    await app.tap('Import audio files');
    await app.pick(/^Chosen files/, ['tests/fixtures/audio-long/song.mp3']);
    await app.control(/^Tide, /).click({ delay: 700 });
    await app.page.keyboard.press('Space');
    await app.sees('0:01 / 0:08');
    const { x, y, width } = await app.control('Seek', 'slider').boundingBox();
    await app.page.mouse.move(x + width * 0.15, y + 22);
    await app.page.mouse.down();
    await app.page.mouse.move(x + width * 0.8, y + 22, { steps: 5 });
    await app.settled();
    await app.settled();
    assert.equal(await app.page.getByText('0:06 / 0:08').count(), 1);
    await app.page.mouse.up();
    await app.sees('0:07 / 0:08');
});

journey('the player stops past the end of a file that is cut off, and can go back', {}, async (app, shot) => {
    const song = fs.readFileSync('tests/fixtures/audio-long/song.mp3');
    await app.tap('Import audio files');
    await pickMadeUp(app, /^Chosen files/, { 'song.mp3': song.subarray(0, song.length / 2) });
    await app.tap(/^Tide, /);
    await app.tap('Audition');
    await app.control('Pause').waitFor();
    await app.settled();
    const { width } = await app.control('Seek', 'slider').boundingBox();
    const seek = (part) => app.control('Seek', 'slider').click({ position: { x: width * part, y: 22 } });
    await seek(0.9);
    await app.control('Play').waitFor();
    await shot('player-stopped');
    await seek(0.2);
    await app.sees('0:01 / 0:08');
    await app.tap('Play');
    await app.sees('0:02 / 0:08');
});

journey("Help sets Music's steps apart", {}, async (app, shot) => {
    await app.goTo('Help');
    await app.tap(/Music/);
    await shot('help-steps');
    const [first, second] = await Promise.all(
        [/^1\. Back up/, /^2\. Send/].map((step) => app.page.getByText(step).boundingBox()),
    );
    assert.ok(second.y >= first.y + first.height + 8);
});

journey(
    'with no storage left, the app says so, opens again, and the trash can be emptied',
    { mayLog: /quota|No space available|I\/O/i },
    async (app) => {
        const song = mp3File({ title: 'Tide', artist: 'Band', seconds: 300 });
        await app.tap('Import audio files');
        await pickMadeUp(app, /^Chosen files/, { 'a.mp3': song, 'b.mp3': song });
        await searchAndFilter(app);
        await app.tap('Purge');
        await app.flip('Also move local files to trash');
        await app.tap('Confirm');
        await app.tap('Done');

        const session = await app.page.context().newCDPSession(app.page);
        const { origin } = new URL(app.page.url());
        const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
        await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage - 2_000_000 });
        await app.page.reload();
        await app.sees(/^1 track$/);
        await app.tap('Import');
        await importTracks(
            app,
            Array.from({ length: 20_000 }, (_, n) => ({ title: `Song ${n}` })),
        );
        await app.sees('Storage is full');
        await app.tap('OK');
        await app.goTo('Settings');
        await app.tap(/^Trash/);
        // A browser frees a deleted file's space at its next garbage collection. Until then the entry may have to stay.
        await app.eventually(async () => {
            await app.tap('Empty trash');
            await app.tap('Delete');
            await app.sees(/^(The trash is empty|Storage is full)$/);
            if (await app.page.getByText('The trash is empty').isVisible()) return true;
            await app.tap('OK');
            await session.send('HeapProfiler.collectGarbage');
            return false;
        }, 'an empty trash');
        await session.send('Storage.overrideQuotaForOrigin', { origin });
        await app.page.reload();
        await app.tap(/^Tide, /);
        await app.page.getByLabel('Status: local').waitFor();
    },
);

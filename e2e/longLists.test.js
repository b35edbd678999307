import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mp3File } from '../tests/support/audioBytes';
import { headingsInView, scrollBy } from './dupeList';
import { importTracks, journey, pickMadeUp, REAL_EXPORT, searchAndFilter } from './journey';

const importTitles = (app, titles) =>
    importTracks(
        app,
        titles.map((title) => ({ title })),
    );

/** Jumps down the list under the middle of the screen, and checks that rows fill it. */
const jump = async (app, pixels) => {
    await app.page.mouse.move(180, 400);
    await app.page.mouse.wheel(0, pixels);
    await app.settled();
    const gaps = await app.page.evaluate(
        `[330, 420, 510, 600].filter((y) => !document.elementFromPoint(180, y).closest('[role=button], [role=radio]'))`,
    );
    assert.deepEqual(gaps, [], `blank after a jump of ${pixels}`);
};

journey(
    'Duplicates shows rows after the switch and two long jumps',
    { skip: !fs.existsSync(REAL_EXPORT) },
    async (app) => {
        await app.pick('Import library export', [REAL_EXPORT]);
        await app.tap('Get duplicates');
        for (const name of ['Title', 'Duration']) await app.flip(name);
        await app.tap('Run');
        for (const setting of ['respecting', 'ignoring']) {
            await app.sees(/no keeper yet/);
            await app.flip('Case-sensitive');
            await app.sees(new RegExp(`groups, ${setting} case$`));
        }
        for (const pixels of [45_000, 45_000, -60_000]) await jump(app, pixels);
    },
);

journey('Library and Dead Tracks show rows after long jumps in a large library', {}, async (app) => {
    await importTracks(
        app,
        Array.from({ length: Number(process.env.LARGE ?? 61_000) }, (_, n) => ({
            title: `Song ${n}`,
            filePath: `/${n}.mp3`,
        })),
    );
    const jumps = [45_000, 2_000_000, 1_500_000, -900_000, 20_000_000];
    for (const pixels of jumps) await jump(app, pixels);
    await app.goTo('Dead Tracks');
    await app.tap(/^On your computer/);
    await app.control('Delete all').waitFor();
    await app.settled();
    for (const pixels of jumps) await jump(app, pixels);
});

/** Songs come in threes: found either way, only ignoring case, and with one more copy ignoring case, imported apart. */
const searchSongs = async (app) => {
    const numbers = Array.from({ length: 900 }, (_, n) => n);
    const strays = numbers.filter((n) => n % 3 === 2).map((n) => `Song ${n}`);
    const pairs = numbers.flatMap((n) => [`song ${n}`, n % 3 === 1 ? `Song ${n}` : `song ${n}`]);
    await importTitles(app, [...strays.slice(0, 20), ...pairs, ...strays.slice(20)]);
    await searchAndFilter(app);
    await app.sees('Ignoring case finds 600 more copies');
};

const songsInView = async (app) =>
    (await headingsInView(app)).map(({ label, y }) => ({ song: Number(/\d+/.exec(label)), y }));

const flipAndLook = async (app) => {
    await app.flip('Case-sensitive');
    return songsInView(app);
};

/** Brings the heading of the next song of that kind to the top. */
const scrollToKind = async (app, remainder) => {
    await scrollBy(app, (await songsInView(app)).find(({ song }) => song % 3 === remainder).y + 1);
    return songsInView(app);
};

const VIEWS = {
    'All groups': { taps: [], remainder: 0, sameSongs: 1 },
    'Depends on case': { taps: [/^Show: /, /^Depends on case/], remainder: 1, sameSongs: 3 },
    'Same either way': { taps: [/^Show: /, /^Same either way/], remainder: 0, sameSongs: 3 },
    'a line of the confirm': { taps: ['Purge', /may be better spelled/], remainder: 2, sameSongs: 1 },
};

for (const [view, { taps, remainder, sameSongs }] of Object.entries(VIEWS)) {
    journey(`the list holds its place across the case switch: ${view}`, {}, async (app) => {
        await searchSongs(app);
        for (const name of taps) await app.tap(name);
        for (const pixels of [25_000, -9000]) {
            await scrollBy(app, pixels);
            const before = await scrollToKind(app, remainder);
            // An odd number, so that the second round starts from the other setting.
            for (let flips = 0; flips < 3; flips++) {
                const after = await flipAndLook(app);
                const songs = (all) => all.slice(0, sameSongs).map(({ song }) => song);
                assert.deepEqual(songs(after), songs(before));
                assert.ok(Math.abs(after[0].y - before[0].y) <= 2, `the top group moved to ${after[0].y}`);
            }
        }
    });
}

journey(
    "a group that the switch takes away gives its place to the next, and the user's scroll wins",
    {},
    async (app) => {
        await searchSongs(app);
        await scrollBy(app, 90_000);
        const [{ song }] = await scrollToKind(app, 1);
        assert.equal((await flipAndLook(app))[0].song, song + 1);
        assert.equal((await flipAndLook(app))[0].song, song);

        for (const frames of [1, 3, 6, 10]) {
            const [before] = await scrollToKind(app, 0);
            // The page itself scrolls, since no wheel can be timed to a frame from here.
            await app.page.evaluate(`addEventListener('click', async () => {
            for (let frame = 0; frame <= ${frames}; frame++) await new Promise(requestAnimationFrame);
            setTimeout(() => (document.querySelector('[data-testid=groups]').scrollTop += 2000));
        }, { capture: true, once: true })`);
            const [after] = await flipAndLook(app);
            assert.ok(after.song > before.song + 5, `a scroll ${frames} frames after the switch was undone`);
        }
    },
);

journey('a covered Library renders no more rows, and keeps its place and its order', {}, async (app) => {
    await importTitles(
        app,
        Array.from({ length: 2000 }, (_, n) => `Song ${2999 - n}`),
    );
    const rows = app.page.locator('[aria-label^="Song "]');
    await app.tap('Sort');
    await app.tap('Title');
    await app.control(/^Song 1000,/).hover();
    await app.tap('Sort');
    await app.tap('Import order');
    await app.control(/^Song 2999,/).hover();
    await app.page.mouse.wheel(0, 40_000);
    await app.settled();
    const rowInView = () => app.page.evaluate(`document.elementFromPoint(180, 300).closest('[aria-label]').ariaLabel`);
    const before = await rowInView();
    await app.tap('Get duplicates');
    await app.sees('Match on');
    assert.ok((await rows.count()) < 100);
    await app.tap('Back');
    assert.equal(await rowInView(), before);
    assert.doesNotMatch(before, /^Song 299/);
});

journey(
    'Library shows what an import puts at its top, unless it is scrolled away from there',
    {},
    async (app, shot) => {
        const importSongs = async (titles, others) => {
            for (const name of ['Import', 'Import audio files']) await app.tap(name);
            const songs = titles.map((title) => [`${title}.mp3`, mp3File({ title })]);
            await pickMadeUp(app, /^Chosen files/, { ...Object.fromEntries(songs), ...others });
            await app.settled();
        };
        const topOf = async (name) => (await app.control(name).boundingBox()).y;
        await importTitles(
            app,
            Array.from({ length: 40 }, (_, n) => `Song ${n}`),
        );
        for (const name of ['Sort', /^Import order/]) await app.tap(name);
        await app.settled();
        const top = await topOf(/^Song 39,/);

        await importSongs(['Ebb', 'Flow'], { 'cover.jpg': 'no audio' });
        await shot('library-after-import');
        for (const name of [/^1 not imported/, /^Flow,/]) assert.ok((await topOf(name)) >= top, `${name} is in view`);

        await jump(app, 1000);
        const place = await topOf(/^Song 25,/);
        await importSongs(['Neap', 'Spring', 'Slack']);
        assert.ok(Math.abs((await topOf(/^Song 25,/)) - place) <= 2);
    },
);

import assert from 'node:assert/strict';
import fs from 'node:fs';
import { importTracks, journey, REAL_EXPORT } from './journey';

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
            await app.sees('respecting it');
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
    await app.control('Delete all').waitFor();
    await app.settled();
    for (const pixels of jumps) await jump(app, pixels);
});

journey('the list holds its place across the case switch', {}, async (app) => {
    // Two groups in three depend on case, so the rows above any place change a great deal.
    const titles = Array.from({ length: 900 }, (_, n) => [`Song ${n}`, n % 3 ? `SONG ${n}` : `Song ${n}`]).flat();
    await importTitles(app, titles);
    await app.tap('Get duplicates');
    await app.tap('Run');
    await app.sees('900 groups ignoring case, 300 respecting it');

    const list = app.page.getByTestId('groups');
    const topHeading = async () => {
        await app.settled();
        const { y: top } = await list.boundingBox();
        const headings = await list.getByRole('radio').evaluateAll((all) =>
            all.map((heading) => ({
                song: Number(/\d+/.exec(heading.textContent)),
                y: heading.getBoundingClientRect().top,
            })),
        );
        return headings
            .filter(({ y }) => y >= top - 1)
            .sort((a, b) => a.y - b.y)
            .map(({ song, y }) => ({ song, y: y - top }))[0];
    };
    const scrollBy = async (pixels) => {
        await list.hover();
        await app.page.mouse.wheel(0, pixels);
    };
    const scrollToGroup = async (remainder) => {
        for (let tries = 0; (await topHeading()).song % 3 !== remainder; tries++) {
            assert.ok(tries < 10, 'the list scrolls');
            await scrollBy(150);
        }
        await scrollBy((await topHeading()).y + 10);
        return topHeading();
    };

    await scrollBy(90_000);
    const { song } = await scrollToGroup(0);
    const offsetOf = async (number) => (await list.getByRole('radio', { name: `Song ${number} ` }).boundingBox()).y;
    const before = await offsetOf(song - 1);
    for (let flips = 0; flips < 2; flips++) {
        await app.flip('Case-sensitive');
        await app.settled();
        const moved = (await offsetOf(song - 1)) - before;
        assert.ok(Math.abs(moved) <= 2, `a group that stays moved by ${moved}`);
    }

    const leaving = (await scrollToGroup(1)).song - 1;
    await app.flip('Case-sensitive');
    assert.equal((await topHeading()).song, leaving + 2, 'a group that goes gives its place to the next');
});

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

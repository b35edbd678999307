import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { exportXml } from '../bench/exportXml';
import { makeTracks } from '../tests/support/tracks';
import { journey } from './journey';

const REAL_EXPORT = '../shared/samples/exports/musicapp-1.1-cloud-large.xml';

const importMadeUp = async (app, titles) => {
    const file = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'export-')), 'library.xml');
    fs.writeFileSync(file, exportXml(makeTracks(titles.map((title) => ({ title, status: 'cloud' })))));
    await app.pick('Import library export', [file]);
    await app.sees('Import finished');
    fs.rmSync(path.dirname(file), { recursive: true });
};

journey(
    'a real export: search, switch case, filter, purge and export',
    { skip: !fs.existsSync(REAL_EXPORT) },
    async (app, shot) => {
        await app.pick('Import library export', [REAL_EXPORT]);
        await app.sees('1,954 added, 0 skipped, 0 failed');
        await app.tap('Get duplicates');
        await app.flip('Album');
        await app.tap('Run');
        await app.sees(/^56 groups, ignoring case/);
        await app.sees('56 groups ignoring case, 53 respecting it');
        await app.flip('Case-sensitive');
        await app.sees(/^53 groups, respecting case/);
        await app.tap('Filter');
        await app.tap('Apply');
        await app.sees('keeper by rule');
        await shot('real-duplicates');

        await app.tap('Purge');
        await app.sees('Covers all groups (53), found respecting case.');
        await app.tap('Confirm');
        await app.sees('Holds 61 cloud tracks');
        await app.tap('Done');
        const lines = String(await app.downloaded(() => app.tap('Export')))
            .trimEnd()
            .split('\n');
        assert.equal(lines.length, 114);
        assert.equal(
            lines.filter((line) => /^Group \d+\tKEEP\t[^\t]+\t[^\t]*\t[^\t]*\t\d+:\d\d\tcloud$/.test(line)).length,
            53,
        );

        await app.page.reload();
        await app.goTo('Duplicates');
        await app.sees(/^53 groups, respecting case/);
        await app.sees('keeper by rule');
    },
);

journey('the list holds its place across the case switch', {}, async (app) => {
    // Two groups in three depend on case, so the rows above any place change a great deal.
    const titles = Array.from({ length: 900 }, (_, n) => [`Song ${n}`, n % 3 ? `SONG ${n}` : `Song ${n}`]).flat();
    await importMadeUp(app, titles);
    await app.tap('Get duplicates');
    await app.tap('Run');
    await app.sees('900 groups ignoring case, 300 respecting it');

    const list = app.page.getByTestId('groups');
    const settled = () => app.page.waitForTimeout(500);
    const topHeading = async () => {
        await settled();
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
        while ((await topHeading()).song % 3 !== remainder) await scrollBy(150);
        await scrollBy((await topHeading()).y + 10);
        return topHeading();
    };

    await scrollBy(90_000);
    const { song } = await scrollToGroup(0);
    const offsetOf = async (number) => (await list.getByRole('radio', { name: `Song ${number} ` }).boundingBox()).y;
    const before = await offsetOf(song - 1);
    for (let flips = 0; flips < 2; flips++) {
        await app.flip('Case-sensitive');
        await settled();
        const moved = (await offsetOf(song - 1)) - before;
        assert.ok(Math.abs(moved) <= 2, `a group that stays moved by ${moved}`);
    }

    const leaving = (await scrollToGroup(1)).song - 1;
    await app.flip('Case-sensitive');
    assert.equal((await topHeading()).song, leaving + 2, 'a group that goes gives its place to the next');
});

journey('a covered Library renders no more rows, and keeps its place and its order', {}, async (app) => {
    await importMadeUp(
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
    await app.page.waitForTimeout(500);
    const rowInView = () => app.page.evaluate(`document.elementFromPoint(180, 300).closest('[aria-label]').ariaLabel`);
    const before = await rowInView();
    await app.tap('Get duplicates');
    await app.sees('Match on');
    assert.ok((await rows.count()) < 100);
    await app.tap('Back');
    assert.equal(await rowInView(), before);
    assert.doesNotMatch(before, /^Song 299/);
});

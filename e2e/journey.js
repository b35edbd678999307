import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { exportXml } from '../bench/exportXml';
import { AppInBrowser } from '../scripts/browser/appInBrowser';
import { makeTracks } from '../tests/support/tracks';

const EXAMPLE = 'examples/cluttered-library.xml';
export const REAL_EXPORT = '../shared/samples/exports/musicapp-1.1-cloud-large.xml';

/** The controls in view that have no name, or are under 44 points either way. A switch is tapped through its row. */
const poorControls = (page) =>
    page
        .locator('[role=button], [role=checkbox], [role=radio], [role=slider], [role=switch], input, textarea')
        .filter({ visible: true })
        .evaluateAll((controls) =>
            controls
                .filter((one) => one.isConnected)
                .filter((one) => {
                    const area = one.role === 'switch' ? one.closest('[tabindex="-1"]') : one;
                    return !(one.ariaLabel ?? one.textContent) || Math.min(area.offsetWidth, area.offsetHeight) < 44;
                })
                .map((one) => one.outerHTML.slice(0, 200)),
        );

/** A test on a fresh install, which fails on any console error or request that leaves localhost. */
export const journey = (name, options, steps) =>
    void test(name, { skip: options.skip }, async () => {
        const theme = options.theme ?? 'dark';
        const app = await AppInBrowser.open(theme);
        /** Checks the screen's controls. With SHOTS=1, also saves a picture of it in shots/. */
        const shot = async (label) => {
            assert.deepEqual(await poorControls(app.page), [], label);
            if (!process.env.SHOTS) return;
            await app.settled();
            await app.page.screenshot({ path: `shots/${theme}-${label}.png` });
        };
        try {
            await steps(app, shot);
            assert.deepEqual(
                app.problems.filter((problem) => !options.mayLog?.test(problem)),
                [],
            );
        } catch (error) {
            await app.page.screenshot({ path: `shots/failed-${name.replace(/\W+/g, '-').slice(0, 30)}.png` });
            throw error;
        } finally {
            await app.close();
        }
    });

export const importExample = async (app) => {
    await app.pick('Import library export', [EXAMPLE]);
    await app.sees('18 added, 0 skipped, 0 failed');
};

/** Taps the button and hands its picker these files, given by name and content. */
export const pickMadeUp = async (app, button, files) => {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'picked-'));
    for (const [name, content] of Object.entries(files)) fs.writeFileSync(path.join(folder, name), content);
    await app.page.getByText(/^Import finished/).waitFor({ state: 'detached' });
    await app.pick(
        button,
        Object.keys(files).map((name) => path.join(folder, name)),
    );
    await app
        .sees(/^Import (finished|stopped)|^Storage is full/, 120_000)
        .finally(() => fs.rmSync(folder, { recursive: true }));
};

/** Imports an export of these tracks, which are cloud tracks unless they say otherwise. */
export const importTracks = (app, list, options) => {
    const tracks = makeTracks(list.map((fields) => ({ status: fields.filePath ? 'dead' : 'cloud', ...fields })));
    return pickMadeUp(app, 'Import library export', { 'Library.xml': exportXml(tracks, options) });
};

export const searchAndFilter = async (app) => {
    for (const name of ['Get duplicates', 'Run', 'Filter', 'Apply']) await app.tap(name);
    await app.sees(/keeper by|a tie/);
};

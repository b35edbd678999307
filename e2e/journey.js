import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppInBrowser } from '../scripts/browser/appInBrowser';

export const EXAMPLE = 'examples/cluttered-library.xml';

/** A test on a fresh install, which fails on any console error or request that leaves localhost. */
export const journey = (name, options, steps) =>
    test(name, { skip: options.skip }, async () => {
        const look = options.look ?? 'dark';
        const app = await AppInBrowser.open(look);
        /** With SHOTS=1, saves a picture of the screen in shots/. */
        const shot = async (label) => {
            if (!process.env.SHOTS) return;
            await app.page.waitForTimeout(450);
            await app.page.screenshot({ path: `shots/${look}-${label}.png` });
        };
        try {
            await steps(app, shot);
            assert.deepEqual(app.problems, []);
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
    await app.tap('OK');
};

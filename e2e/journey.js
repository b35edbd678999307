import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppInBrowser } from '../scripts/browser/appInBrowser';

const EXAMPLE = 'examples/cluttered-library.xml';

/** The controls in view that have no name, or are under 44 points either way. */
const poorControls = (page) =>
    page
        .locator('[role=button], [role=checkbox], [role=radio], [role=slider]')
        .filter({ visible: true })
        .evaluateAll((controls) =>
            controls
                .filter(
                    (one) => !(one.ariaLabel ?? one.textContent) || Math.min(one.offsetWidth, one.offsetHeight) < 44,
                )
                .map((one) => one.outerHTML.slice(0, 200)),
        );

/** A test on a fresh install, which fails on any console error or request that leaves localhost. */
export const journey = (name, options, steps) =>
    test(name, { skip: options.skip }, async () => {
        const look = options.look ?? 'dark';
        const app = await AppInBrowser.open(look);
        /** Checks the screen's controls. With SHOTS=1, also saves a picture of it in shots/. */
        const shot = async (label) => {
            assert.deepEqual(await poorControls(app.page), [], label);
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

import { execFileSync } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { chromium, type Locator, type Page } from 'playwright-core';
import { serveFolder } from './staticServer';

/** The exported browser build in Chromium at phone size, driven as a user would. */
export class AppInBrowser {
    /** Console errors, uncaught errors, and requests that tried to leave the local server. */
    readonly problems: string[] = [];

    /** How many taps the user has made, those in the system's file picker aside. */
    taps = 0;

    private constructor(
        readonly page: Page,
        readonly close: () => Promise<void>,
    ) {}

    /** Starts with empty storage. The build is served from a copy, so nothing can lean on the project's folder. */
    static async open(colorScheme: 'dark' | 'light' = 'dark'): Promise<AppInBrowser> {
        const scratch = await fs.mkdtemp(path.join(os.tmpdir(), 'duplicate-remover-'));
        await fs.cp('dist', path.join(scratch, 'site'), { recursive: true });
        const server = await serveFolder(path.join(scratch, 'site'));
        const context = await chromium.launchPersistentContext(path.join(scratch, 'profile'), {
            executablePath: process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
            viewport: { width: 360, height: 740 },
            deviceScaleFactor: 2,
            colorScheme,
        });
        const app = new AppInBrowser(context.pages()[0], async () => {
            await context.close();
            server.close();
            await fs.rm(scratch, { recursive: true, force: true });
        });
        app.page.on('console', (message) => message.type() === 'error' && app.problems.push(message.text()));
        app.page.on('pageerror', (error) => app.problems.push(error.message));
        context.on('request', (request) => {
            if (
                !request
                    .url()
                    .replace(/^blob:/, '')
                    .startsWith(server.url) &&
                !request.url().startsWith('data:')
            ) {
                app.problems.push(`Request to ${request.url()}`);
            }
        });
        await app.page.goto(server.url);
        return app;
    }

    control(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** Taps the button of that name. Where a card lies over a page with the same button, the card's comes last. */
    tap(name: string | RegExp): Promise<void> {
        this.taps++;
        return this.control(name).last().click();
    }

    /** The row around a switch takes the tap. */
    async flip(name: string): Promise<void> {
        this.taps++;
        await this.control(name, 'switch').last().waitFor();
        await this.page
            .locator('[tabindex="-1"]', { has: this.control(name, 'switch') })
            .last()
            .click();
    }

    /** A sheet or card that is on its way out doesn't count, and has gone by the time this returns. */
    async sees(text: string | RegExp, timeout?: number): Promise<void> {
        const staying = this.page.locator(':not([inert] *)');
        await this.page.getByText(text).and(staying).filter({ visible: true }).first().waitFor({ timeout });
        await this.page.waitForFunction(`!document.querySelector('[data-testid=overlay][inert]')`);
    }

    /** Waits until nothing has moved or changed for 20 frames. */
    async settled(): Promise<void> {
        await this.page.evaluate('window.stillFrames = 0');
        await this.page.waitForFunction(`(() => {
            const places = [...document.querySelectorAll('[role]')].map((one) => one.getBoundingClientRect());
            const now = JSON.stringify(places);
            window.stillFrames = now === window.lastFrame ? window.stillFrames + 1 : 0;
            window.lastFrame = now;
            return window.stillFrames >= 20;
        })()`);
    }

    /** Asks once a frame, for up to 30 seconds. */
    async eventually(holds: () => Promise<boolean>, what: string): Promise<void> {
        for (
            const deadline = Date.now() + 30_000;
            !(await holds());
            await this.page.evaluate('new Promise(requestAnimationFrame)')
        ) {
            if (Date.now() > deadline) throw new Error(`Timed out: ${what}`);
        }
    }

    /** Enlarges the theme's text, and not the icons, as a phone's setting for large text does. Lasts until a reload. */
    async scaleText(factor: number): Promise<void> {
        const rules = ['font-size', 'line-height'].flatMap((property) =>
            Array.from(
                { length: 40 },
                (_, px) =>
                    `[style*=Jakarta][style*="${property}: ${px}px"] { ${property}: ${px * factor}px !important }`,
            ),
        );
        await this.page.addStyleTag({ content: rules.join('') });
    }

    async goTo(pageTitle: string): Promise<void> {
        await this.tap('Open menu');
        await this.tap(pageTitle);
    }

    async pick(buttonName: string | RegExp, files: string[]): Promise<void> {
        const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(buttonName)]);
        await chooser.setFiles(files);
    }

    async downloaded(start: () => Promise<void>): Promise<Buffer> {
        const [download] = await Promise.all([this.page.waitForEvent('download'), start()]);
        return fs.readFile(await download.path());
    }
}

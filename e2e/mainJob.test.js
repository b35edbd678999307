import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mp3File } from '../tests/support/audioBytes';
import { headingsInView, scrollBy, wholeGroupsInView } from './dupeList';
import { importTracks, journey, pickMadeUp, REAL_EXPORT, searchAndFilter } from './journey';

const MAX_TAPS = 14;

const pathsIn = (playlist) =>
    String(playlist)
        .split('\n')
        .filter((line) => line && !line.startsWith('#'));

for (const theme of ['dark', 'light']) {
    journey(`an export, through to the playlists for Music, ${theme}`, { theme }, async (app, shot) => {
        const file = (name, fields) => ({
            filePath: `/Users/sam/Music/Band/First/${name}.m4a`,
            format: 'aac',
            bitRateKbps: 256,
            sizeBytes: 6_400_000,
            trackNumber: 3,
            ...fields,
        });
        await importTracks(
            app,
            [
                file('03 Tide 1', { bitRateKbps: 128, playCount: 12 }),
                file('03 Tide', { title: 'TIDE' }),
                file('01 Allegro', { title: 'Allegro', trackNumber: 1 }),
                file('04 Allegro', { title: 'Allegro', trackNumber: 4 }),
                file('05 Ebb', { title: 'Ebb' }),
                { title: 'Ebb', ownership: 'appleMusic', bitRateKbps: 256 },
            ],
            { libraryId: 'A1', whole: true },
        );
        await searchAndFilter(app);
        await shot('40-review');
        assert.ok((await wholeGroupsInView(app)) >= 2, 'two whole groups are in view on arrival');
        await scrollBy(app, (await headingsInView(app))[0].y);
        assert.equal(await wholeGroupsInView(app), 3);

        await app.tap('Purge');
        await app.sees('Music is not changed');
        await shot('41-confirm');
        await app.tap('Confirm');
        await app.sees('2 to delete in Music');
        await shot('42-summary');
        await app.tap('Show steps');
        await app.sees('In Music it must show 2 songs');
        await shot('43-music');
        const folder = '/Users/sam/Music/Band/First';
        assert.deepEqual(pathsIn(await app.downloaded(() => app.tap(/^Share "Keepers"/))), [
            `${folder}/03 Tide.m4a`,
            `${folder}/05 Ebb.m4a`,
        ]);
        assert.deepEqual(pathsIn(await app.downloaded(() => app.tap(/^Share "To delete"/))), [
            `${folder}/03 Tide 1.m4a`,
        ]);
        assert.ok(app.taps <= MAX_TAPS, `${app.taps} taps`);
    });

    journey(`audio files, through to freed storage, ${theme}`, { theme }, async (app, shot) => {
        const song = (title, kbps) => mp3File({ title, artist: 'Band', album: 'First', seconds: 180, kbps });
        const untagged = mp3File({ seconds: 180 });
        const keepers = { 'Tide.mp3': song('Tide', 320), 'Ebb.mp3': song('Ebb', 128), 'Memo.mp3': untagged };
        const copies = {
            'Tide (1).mp3': song('Tide', 192),
            'Ebb cut.mp3': song('Ebb', 128).subarray(0, 500_000),
            'Memo (1).mp3': untagged,
        };
        const used = () => app.page.evaluate('navigator.storage.estimate().then(({ usage }) => usage)');
        await app.tap('Import audio files');
        await pickMadeUp(app, /^Chosen files/, { ...copies, ...keepers });
        const before = await used();
        await searchAndFilter(app);
        await shot('50-review');
        await app.tap('Purge');
        await app.flip('Also move local files to trash');
        await app.sees('Emptying it frees 7.7 MB');
        await shot('51-confirm');
        await app.tap('Confirm');
        await app.control(/^Open the trash/).waitFor();
        await shot('52-summary');
        await app.tap(/^Open the trash/);
        await app.sees('3 files, 7.7 MB');
        await shot('53-trash');
        await app.tap('Empty trash');
        await app.tap('Delete');
        await app.sees('3 files deleted, 7.7 MB freed');
        assert.ok(app.taps <= MAX_TAPS, `${app.taps} taps`);
        await app.eventually(async () => (await used()) < before - 6e6, 'the browser gives the space back');
    });
}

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
        await app.sees('Ignoring case finds 3 more copies');
        await app.flip('Case-sensitive');
        await app.sees(/^53 groups, respecting case/);
        await app.tap('Filter');
        await app.tap('Apply');
        await app.sees(/keeper by|a tie/);
        await shot('real-duplicates');

        await app.tap('Purge');
        await app.sees('Covers all groups (53), found respecting case.');
        await app.tap('Confirm');
        const queued = parseInt(await app.page.getByText(/^\d+ to delete in Music/).textContent());
        assert.ok(queued > 0);
        await app.tap('Done');
        const lines = String(await app.downloaded(() => app.tap('Export')))
            .trimEnd()
            .split('\n');
        assert.equal(lines.length, 114);
        assert.equal(
            lines.filter((line) => /^Group \d+\tDUP\t[^\t]+\t[^\t]*\t[^\t]*\t\d+:\d\d\tcloud$/.test(line)).length,
            queued,
        );

        await app.page.reload();
        await app.goTo('Duplicates');
        await app.sees(/^53 groups, respecting case/);
        await app.sees(/^Queued$/);
    },
);

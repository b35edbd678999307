import assert from 'node:assert/strict';
import fs from 'node:fs';
import { mp3File } from '../tests/support/audioBytes';
import { importTracks, journey, pickMadeUp, REAL_EXPORT, searchAndFilter } from './journey';

const VARIANTS = [
    { theme: 'dark', scale: 1 },
    { theme: 'light', scale: 1.6 },
];

const keptTitles = async (app) =>
    [...String(await app.downloaded(() => app.tap('Export'))).matchAll(/^Group \d+\tKEEP\t([^\t]*)/gm)].map(
        ([, title]) => title,
    );

const searchWithoutAlbum = async (app) => {
    await app.tap('Get duplicates');
    await app.flip('Album');
    for (const name of ['Run', 'Filter', 'Apply']) await app.tap(name);
};

for (const { theme, scale } of VARIANTS) {
    journey(`keeping the better spelling and the playlist's copy, ${theme}`, { theme }, async (app, shot) => {
        const onDrive = (drive) => ({
            title: 'Flow',
            filePath: `/Volumes/${drive}/Band/First/Flow.mp3`,
            sizeBytes: 9000,
        });
        await app.scaleText(scale);
        await importTracks(
            app,
            [
                ...[{ title: 'LET IT BE' }, { title: 'Let It Be' }],
                ...[{ bitRateKbps: 320 }, { bitRateKbps: 256, musicPlaylistIds: ['A'] }],
                ...[onDrive('Media'), onDrive('Backup')],
            ],
            { libraryId: 'L', whole: true },
        );
        await searchAndFilter(app);
        await app.tap('Purge');
        await shot('60-confirm');
        for (const [line, outcome] of [
            [/may be better spelled/, '1 keeper changed'],
            [/stays: in a playlist/, '1 to a copy of lower quality'],
        ]) {
            await app.tap(line);
            await app.control('Keep these instead').waitFor();
            await shot(`61-review-${line.source.slice(0, 3)}`);
            await app.tap('Keep these instead');
            await app.sees(outcome);
            await app.tap('Close the review');
            await app.tap('Purge');
        }
        await app.tap(/on another drive/);
        await app.tap('Remove all anyway');
        await app.sees('on "Media" and "Backup"');
        await shot('62-drives');
        await app.tap('Yes, remove 1');
        await app.tap('Close the review');
        assert.deepEqual(await keptTitles(app), ['Let It Be', 'Tide', 'Flow']);
        await app.tap('Purge');
        await app.tap('Confirm');
        await app.sees('3 to delete in Music');
        await shot('63-summary');
    });

    journey(
        `files that may be other recordings are held, each with its facts, ${theme}`,
        { theme },
        async (app, shot) => {
            const long = 'A Very Long Goodbye to All the Harbour Lights of Home (Extended)';
            const song = (title, fields) => mp3File({ title, artist: 'Band', album: 'First', seconds: 30, ...fields });
            await app.scaleText(scale);
            await app.tap('Import audio files');
            await pickMadeUp(app, /^Chosen files/, {
                'a.mp3': song(long, {
                    album: 'The Complete Harbour Sessions: Live Bonus Disc',
                    kbps: 192,
                    seconds: 31.5,
                }),
                'b.mp3': song(long),
                ...{ 'c.mp3': song('Ebb', { kbps: 192 }), 'd.mp3': song('Ebb', { seconds: 29.1 }) },
                ...{ 'Part 1.mp3': song('Talk'), 'Part 2.mp3': song('Talk', { recording: 1 }) },
                ...{ 'e.mp3': song('Tide', { kbps: 192 }), 'f.mp3': song('Tide') },
            });
            await searchWithoutAlbum(app);
            await app.tap('Purge');
            await app.tap(/is not a sure match/);
            await app.sees('0.9 s shorter than the keeper');
            await shot('64-unsure');
            await app.tap('Close the review');
            await shot('65-rows');
            await app.tap('Purge');
            await app.flip('Also move local files to trash');
            await app.tap('Confirm');
            await app.tap(/^Open the trash/);
            await app.tap('Empty trash');
            await app.tap('Delete');
            await app.sees('3 files may be the last copies');
            await shot('66-held');
            await app.tap('Keep');
            await app.sees('1 file deleted');
            await app.sees('Held: other audio than the keeper');
            await shot('67-trash');
        },
    );
}

journey('a real export: cleaning up what case hides', { skip: !fs.existsSync(REAL_EXPORT) }, async (app, shot) => {
    await app.pick('Import library export', [REAL_EXPORT]);
    await app.sees('1,954 added');
    await searchWithoutAlbum(app);
    await app.tap('Show: All groups');
    await app.tap(/^Depends on case/);
    await app.tap('Purge');
    await shot('real-case-confirm');
    await app.tap(/may be better spelled/);
    await app.tap('Keep these instead');
    await app.sees(/keepers? changed/);
    await app.tap('Close the review');
    await app.sees(/^3 of 56 groups/);
    await shot('real-case-kept');
    // The third keeper has something that its better-spelled copy lacks.
    assert.deepEqual(
        (await keptTitles(app)).map((title) => / (of|to|on) /i.exec(title)[1]),
        ['of', 'to', 'On'],
    );
    await app.tap('Purge');
    await app.tap('Confirm');
    await app.sees(/^\d to delete in Music/);
    await shot('real-case-summary');
});

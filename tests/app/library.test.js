import { screen, waitFor, within } from '@testing-library/react-native';
import fs from 'node:fs';
import { statusOf } from '../../src/content/trackWording';
import { sortTracks } from '../../src/dedupe/views/trackOrder';
import { Pacer } from '../../src/utils/steps';
import { mp3File } from '../support/audioBytes';
import { onDisk, phone, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';
import { SONG } from '../support/songs';
import { makeTracks } from '../support/tracks';

const THREE = [
    { title: 'B', artist: 'c', album: 'a', durationMs: 2000, playCount: 3, bitRateKbps: 128, status: 'dead' },
    { title: 'a', artist: 'B', album: 'C', durationMs: 3000, playCount: 1, dateAdded: '2021-03-04T12:00:00.000Z' },
    { title: 'C', artist: 'a', album: 'b', durationMs: 1000, playCount: 2, bitRateKbps: 96 },
];

beforeEach(app.launch);

test('a row gives every listed field and the status', async () => {
    await app.importTracks([{ playCount: 7, bitRateKbps: 256, dateAdded: '2021-03-04T12:00:00.000Z' }]);
    for (const text of ['Tide', 'Band • First', '3:20', '7 plays • 256 kbps • 4 Mar 2021', 'cloud'])
        await app.sees(text);
});

test('sorts by each field, and reverses on a second choice', async () => {
    await app.importTracks(THREE);
    const orders = { Title: 'aBC', Artist: 'CaB', Album: 'BCa', Duration: 'CBa', Plays: 'aCB' };
    Object.assign(orders, { 'Date added': 'BCa', 'Bit rate': 'aCB', Status: 'aCB', 'Import order': 'BaC' });
    for (const [field, order] of [...Object.entries(orders), [/^Import order/, 'CaB']]) {
        await app.tap('Sort');
        await app.tap(field);
        expect([field, app.titles().join('')]).toEqual([field, order]);
    }
});

test('numbers sort by their value, and the order lasts across a launch', async () => {
    const titles = [
        'Track B',
        'Track 100',
        'Track 10',
        'Track 09',
        'Track 2 part 11',
        'Track 2 part 3',
        'Track 0',
        'Track',
    ];
    await app.importTracks([2, 5, 0, 7, 3, 1, 6, 4].map((index) => ({ title: titles[index] })));
    for (const name of ['Sort', 'Title', 'Sort', /^Title/]) await app.tap(name);
    await waitFor(() => expect(app.titles()).toEqual(titles));
    await app.relaunch();
    await waitFor(() => expect(app.titles()).toEqual(titles));
});

test('a Library that is at its top shows the tracks that an import puts there', async () => {
    await app.importTracks([{ title: 'Old' }]);
    for (const name of ['Sort', /^Import order/]) await app.tap(name);
    await app.importTracks(Array.from({ length: 60 }, (_, n) => ({ title: `New ${n}` })));
    await waitFor(() => expect(app.titles()[0]).toBe('New 59'));
});

test('a sort by status puts like badges together', async () => {
    const kinds = [
        { status: 'dead', onComputer: true },
        { status: 'dead' },
        { status: 'dead', damaged: true },
        { status: 'local' },
        { status: 'local', damaged: true },
        { status: 'cloud' },
    ];
    const sorted = await new Pacer().run(sortTracks(makeTracks([...kinds, ...kinds]), { field: 'status' }));
    const runs = sorted.map(statusOf).filter((badge, index, badges) => badge !== badges[index - 1]);
    expect(runs).toEqual(['cloud', 'on your computer', 'damaged', 'local', 'dead']);
});

test('Delete asks first, and leaves no id in a group, a playlist or an intentional set', async () => {
    await app.importTracks([{}, {}, { title: 'Ebb' }, { title: 'Ebb' }]);
    await app.makePlaylist('Mix', [/^Tide/, /^Ebb/]);
    await app.search();
    await app.tap('Keep Ebb');
    await app.markIntentional(/^Tide • Band/);
    await app.goTo('Library');
    await app.select([/^Tide/, /^Ebb/]);
    await app.tap('Delete');
    await app.tap('Cancel');
    expect(app.rows()).toHaveLength(4);
    await app.tap('Delete');
    await app.sees('Delete 2 tracks?');
    const going = [1, 3].map((index) => app.stored('tracks')[index].id);
    await app.tap('Delete');
    await app.sees('2 tracks deleted');
    expect(app.titles()).toEqual(['Tide', 'Ebb']);
    await app.goTo('Duplicates');
    await app.sees('No duplicates found');
    const everything = JSON.stringify(
        ['tracks', 'searches', 'playlists', 'intentionalSets'].map((table) =>
            phone.database.prepare(`SELECT * FROM ${table}`).all(),
        ),
    );
    expect(going.filter((id) => everything.includes(id))).toEqual([]);
});

test('the question before one track is deleted names it', async () => {
    await app.importTracks([{ title: 'Ebb', status: 'dead' }, {}]);
    await app.select([/^Tide/]);
    await app.tap('Delete');
    await app.sees('Delete "Tide"?');
    await app.tap('Cancel');
    await app.goTo('Dead Tracks');
    await app.tap('Delete Ebb');
    await app.sees('Delete "Ebb"?');
});

test('untagged files are sorted by the names shown, whole', async () => {
    const names = ['b', `${'a'.repeat(70)} 2`, `${'a'.repeat(70)} 1`].map((name) => `${name}.mp3`);
    for (const [recording, name] of names.entries()) {
        await app.importChosen([writeOnDisk(name, mp3File({ recording }))]);
        await app.sees(name);
    }
    await app.tap('Sort');
    await app.tap('Title');
    expect(app.titles()).toEqual([...names].reverse());
});

test('the selection follows the library', async () => {
    await app.importTracks(['A', 'B', 'C'].map((title) => ({ title, status: 'dead' })));
    await app.select([/^A,/, /^B,/, /^C,/]);
    await app.goTo('Dead Tracks');
    for (const title of ['A', 'B']) {
        await app.tap(`Delete ${title}`);
        await app.tap('Delete');
        await app.seesNo(title);
    }
    await app.goTo('Library');
    await app.sees('1 selected');
    await app.tap('Add to new playlist');
    await app.saveName('Mix');
    await app.sees('1 track added to the new playlist');
});

test('Dead Tracks lists computer entries apart from lost tracks, each with its own Delete all', async () => {
    await app.importTracks([{ title: 'Lost', status: 'dead' }, { filePath: '/a.mp3' }]);
    await app.goTo('Dead Tracks');
    expect(app.titles()).toEqual(['Lost']);
    await app.tap('Delete all');
    await app.tap('Delete');
    await app.sees('No lost tracks');
    await app.tap('On your computer (1)');
    expect(app.rows()).toEqual([expect.stringMatching(/^Tide.*on your computer$/)]);
});

test('Dead Tracks opens on the lost tracks, and counts only those', async () => {
    await app.importTracks([{ filePath: '/a.mp3' }]);
    await app.goTo('Dead Tracks');
    await app.sees('0 lost tracks');
    expect([app.rows(), screen.queryByRole('button', { name: 'Delete all' })]).toEqual([[], null]);
});

test('after Delete all of the computer entries, the button does not aim at the lost tracks', async () => {
    await app.importTracks([{ title: 'Gone', status: 'dead' }, { filePath: '/a.mp3' }]);
    await app.goTo('Dead Tracks');
    for (const name of ['On your computer (1)', 'Delete all', 'Delete']) await app.tap(name);
    await app.controls('On your computer (0)');
    expect([app.rows(), screen.queryByRole('button', { name: 'Delete all' })]).toEqual([[], null]);
    await app.tap('Lost (1)');
    expect(app.titles()).toEqual(['Gone']);
});

test.each([
    [{ filePath: '/a.mp3' }, 'On your computer'],
    [{ status: 'cloud' }, 'In the cloud'],
])('Audition of %j says where the track is, and not that its file is missing', async (fields, place) => {
    await app.importTracks([fields]);
    await app.tap(/^Tide/);
    await app.tap('Audition');
    await app.sees(place);
    expect(screen.queryByText('File missing')).toBeNull();
});

describe('Track Info', () => {
    test('gives every field, and steps through the list that it was opened from', async () => {
        await app.importTracks([
            { ...THREE[0], sizeBytes: 4_200_000, cloudId: 'AB12', filePath: '/Music/B.m4a' },
            THREE[1],
        ]);
        await app.tap('Sort');
        await app.tap('Title');
        await app.tap(/^a, /);
        expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Show file' })).toBeDisabled();
        await app.tap('Next');
        const facts = `Title: B|Artist: c|Album: a|Duration: 0:02|Plays: 3|Status: dead, on your computer|Location: /Music/B.m4a|\
Bit rate: 128 kbps|Size: 4.2 MB (4,200,000 bytes)|Source: Library export|Import order: 1|Cloud ID: AB12`;
        for (const fact of [...facts.split('|'), /^Added: /, /^Last checked: /, /^ID: /]) await app.seesFact(fact);
        expect(screen.getByRole('button', { name: 'Show file' })).toBeDisabled();
        expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
        await app.tap('Previous');
        await app.seesFact('Title: a');
    });

    test('Show in library highlights the row', async () => {
        await app.importTracks([THREE[1], {}, { playCount: 4 }]);
        await app.search();
        await app.tap(/^Tide, .*4 plays/);
        await app.sees('2 of 2');
        await app.tap('Show in library');
        await app.sees('3 tracks');
        expect(within(await screen.findByRole('button', { selected: true })).getByText(/^4 plays/)).toBeOnTheScreen();
    });
});

describe('the player', () => {
    beforeEach(async () => {
        await app.importMusic({ 'a.mp3': SONG });
        await app.tap(/^Tête-à-tête/);
    });

    test('plays, pauses, seeks, and stops when the sheet closes', async () => {
        await app.tap('Audition');
        await app.tap('Pause');
        const [player] = phone.players;
        expect([player.file, player.status.playing]).toEqual([onDisk(app.MUSIC, 'a.mp3'), false]);
        await app.fire(screen.getByLabelText('Seek'), 'slidingComplete', 61);
        await app.sees('1:01 / 2:05');
        await app.tap('Play');
        expect(player.status.playing).toBe(true);
        await app.tap('Close');
        expect([player.status.playing, player.removed, player.released]).toEqual([false, true, true]);
    });

    test('stops past the end of a file that is cut off, and can go back', async () => {
        phone.audioEndsAt = 60;
        await app.tap('Audition');
        await app.controls('Pause');
        await app.fire(screen.getByLabelText('Seek'), 'slidingComplete', 100);
        await app.controls('Play');
        await app.fire(screen.getByLabelText('Seek'), 'slidingComplete', 30);
        await app.tap('Play');
        await app.sees('0:30 / 2:05');
        expect(phone.players.map(({ status }) => status.playing)).toEqual([true]);
    });

    test.each([
        ['is gone', fs.rmSync, 'File missing'],
        ["won't load", fs.truncateSync, "This file can't be played"],
    ])('says so when the file %s', async (_, damage, message) => {
        damage(onDisk(app.MUSIC, 'a.mp3'));
        await app.tap('Audition');
        await app.sees(message);
    });
});

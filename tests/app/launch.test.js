import { render, screen } from '@testing-library/react-native';
import fs from 'node:fs';
import { App } from '../../App';
import { exportXml } from '../../bench/exportXml';
import { madeUpLibrary, SHAPES } from '../../bench/madeUpLibrary';
import { Job } from '../../src/services/operations';
import { onDisk, phone, writeOnDisk } from '../support/phone/phone';
import * as app from '../support/renderedApp';

beforeEach(app.launch);

test('a file that is not an export is refused with its cause, and adds nothing', async () => {
    phone.picked = [writeOnDisk('Library.xml', exportXml(madeUpLibrary(900, SHAPES.typical)).slice(0, -40))];
    await app.startImport('Import library export');
    await app.sees("This file isn't a library export");
    await app.sees(/cut off.*File > Library > Export Library/);
    await app.tap('OK');
    await app.sees('Your library is empty');
});

test('when the disk fills during an import, the message shows and earlier tracks stay', async () => {
    phone.picked = [writeOnDisk('Library.xml', exportXml(madeUpLibrary(3000, SHAPES.typical)))];
    phone.database.pragma(`max_page_count = ${phone.database.pragma('page_count', { simple: true }) + 20}`);
    await app.startImport('Import library export');
    await app.sees('Storage is full');
    const { length } = app.stored('tracks');
    expect([length > 0, length < 3000]).toEqual([true, true]);
    await app.relaunch();
    expect(app.stored('tracks')).toHaveLength(length);
});

test('an operation that a kill left running is shown as failed, once', async () => {
    await app.importTracks([{}]);
    const release = app.holdAtCall(Job.prototype, 'inSteps', 1);
    await app.tap('Get duplicates');
    await app.tap('Run');
    await release(() => phone.database.backup(onDisk('killed.db')));
    await app.quit();
    fs.copyFileSync(onDisk('killed.db'), onDisk('documents/SQLite/library.db'));
    await app.launch();
    await app.sees('The last search failed');
    await app.relaunch();
    await app.sees('1 track');
    expect(screen.queryByText('The last search failed')).toBeNull();
});

test('a library from a newer version is left as it is, with a message', async () => {
    phone.database.pragma('user_version = 99');
    await app.quit();
    render(<App />);
    await app.sees(/Nothing was changed.*newer version/);
    expect(phone.database.open).toBe(false);
});

test('a render error shows a message and a way back', async () => {
    await app.importTracks([{}]);
    console.error.mockImplementation(() => undefined);
    app.stored('tracks')[0].lastCheckedAt = 'never';
    await app.tap(/^Tide/);
    await app.sees("This screen couldn't be shown");
    await app.tap('Back to Library');
    expect(app.titles()).toEqual(['Tide']);
    console.error.mockClear();
});

import fs from 'node:fs';
import path from 'node:path';
import { chosenFileAt } from '../../../scripts/node/nodeFiles';
import { TestLibrary } from '../../support/testLibrary';

let library;
beforeEach(async () => (library = await TestLibrary.with([])));

const failed = () => library.all('importFailures').map(({ name }) => name);
const storeAsFormat3 = (id, name) =>
    library.engine.catalog.commit(() => ({ put: { importFailures: [{ id, name, cause: 'It failed.' }] } }));

describe("a chosen file's failure", () => {
    test('is listed once however often the file is chosen, and apart from those of its name', async () => {
        const names = ['a/cover.jpg', 'b/cover.jpg', 'c/cover.jpg'];
        for (const [index, name] of names.entries()) library.write(name, index < 2 ? 'same' : 'other');
        for (const chosen of [names.slice(0, 2), [names[2]], names, [names[0]]]) await library.importChosen(...chosen);
        expect(failed()).toEqual(['cover.jpg', 'cover.jpg', 'cover.jpg']);
    });

    test('leaves when the same bytes are taken', async () => {
        library.write('a.mp3');
        const { files } = library.engine;
        const { copy } = files;
        files.copy = () => Promise.reject(new Error('I/O error'));
        await library.importChosen('a.mp3');
        expect(failed()).toEqual(['a.mp3']);
        files.copy = copy;
        await library.importChosen('a.mp3');
        expect(failed()).toEqual([]);
    });

    test("is known by its name if the file couldn't be opened", async () => {
        library.write('a.mp3');
        const open = () => Promise.reject(new Error('Offline'));
        await library.commands.importChosenFiles([{ ...chosenFileAt(library.at('a.mp3')), open }]);
        expect(failed()).toEqual(['a.mp3']);
        await library.importChosen('a.mp3');
        expect(failed()).toEqual([]);
    });

    test('leaves when it is imported as the export that it is', async () => {
        await library.importEntries({ cloudId: 'X' });
        const chosen = () => chosenFileAt(path.join(library.home, 'Library.xml'));
        await library.commands.importChosenFiles([chosen()]);
        expect(failed()).toEqual(['Library.xml']);
        await library.commands.importExport(chosen());
        expect(failed()).toEqual([]);
    });

    test('that format 3 stored is not listed twice', async () => {
        await storeAsFormat3('chosen/a.mp3', 'a.mp3');
        library.write('a.mp3', 'junk');
        await library.importChosen('a.mp3');
        expect(library.all('importFailures')).toMatchObject([{ cause: expect.stringMatching(/^No audio/) }]);
    });
});

describe('the failure of an entry without a Persistent ID', () => {
    const GOOD = { title: 'Tide', artist: 'Band', album: 'First', filePath: '/Music/1.mp3' };
    const BAD = { ...GOOD, playCount: -1 };
    const WHOLE = { libraryId: 'L', whole: true };

    test.each([{}, { libraryId: 'L' }, WHOLE])('leaves when that one of two is corrected (%j)', async (options) => {
        const twin = { ...BAD, filePath: '/Music/2.mp3' };
        for (const [entries, count] of [
            [[BAD, twin], 2],
            [[GOOD, twin], 1],
            [[GOOD, { ...twin, playCount: 0 }], 0],
        ]) {
            await library.importExport(entries, options);
            expect(failed()).toEqual(Array(count).fill('Tide • Band'));
        }
    });

    test.each(['Tide', 'Band', 'First'])('leaves when a bad byte in %s is corrected', async (text) => {
        const other = await TestLibrary.with([]);
        await other.importEntries(GOOD);
        const file = path.join(other.home, 'Library.xml');
        fs.writeFileSync(file, fs.readFileSync(file, 'latin1').replace(text, '\xff'), 'latin1');
        await library.commands.importExport(chosenFileAt(file));
        expect(failed()).toHaveLength(1);
        await library.importEntries(GOOD);
        expect(failed()).toEqual([]);
    });

    test('outlasts other libraries and playlists, and leaves when its whole library no longer fails', async () => {
        await library.importExport([BAD], WHOLE);
        await library.importExport([GOOD], { ...WHOLE, libraryId: 'M' });
        await library.importExport([{ title: 'Ebb' }], { libraryId: 'L' });
        expect(failed()).toHaveLength(1);
        await library.importExport([{ title: 'Renamed' }], WHOLE);
        expect(failed()).toEqual([]);
    });

    test.each([
        [BAD, 1],
        [GOOD, 0],
    ])('that format 3 stored is replaced or mended', async (entry, count) => {
        await storeAsFormat3('entry/Tide • Band', 'Tide • Band');
        await library.importExport([entry], WHOLE);
        expect(failed()).toHaveLength(count);
    });
});

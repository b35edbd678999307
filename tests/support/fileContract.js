import { MUSIC_ROOT, TRASH_ROOT } from '../../src/types/files';

const BYTES = Uint8Array.from({ length: 1_200_000 }, (_, index) => index % 251);
const NAME = 'Été 100%25 #1 + [Live].mp3';

export const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));

/**
 * What every FileAccess must do. `open` gives the adapter, a root to work in, a way to bring bytes to it, and as
 * `refused` the characters that the root can't have in a name.
 */
export const fileContract = (name, open) =>
    describe(`the FileAccess contract: ${name}`, () => {
        let files, bring, refused, file, at;
        const contentOf = (ref) => files.reading(ref, async (source) => Buffer.from(await source.read(0, source.size)));

        beforeEach(async () => {
            let root;
            ({ files, root, bring, refused = '' } = await open());
            at = (path) => ({ root, path });
            file = at(`a b/c/${NAME}`);
            await files.copy(bring(BYTES), file);
        });

        test('a copy makes its folders, and is listed under its very name', async () => {
            expect(await files.canRead(file.root)).toBe(true);
            expect(await files.list(at(''))).toEqual([{ name: 'a b', isFolder: true }]);
            expect(await files.list(at('a b/c'))).toEqual([{ name: NAME, isFolder: false }]);
            expect(await files.list(at('a'))).toEqual([]);
        });

        test('every printable ASCII character works in a name, and a copy says where it was made', async () => {
            for (const [index, character] of PRINTABLE_ASCII.entries()) {
                if (character === '/') continue;
                const nameWith = (middle) => `${index} é${middle}41`;
                const asked = nameWith(character);
                const given = nameWith(refused.includes(character) ? '_' : character);
                const made = await files.copy(bring(Uint8Array.of(index)), at(`${asked}/${asked}`));
                expect(made).toEqual(at(`${given}/${given}`));
                expect(await files.list(at(given))).toEqual([{ name: given, isFolder: false }]);
                expect([await files.sizeOf(made), ...(await contentOf(made))]).toEqual([1, index]);
                await files.remove(made);
                expect(await files.list(at(given))).toEqual([]);
            }
        });

        test('a folder named like a song is a folder, and an empty file has size 0', async () => {
            const empty = await files.copy(bring(new Uint8Array(0)), at('x/Album.flac/empty'));
            expect(await files.list(at('x'))).toEqual([{ name: 'Album.flac', isFolder: true }]);
            expect([await files.sizeOf(empty), (await contentOf(empty)).length]).toEqual([0, 0]);
        });

        describe('a move', () => {
            const kept = { root: MUSIC_ROOT, path: `kept/${NAME}` };
            const trashed = { root: TRASH_ROOT, path: 'new/x' };
            beforeEach(() => files.copy(file, kept));

            test('makes its folders, leaves nothing behind, and can be undone', async () => {
                await files.move(kept, trashed);
                expect([await files.sizeOf(kept), await files.list({ ...kept, path: 'kept' })]).toEqual([null, []]);
                expect(await files.list({ ...trashed, path: 'new' })).toEqual([{ name: 'x', isFolder: false }]);
                await files.move(trashed, kept);
                expect(await files.sizeOf(trashed)).toBeNull();
                expect((await contentOf(kept)).equals(BYTES)).toBe(true);
            });

            test('frees its old place for another file, and never overwrites', async () => {
                await files.move(kept, trashed);
                await files.copy(bring(Uint8Array.of(1)), kept);
                await expect(files.move(trashed, kept)).rejects.toBeDefined();
                expect(await files.sizeOf(kept)).toBe(1);
                await files.remove(kept);
                expect((await contentOf(trashed)).equals(BYTES)).toBe(true);
            });

            test("refuses a missing file, and any root but the app's own", async () => {
                const outside = bring(Uint8Array.of(1));
                await expect(files.move({ ...kept, path: 'none' }, trashed)).rejects.toBeDefined();
                await expect(files.move(outside, trashed)).rejects.toThrow("app's own");
                await expect(files.move(kept, { root: `${outside.root}2`, path: '' })).rejects.toThrow("app's own");
                const sizes = await Promise.all([outside, kept, trashed].map((ref) => files.sizeOf(ref)));
                expect(sizes).toEqual([1, BYTES.length, null]);
            });
        });

        test('reads ranges, giving fewer bytes only at the end', async () => {
            const ranges = await files.reading(file, async ({ size, read }) => [
                size,
                [...(await read(300, 2))],
                (await read(size - 3, 10)).length,
                (await read(size + 1, 10)).length,
            ]);
            expect(ranges).toEqual([BYTES.length, [49, 50], 3, 0]);
        });

        test('a copy is whole, leaves its source, and never overwrites', async () => {
            const copy = { root: TRASH_ROOT, path: 'x' };
            await files.copy(file, copy);
            await expect(files.copy(bring(Uint8Array.of(1)), file)).rejects.toBeDefined();
            for (const ref of [file, copy]) expect((await contentOf(ref)).equals(BYTES)).toBe(true);
        });

        test('a missing file or a folder has no size, and removing twice is harmless', async () => {
            expect([await files.sizeOf(file), await files.sizeOf(at('a b'))]).toEqual([BYTES.length, null]);
            await files.remove(file);
            await files.remove(file);
            expect(await files.sizeOf(file)).toBeNull();
            await expect(contentOf(file)).rejects.toBeDefined();
            await expect(files.copy(file, at('d.mp3'))).rejects.toBeDefined();
            expect(await files.sizeOf(at('d.mp3'))).toBeNull();
        });

        test('tells files apart, opens a URI, and knows a root that cannot be read', async () => {
            expect(await files.identify(file)).toBe(await files.identify({ ...file }));
            expect(await files.identify(file)).not.toBe(await files.identify(at(NAME)));
            const opened = await files.openUri(file);
            expect(opened.uri).toMatch(/^(file|content|blob):/);
            opened.release();
            expect(await files.canRead('file:///no/such/folder')).toBe(false);
        });
    });

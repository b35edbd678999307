import { TRASH_ROOT } from '../../src/types/files';

const BYTES = Uint8Array.from({ length: 1_200_000 }, (_, index) => index % 251);
const NAME = 'Été 100%25 #1 + ?.mp3';

/** What every FileAccess must do. `open` gives the adapter, a root to work in, and a way to bring bytes to it. */
export const fileContract = (name, open) =>
    describe(`the FileAccess contract: ${name}`, () => {
        let files, bring, file, at;
        const contentOf = (place) =>
            files.reading(place, async (source) => Buffer.from(await source.read(0, source.size)));

        beforeEach(async () => {
            let root;
            ({ files, root, bring } = await open());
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
            for (const place of [file, copy]) expect((await contentOf(place)).equals(BYTES)).toBe(true);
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

        test('tells files apart, lends a URI, and knows a root that cannot be read', async () => {
            expect(await files.identify(file)).toBe(await files.identify({ ...file }));
            expect(await files.identify(file)).not.toBe(await files.identify(at(NAME)));
            const loan = await files.lend(file);
            expect(loan.uri).toMatch(/^(file|content|blob):/);
            loan.release();
            expect(await files.canRead('file:///no/such/folder')).toBe(false);
        });
    });

import fs from 'node:fs';
import path from 'node:path';
import { scratchFolder } from './scratch';

/** What every ChosenFile must do. `choose` is given a file's path, and gives it as chosen along with the adapter. */
export const chosenFileContract = (name, choose) =>
    describe(`the ChosenFile contract: ${name}`, () => {
        let original, chosen, files;

        beforeEach(async () => {
            original = path.join(scratchFolder(), 'Song [Live].mp3');
            fs.writeFileSync(original, 'song');
            ({ chosen, files } = await choose(original));
        });

        test('opens as one readable copy, which goes at release while the original stays', async () => {
            const place = await chosen.open();
            expect([chosen.name, await chosen.open()]).toEqual(['Song [Live].mp3', place]);
            expect(Buffer.from(await files.reading(place, ({ read }) => read(0, 9))).toString()).toBe('song');
            await chosen.release();
            await chosen.release();
            expect([await files.sizeOf(place), fs.readFileSync(original, 'utf8')]).toEqual([null, 'song']);
        });

        test('the original outlives a caller that removes what it was handed', async () => {
            await files.remove(await chosen.open());
            await chosen.release();
            expect(fs.readFileSync(original, 'utf8')).toBe('song');
        });

        test('can be released unopened, and then no longer opens', async () => {
            await chosen.release();
            await expect(chosen.open()).rejects.toBeDefined();
            expect(fs.readFileSync(original, 'utf8')).toBe('song');
        });

        test('a release during the opening leaves no copy', async () => {
            const [place] = await Promise.all([chosen.open(), chosen.release()]);
            expect(await files.sizeOf(place)).toBeNull();
        });
    });

import fs from 'node:fs';
import { fileRefAt } from '../../../scripts/node/nodeFiles';
import { tallyOf, TestLibrary } from '../../support/testLibrary';

const EXPORTS = '../shared/samples/exports';
const sampleTest = fs.existsSync(EXPORTS) ? test : test.skip;

sampleTest('the sample exports give their counts and searches', async () => {
    for (const [name, { added, skipped, dead, searches }] of Object.entries(
        JSON.parse(fs.readFileSync(`${EXPORTS}/expected.json`)),
    )) {
        const library = await TestLibrary.with([]);
        const tally = await tallyOf(
            library.commands.importExport({ open: async () => fileRefAt(`${EXPORTS}/${name}`) }),
        );
        expect(tally).toMatchObject({ added, skipped, failures: [] });
        expect(library.all('tracks').filter(({ status }) => status === 'dead')).toHaveLength(dead);
        for (const { groups, members, ...options } of searches) {
            const { groups: found } = await library.search(options);
            expect([found.length, found.flatMap((group) => group.members).length]).toEqual([groups, members]);
        }
    }
});

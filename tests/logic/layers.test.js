import { spawnSync } from 'node:child_process';

const SOURCE = `import { openEngine } from '../services/engine';
import type { Job } from '../services/job';
import { useSession } from '../store/session';
export const reach = (job: Job) => [job, openEngine, useSession];
`;

test("ESLint refuses a screen the services and the session's engine, but not their types", () => {
    const options = ['eslint', '--stdin', '--stdin-filename', 'src/screens/LibraryPage.tsx', '--format', 'json'];
    // In a single run the TypeScript parser would read the file on disk, and not this text.
    const env = { ...process.env, TSESTREE_SINGLE_RUN: 'false' };
    const [{ messages }] = JSON.parse(spawnSync('npx', options, { input: SOURCE, encoding: 'utf8', env }).stdout);
    expect(messages.map(({ line, ruleId }) => [line, ruleId])).toEqual([
        [1, 'no-restricted-imports'],
        [3, 'no-restricted-imports'],
    ]);
});

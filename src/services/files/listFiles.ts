import { compareFileNames, isInBin } from '../../formats/fileNames';
import type { FileAccess } from '../../types/files';
import { sortInSteps, type Pacer } from '../../utils/steps';

/** The files under a root, in name order, leaving out hidden ones and bins. A folder that two paths lead to is read once. */
export const listFiles = async (
    files: FileAccess,
    root: string,
    pacer: Pacer,
): Promise<{ paths: string[]; unreadableFolders: string[] }> => {
    const found = { paths: [] as string[], unreadableFolders: [] as string[] };
    const seen = new Set<string>();

    const visit = async (path: string): Promise<void> => {
        await pacer.checkpoint();
        const identity = await files.identify({ root, path });
        if (seen.has(identity)) return;
        seen.add(identity);
        const entries = await files.list({ root, path }).catch(() => null);
        if (!entries) found.unreadableFolders.push(path);
        const shown = entries?.filter(({ name }) => !name.startsWith('.') && !isInBin(`${name}/`)) ?? [];
        for (const entry of await pacer.run(sortInSteps(shown, (a, b) => compareFileNames(a.name, b.name)))) {
            await pacer.checkpoint();
            const child = path ? `${path}/${entry.name}` : entry.name;
            if (entry.isFolder) await visit(child);
            else found.paths.push(child);
        }
    };
    await visit('');
    return found;
};

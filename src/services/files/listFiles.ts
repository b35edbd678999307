import type { FileAccess } from '../../types/files';
import type { Pacer } from '../../utils/steps';

/** The files under a root, in name order, leaving out hidden ones. A folder that two paths lead to is read once. */
export const listFiles = async (
    files: FileAccess,
    root: string,
    pacer: Pacer,
): Promise<{ paths: string[]; unreadableFolders: number }> => {
    const found = { paths: [] as string[], unreadableFolders: 0 };
    const seen = new Set<string>();

    const visit = async (path: string): Promise<void> => {
        await pacer.breathe();
        const identity = await files.identify({ root, path });
        if (seen.has(identity)) return;
        seen.add(identity);
        const entries = await files.list({ root, path }).catch(() => null);
        if (!entries) found.unreadableFolders++;
        for (const { name, isFolder } of entries?.sort((a, b) => (a.name < b.name ? -1 : 1)) ?? []) {
            if (name.startsWith('.')) continue;
            const child = path ? `${path}/${name}` : name;
            if (isFolder) await visit(child);
            else found.paths.push(child);
        }
    };
    await visit('');
    return found;
};

import type { ChosenFile, FileRef } from '../../types/files';

/** `removeCopy` runs once, also when the copy was never made or was left unfinished. */
export const chosenFile = (
    name: string,
    makeCopy: () => Promise<FileRef>,
    removeCopy: () => Promise<void>,
): ChosenFile => {
    let opening: Promise<FileRef> | undefined;
    let releasing: Promise<void> | undefined;

    const remove = async (): Promise<void> => {
        await opening?.catch(() => undefined);
        await removeCopy();
    };
    return {
        name,
        open: async () => {
            if (releasing) throw new Error('The chosen file was already released.');
            return (opening ??= makeCopy());
        },
        // The system clears temporary files in time, so one that won't go is no loss.
        release: () => (releasing ??= remove().catch(() => undefined)),
    };
};

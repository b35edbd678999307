import type { FileTags } from './track';

/** The app's own two folders. Any other root is the URI of a picked folder or file. */
export const MUSIC_ROOT = 'music';
export const TRASH_ROOT = 'trash';

export interface Place {
    root: string;
    /** Relative to the root, with `/` between names. Empty for the root itself. */
    path: string;
}

export interface ByteSource {
    size: number;
    /** Gives fewer bytes than asked for only at the end of the file. */
    read(offset: number, length: number): Promise<Uint8Array>;
}

export interface FolderEntry {
    name: string;
    isFolder: boolean;
}

export interface FileAccess {
    /** Whether a root can be read now. While it can't, nothing is known of the files in it. */
    canRead(root: string): Promise<boolean>;
    list(folder: Place): Promise<FolderEntry[]>;
    /** Null when there is no such file. */
    sizeOf(file: Place): Promise<number | null>;
    /** The same text for two places that are known to be one file. */
    identify(place: Place): Promise<string>;
    /** Opens the file for as long as `work` takes. */
    reading<T>(file: Place, work: (source: ByteSource) => Promise<T>): Promise<T>;
    /** Makes the folders that it needs, and fails rather than overwrite. */
    copy(from: Place, to: Place): Promise<void>;
    /** Does nothing when there is no such file. */
    remove(file: Place): Promise<void>;
    /** Lends a URI that the player and the share sheet can open. */
    lend(file: Place): Promise<Loan>;
}

export interface Loan {
    uri: string;
    release(): void;
}

/** A picker's temporary copy of a file. */
export interface ChosenFile {
    name: string;
    place: Place;
}

export interface TagReader {
    /**
     * Throws when the file is not audio that it can read. It samples a large file for damage, unless `thorough` asks
     * it to read the file through.
     */
    read(source: ByteSource, options?: { thorough?: boolean }): Promise<FileTags>;
}

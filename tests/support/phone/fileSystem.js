// The native half of expo-file-system on a real folder, after its Kotlin and Swift sources. Expo's own JavaScript runs
// on top of it.
import fs from 'node:fs';
import path from 'node:path';
import { FileHandle } from './fileHandle';
import { isAndroid, nativeCall, onDisk, phone } from './phone';
import { fileUri, folderUri, isContent, mayTouch, pathOfUri, regainAccess, uriInTree } from './uris';

export { pathOfUri, treeUri } from './uris';

const permittedPath = (uri) => {
    if (!mayTouch(uri)) throw new Error(`Missing permission for ${uri}`);
    return pathOfUri(uri);
};

const statsOf = (uri) => {
    const file = pathOfUri(uri);
    return fs.existsSync(file) ? fs.statSync(file) : null;
};

/** Android's storage replaces the characters that FAT refuses, and numbers a name that is taken. */
const freeDocumentPath = (folder, name) => {
    if (/^\.{0,2}$|[/\\]/.test(name)) throw new Error('child name must be a single path segment');
    const wanted = path.join(permittedPath(folder), name.replace(/["*:<>?|]/g, '_'));
    let file = wanted;
    for (let number = 1; fs.existsSync(file); number++) file = `${wanted} (${number})`;
    return file;
};

class Entry {
    constructor(uri) {
        this.uri = uri;
    }
    validatePath() {}
    delete() {
        nativeCall('delete');
        fs.rmSync(permittedPath(this.uri), { recursive: true });
    }
    get localPath() {
        if (isContent(this.uri)) throw new Error('This does not work with a content URI');
        return permittedPath(this.uri);
    }
}

class FileSystemFile extends Entry {
    get exists() {
        nativeCall('exists');
        return mayTouch(this.uri) && !!statsOf(this.uri)?.isFile();
    }
    get size() {
        nativeCall('size');
        // A failed query of an Android document reads as 0.
        if (phone.sizesUnknown) return isContent(this.uri) ? 0 : null;
        return (mayTouch(this.uri) ? statsOf(this.uri)?.size : null) ?? null;
    }
    create() {
        nativeCall('create');
        fs.writeFileSync(this.localPath, '', { flag: 'wx' });
    }
    write(content, { append = false } = {}) {
        nativeCall('write');
        const file = statsOf(this.uri) ? permittedPath(this.uri) : this.localPath;
        fs.writeFileSync(file, content, { flag: append ? 'a' : 'w' });
    }
    async copy(target) {
        nativeCall('copy');
        fs.copyFileSync(permittedPath(this.uri), target.localPath, fs.constants.COPYFILE_EXCL);
        // Android copies as many bytes as the descriptor says that it has, which for a pipe is none.
        if (isContent(this.uri) && phone.documentsAreStreamed) fs.truncateSync(target.localPath);
    }
    async move(target) {
        nativeCall('move');
        if (statsOf(target.uri)) throw new Error('Destination already exists');
        fs.renameSync(this.localPath, target.localPath);
        this.uri = target.uri;
    }
    open(mode) {
        nativeCall('open');
        if (statsOf(this.uri)?.isDirectory()) throw new Error('Is a directory');
        return new FileHandle(permittedPath(this.uri), mode, isContent(this.uri));
    }
}

class FileSystemDirectory extends Entry {
    /** iOS can still see a folder that it may no longer list. */
    get exists() {
        nativeCall('exists');
        return (mayTouch(this.uri) || !isAndroid) && !!statsOf(this.uri)?.isDirectory();
    }
    create({ intermediates = false, idempotent = false } = {}) {
        nativeCall('create');
        if (!statsOf(this.uri)) fs.mkdirSync(this.localPath, { recursive: intermediates });
        else if (!idempotent || !fs.statSync(this.localPath).isDirectory()) throw new Error('It already exists');
    }
    createFile(name) {
        nativeCall('createFile');
        const file = freeDocumentPath(this.uri, name);
        fs.writeFileSync(file, '');
        return { uri: uriInTree(this.uri, file) };
    }
    createDirectory(name) {
        nativeCall('createDirectory');
        const folder = freeDocumentPath(this.uri, name);
        fs.mkdirSync(folder);
        return { uri: `${uriInTree(this.uri, folder)}/` };
    }
}

const ownFolder = (name) => {
    fs.mkdirSync(onDisk(name), { recursive: true });
    return `${fileUri(onDisk(name))}/`;
};

export const nativeFileSystem = {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
    get documentDirectory() {
        return ownFolder('documents');
    },
    get cacheDirectory() {
        return ownFolder('cache');
    },
    async pickDirectoryAsync() {
        if (!phone.picked) throw new Error('File picking was cancelled by the user');
        const uri = isContent(phone.picked) ? phone.picked : folderUri(decodeURIComponent(phone.picked.slice(7)));
        regainAccess(pathOfUri(uri));
        return { uri };
    },
};

export const nativeLegacyFileSystem = {
    async readDirectoryAsync(uri) {
        nativeCall('readDirectory');
        if (isContent(uri)) throw new Error("Can't read Storage Access Framework directory");
        return fs.readdirSync(permittedPath(uri));
    },
    async readSAFDirectoryAsync(uri) {
        nativeCall('readDirectory');
        if (!isContent(uri)) throw new Error(`The URI '${uri}' is not a Storage Access Framework URI`);
        return fs.readdirSync(permittedPath(uri)).map((name) => uriInTree(uri, path.join(pathOfUri(uri), name)));
    },
    async copyAsync({ from, to }) {
        nativeCall('copy');
        fs.copyFileSync(permittedPath(from), new FileSystemFile(to).localPath);
    },
};

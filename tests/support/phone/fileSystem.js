// The native half of expo-file-system, on a real folder. Expo's own File, Directory and Paths run on top of it.
// A `content://` URI is a document on Android's storage, which is the disk's `storage` folder.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { onDisk, phone } from './phone';

const isContent = (uri) => uri.startsWith('content:');
const lastId = (uri) => decodeURIComponent(uri.replace(/\/$/, '').replace(/^.*\//, ''));

export const treeUri = (folder) =>
    `content://com.android.externalstorage.documents/tree/${encodeURIComponent(`primary:${folder}`)}`;

export const pathOfUri = (uri) =>
    isContent(uri) ? onDisk('storage', lastId(uri).replace(/^primary:/, '')) : fileURLToPath(uri);

const childUri = (uri, name) => {
    if (!isContent(uri)) return pathToFileURL(path.join(pathOfUri(uri), name)).href;
    const id = lastId(uri).endsWith(':') ? lastId(uri) + name : `${lastId(uri)}/${name}`;
    return `${/^.*?\/tree\/[^/]+/.exec(uri)[0]}/document/${encodeURIComponent(id)}`;
};

class Entry {
    constructor(uri) {
        this.uri = uri;
    }
    validatePath() {}
    get stats() {
        return fs.statSync(pathOfUri(this.uri), { throwIfNoEntry: false });
    }
    delete() {
        fs.rmSync(pathOfUri(this.uri), { recursive: true });
    }
    refuseContent(what) {
        if (isContent(this.uri)) throw new Error(`${what} does not work with a content URI`);
    }
}

class FileSystemFile extends Entry {
    get exists() {
        return !!this.stats?.isFile();
    }
    get size() {
        return this.stats.size;
    }
    create() {
        this.refuseContent('create');
        fs.writeFileSync(pathOfUri(this.uri), '', { flag: 'wx' });
    }
    write(text) {
        fs.writeFileSync(pathOfUri(this.uri), text);
    }
    async copy(target) {
        target.refuseContent('Copying to a new file');
        fs.copyFileSync(pathOfUri(this.uri), pathOfUri(target.uri), fs.constants.COPYFILE_EXCL);
    }
    open(mode) {
        const descriptor = fs.openSync(pathOfUri(this.uri), mode === 'r' ? 'r' : 'r+');
        return {
            offset: 0,
            size: this.size,
            readBytes(length) {
                const bytes = new Uint8Array(length);
                const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
                this.offset += count;
                return bytes.subarray(0, count);
            },
            writeBytes(bytes) {
                this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
            },
            close: () => fs.closeSync(descriptor),
        };
    }
}

class FileSystemDirectory extends Entry {
    get exists() {
        return !!this.stats?.isDirectory();
    }
    create({ intermediates = false, idempotent = false } = {}) {
        this.refuseContent('create');
        if (!(idempotent && this.exists)) fs.mkdirSync(pathOfUri(this.uri), { recursive: intermediates });
    }
    listAsRecords() {
        return fs
            .readdirSync(pathOfUri(this.uri), { withFileTypes: true })
            .map((entry) => ({ isDirectory: entry.isDirectory(), uri: childUri(this.uri, entry.name) }));
    }
    createFile(name) {
        fs.writeFileSync(path.join(pathOfUri(this.uri), name), '', { flag: 'wx' });
        return { uri: childUri(this.uri, name) };
    }
    createDirectory(name) {
        fs.mkdirSync(path.join(pathOfUri(this.uri), name));
        return { uri: childUri(this.uri, name) };
    }
}

const ownFolder = (name) => {
    fs.mkdirSync(onDisk(name), { recursive: true });
    return pathToFileURL(onDisk(name)).href;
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
        return { uri: phone.picked };
    },
};

// How each platform names the test disk's files, and which of them the app may touch.
// A `content://` URI is an Android document: the disk's `storage` folder is the phone's own storage, and the whole
// disk is a memory card.
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { isAndroid, onDisk, phone } from './phone';

const PROVIDER = 'content://com.android.externalstorage.documents';
const CARD = '1A2B-3C4D';
const NOT_IN_A_URI = /[^\w\-.~!$&'()*+,;=:@/%?#]/;

export const isContent = (uri) => uri.startsWith('content:');

const isInside = (file, folder) => `${file}/`.startsWith(`${folder}/`);

export const fileUri = (file) => `file://${file.split('/').map(encodeURIComponent).join('/')}`;

const encodedId = (file) =>
    encodeURIComponent(
        isInside(file, onDisk('storage'))
            ? `primary:${path.relative(onDisk('storage'), file)}`
            : `${CARD}:${path.relative(phone.disk, file)}`,
    );

/** An Android tree, for a folder under `storage`. */
export const treeUri = (folder) => `${PROVIDER}/tree/${encodedId(onDisk('storage', folder))}`;

/** A single Android document, as the file picker gives it. */
export const documentUri = (file) => `${PROVIDER}/document/${encodedId(file)}`;

export const uriInTree = (tree, file) => `${/^.*?\/tree\/[^/]+/.exec(tree)[0]}/document/${encodedId(file)}`;

/** What this platform's folder picker answers for a folder of the test disk, such as `storage/Music`. */
export const folderUri = (folder) => {
    const file = path.resolve(phone.disk, folder);
    return isAndroid ? `${PROVIDER}/tree/${encodedId(file)}` : `${fileUri(file)}/`;
};

export const pathOfUri = (uri) => {
    if (isContent(uri)) {
        const [, volume, file] = /^([^:]*):?(.*)$/s.exec(decodeURIComponent(path.basename(uri)));
        return onDisk(volume === CARD ? '' : 'storage', file);
    }
    if (!NOT_IN_A_URI.test(uri)) return path.resolve(fileURLToPath(uri));
    if (isAndroid) throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
    // From iOS 17 such a URL is encoded as a whole, so the escapes that it had become part of the name.
    return path.resolve(uri.slice('file://'.length));
};

/** Android gives the app `file:` access to its own folders only. In Expo Go, the host app's cache is not one. */
export const mayTouch = (uri) => {
    const file = pathOfUri(uri);
    if (['documents', 'cache'].some((own) => isInside(file, onDisk(own)))) return true;
    if (isAndroid && !isContent(uri)) return !phone.expoGo && isInside(file, onDisk('host-cache'));
    return !phone.lapsed.some((folder) => isInside(file, folder));
};

/** Takes away access to a folder of the test disk, as a relaunch on iOS or a revoked grant on Android does. */
export const loseAccess = (folder) => void phone.lapsed.push(path.resolve(phone.disk, folder));

/** Picking the folder again does this too. */
export const regainAccess = (folder) => {
    phone.lapsed = phone.lapsed.filter((lapsed) => !isInside(lapsed, path.resolve(phone.disk, folder)));
};

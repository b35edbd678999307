import { Paths } from 'expo-file-system';
import { isOwnRoot, type FileRef } from '../../types/files';
import { documentIn } from './androidTree';

/** `Paths.join` leaves `[`, `]` and `|` as they are: Android refuses such a URI, and iOS encodes the rest of it again. */
const join = (base: string, path: string): string =>
    path ? `${base.replace(/\/$/, '')}/${path.split('/').map(encodeURIComponent).join('/')}` : base;

/** Worked out at each use, since iOS moves the app's container with updates. */
export const uriOf = ({ root, path }: FileRef): string =>
    documentIn(root, path)?.uri ?? join(isOwnRoot(root) ? join(Paths.document.uri, root) : root, path);

export const parentOf = ({ root, path }: FileRef): FileRef => ({
    root,
    path: path.slice(0, Math.max(0, path.lastIndexOf('/'))),
});

export const childOf = ({ root, path }: FileRef, name: string): FileRef => ({
    root,
    path: path ? `${path}/${name}` : name,
});

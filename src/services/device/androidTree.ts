/**
 * Android gives a picked folder as a tree URI. Folders on the phone's own storage and on cards name each document by
 * its volume and path, so a relative path can be turned into a URI. Other providers use opaque ids, and are refused.
 */
const TREE = /^(content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+))/;

export const isContentUri = (uri: string): boolean => uri.startsWith('content:');

export const isUsableFolder = (uri: string): boolean => !isContentUri(uri) || TREE.test(uri);

/** Null if `root` is not such a tree. The id is the same from whichever tree a document is reached. */
export const documentIn = (root: string, path: string): { id: string; uri: string } | null => {
    const tree = TREE.exec(root);
    if (!tree) return null;
    const base = decodeURIComponent(tree[2]);
    const id = !path || /^[^:]*:$/.test(base) ? base + path : `${base}/${path}`;
    return { id, uri: `${tree[1]}/document/${encodeURIComponent(id)}` };
};

/** The last name in a URI. In a document id, the volume comes before the first colon. */
export const nameIn = (uri: string): string => {
    const last = decodeURIComponent(uri.replace(/\/$/, '').replace(/^.*\//, ''));
    return isContentUri(uri) ? last.replace(/^[^:]*:/, '').replace(/^.*\//, '') : last;
};

import type { OpenedUri, FileRef } from '../../types/files';
import { deviceFiles } from './files.web';

const DOWNLOAD_GRACE_MS = 60_000;

const download = (name: string, { uri, release }: OpenedUri): boolean => {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    setTimeout(release, DOWNLOAD_GRACE_MS);
    return true;
};

export const shareText = async (name: string, text: string, mimeType = 'text/plain'): Promise<boolean> => {
    const uri = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    return download(name, { uri, release: () => URL.revokeObjectURL(uri) });
};

export const shareFile = async (name: string, ref: FileRef): Promise<boolean> =>
    download(name, await deviceFiles.openUri(ref));

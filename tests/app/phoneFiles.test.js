import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { deviceFiles } from '../../src/services/device/files';
import { MUSIC_ROOT } from '../../src/types/files';
import { fileContract } from '../support/fileContract';
import { treeUri } from '../support/phone/fileSystem';
import { onDisk, writeOnDisk } from '../support/phone/phone';

const inRoot = (root) => () => {
    fs.mkdirSync(onDisk('storage/My Music'), { recursive: true });
    const bring = (bytes) => ({ root: pathToFileURL(writeOnDisk('cache/chosen', bytes)).href, path: '' });
    return { files: deviceFiles, root, bring };
};

fileContract("the app's own folder on a phone", inRoot(MUSIC_ROOT));
fileContract('a folder on iOS', inRoot(`${pathToFileURL(onDisk('storage/My Music')).href}/`));
fileContract('a folder on Android', inRoot(treeUri('My Music')));

test.each([
    ['iOS', (folder) => pathToFileURL(onDisk('storage', folder)).href],
    ['Android', treeUri],
])('on %s a file is the same from a folder and from its subfolder', async (_, uriOf) => {
    expect(await deviceFiles.identify({ root: uriOf('Music/É b'), path: 'c.mp3' })).toBe(
        await deviceFiles.identify({ root: uriOf('Music'), path: 'É b/c.mp3' }),
    );
});

import 'fake-indexeddb/auto';
import { clear, createStore } from 'idb-keyval';
import fs from 'node:fs';
import path from 'node:path';
import { createNodeFiles, folderAt, placeOfPath } from '../../../scripts/node/nodeFiles';
import { deviceFiles, placeOfBlob } from '../../../src/services/device/files.web';
import { MUSIC_ROOT } from '../../../src/types/files';
import { fileContract } from '../../support/fileContract';
import { scratchFolder } from '../../support/scratch';

fileContract('Node', () => {
    const home = scratchFolder();
    const bring = (bytes) => {
        fs.writeFileSync(path.join(home, 'chosen'), bytes);
        return placeOfPath(path.join(home, 'chosen'));
    };
    return { files: createNodeFiles(home), root: folderAt(scratchFolder()).uri, bring };
});

fileContract('the browser', async () => {
    await clear(createStore('audio-files', 'files'));
    return { files: deviceFiles, root: MUSIC_ROOT, bring: (bytes) => placeOfBlob(new Blob([bytes])) };
});

import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const folders = [];

/** A new folder that lasts until the test ends. */
export const scratchFolder = () =>
    folders[folders.push(fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'scratch-')))) - 1];

afterEach(() => folders.splice(0).forEach((folder) => fs.rmSync(folder, { recursive: true, force: true })));

import type { Folder } from '../types/records';

export const forgetQuestion = ({ name }: Folder) => ({
    title: `Forget "${name}"?`,
    message: 'Its tracks become lost. No file is deleted.',
    action: 'Forget',
});

export const NO_SHARING = "Sharing isn't available on this device.";

export const FILE_MISSING = 'File missing';

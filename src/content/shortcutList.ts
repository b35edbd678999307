export type ShortcutName = 'get' | 'filter' | 'purge' | 'export' | 'audition' | 'info' | 'up' | 'down';

interface Shortcut {
    name: ShortcutName;
    withCommand: boolean;
    /** In lower case. A Mac's Delete key is Backspace elsewhere. */
    keys: string[];
    keyLabel: string;
    does: string;
}

export const SHORTCUTS: Shortcut[] = [
    { name: 'get', withCommand: true, keys: ['g'], keyLabel: 'G', does: 'Get duplicates' },
    { name: 'filter', withCommand: true, keys: ['f'], keyLabel: 'F', does: 'Filter' },
    {
        name: 'purge',
        withCommand: true,
        keys: ['backspace', 'delete'],
        keyLabel: 'Delete',
        does: 'Open the purge confirm',
    },
    { name: 'export', withCommand: true, keys: ['e'], keyLabel: 'E', does: 'Export' },
    { name: 'audition', withCommand: false, keys: [' '], keyLabel: 'Space', does: 'Audition the selected track' },
    { name: 'info', withCommand: true, keys: ['i'], keyLabel: 'I', does: 'Track info' },
    { name: 'up', withCommand: false, keys: ['arrowup'], keyLabel: 'Up', does: 'Move the selection up' },
    { name: 'down', withCommand: false, keys: ['arrowdown'], keyLabel: 'Down', does: 'Move the selection down' },
];

export const keysOf = ({ withCommand, keyLabel }: Shortcut, commandKey: string): string =>
    withCommand ? `${commandKey}+${keyLabel}` : keyLabel;

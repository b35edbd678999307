/** Seconds round down, and minutes don't roll over into hours. */
export const formatClockTime = (ms: number): string => {
    const seconds = Math.floor(ms / 1000);
    return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const pluralize = (count: number, noun: string, plural = `${noun}s`): string =>
    `${formatCount(count)} ${count === 1 ? noun : plural}`;

export const copies = (count: number): string => pluralize(count, 'copy', 'copies');

export const capitalised = (text: string): string => text.replace(/^./, (first) => first.toUpperCase());

export const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const messageOf = (error: unknown): string =>
    typeof error === 'object' && error !== null && 'message' in error ? String(error.message) : String(error);

/** `base`, or else the first of "base (2)", "base (3)" and so on that is free. `extension` stays last. */
export const freeName = async (
    base: string,
    isTaken: (name: string) => boolean | Promise<boolean>,
    extension = '',
): Promise<string> => {
    let name = base + extension;
    for (let attempt = 2; await isTaken(name); attempt++) name = `${base} (${attempt})${extension}`;
    return name;
};

export const formatBytes = (bytes: number): string => {
    if (bytes < 1e6) return `${Math.ceil(bytes / 1e3)} KB`;
    return bytes < 1e9 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(2)} GB`;
};

/** Quotes the first few names, and counts the rest. */
export const namedList = (names: readonly string[], most: number): string => {
    const named = names.slice(0, most).map((name) => `"${name}"`);
    return named.join(', ') + (names.length > most ? ` and ${formatCount(names.length - most)} more` : '');
};

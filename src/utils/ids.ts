const launch = Date.now().toString(36) + Math.random().toString(36).slice(2, 5);
let issued = 0;

/** Never repeats, and is safe as a file name. Ids rise with time, which keeps SQLite's index appends cheap. */
export const newId = (): string => launch + (issued++).toString(36).padStart(4, '0');

export const idOf = ({ id }: { id: string }): string => id;

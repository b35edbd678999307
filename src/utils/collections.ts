export const appendTo = <K, V>(lists: Map<K, V[]>, key: K, value: V): void => {
    const list = lists.get(key);
    if (list) list.push(value);
    else lists.set(key, [value]);
};

const remembering =
    <K, V>(answers: { get(key: K): V | undefined; set(key: K, value: V): unknown }, compute: (key: K) => V) =>
    (key: K): V => {
        let answer = answers.get(key);
        if (answer === undefined) answers.set(key, (answer = compute(key)));
        return answer;
    };

/** Remembers the answer for each argument for as long as the returned function lives. */
export const memoize = <K, V>(compute: (key: K) => V): ((key: K) => V) => remembering(new Map<K, V>(), compute);

export const toggled = <T>(items: readonly T[], item: T): T[] =>
    items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const swapped = <T>(items: readonly T[], a: number, b: number): T[] =>
    items.map((item, index) => (index === a ? items[b] : index === b ? items[a] : item));

/** How many there are of each kind. A kind that was never met has no key. */
export type Tally<K extends string> = Partial<Record<K, number>>;

export const countIn = <K extends string>(tally: Tally<K>, key: K): void => {
    tally[key] = (tally[key] ?? 0) + 1;
};

/** As `memoize`, but an answer is dropped with its argument. */
export const memoizeWeakly = <K extends object, V>(compute: (key: K) => V): ((key: K) => V) =>
    remembering(new WeakMap<K, V>(), compute);

/** As `memoize`, for a function that lives on: it starts again after a thousand answers. */
export const memoizeRecent = <K, V>(compute: (key: K) => V): ((key: K) => V) => {
    const answers = new Map<K, V>();
    return remembering(answers, (key) => {
        if (answers.size >= 1000) answers.clear();
        return compute(key);
    });
};

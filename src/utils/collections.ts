export const appendTo = <K, V>(lists: Map<K, V[]>, key: K, value: V): void => {
    const list = lists.get(key);
    if (list) list.push(value);
    else lists.set(key, [value]);
};

/** Remembers the answer for each argument for as long as the returned function lives. */
export const memoize = <K, V>(compute: (key: K) => V): ((key: K) => V) => {
    const answers = new Map<K, V>();
    return (key) => {
        let answer = answers.get(key);
        if (answer === undefined) answers.set(key, (answer = compute(key)));
        return answer;
    };
};

export const toggled = <T>(items: readonly T[], item: T): T[] =>
    items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

export const swapped = <T>(items: readonly T[], a: number, b: number): T[] =>
    items.map((item, index) => (index === a ? items[b] : index === b ? items[a] : item));

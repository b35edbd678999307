/** The headings and member rows that the list on Duplicates has drawn, top down, measured from the list's top. */
const drawnRows = async (app) => {
    await app.settled();
    return app.page.getByTestId('groups').evaluate((list) => {
        const frame = list.getBoundingClientRect();
        return [...list.querySelectorAll('[role=radio], [aria-selected]')]
            .map((one) => {
                const isHeading = one.role === 'radio';
                const { top, bottom } = (isHeading ? one : one.parentElement).getBoundingClientRect();
                const isWhole = top >= frame.top - 3 && bottom <= frame.bottom;
                return { isHeading, label: one.ariaLabel, y: top - frame.top, isWhole };
            })
            .sort((a, b) => a.y - b.y);
    });
};

/** Starts with the first heading that has not scrolled away. */
export const headingsInView = async (app) => (await drawnRows(app)).filter(({ isHeading, y }) => isHeading && y >= -3);

export const wholeGroupsInView = async (app) => {
    const groups = [];
    for (const row of await drawnRows(app)) {
        if (row.isHeading) groups.push([]);
        groups.at(-1)?.push(row);
    }
    return groups.filter((rows) => rows.length > 2 && rows.every(({ isWhole }) => isWhole)).length;
};

export const scrollBy = async (app, pixels) => {
    await app.page.getByTestId('groups').hover();
    await app.page.mouse.wheel(0, pixels);
};

import assert from 'node:assert/strict';
import { importExample, journey } from './journey';

for (const theme of ['dark', 'light']) {
    journey(`every screen and shortcut, ${theme}`, { theme }, async (app, shot) => {
        const press = (keys) => app.page.keyboard.press(keys);
        await app.sees('Your library is empty');
        await shot('01-empty');
        await importExample(app);
        await shot('02-library');
        await app.tap('Sort');
        await shot('03-sort');
        await app.tap('Title');

        await app.control(/^A Very Long Goodbye/).click({ delay: 700 });
        await app.control(/^Große Straße/, 'checkbox').click();
        await shot('04-selection');
        await app.tap('Add to new playlist');
        await press('Control+g');
        await app.tap('Save');
        await app.sees('Enter a name.');
        await shot('05-name');
        await app.page.getByRole('textbox').pressSequentially('Long drive');
        await press('Enter');
        await app.sees('2 tracks added');

        await press('ArrowUp');
        await press('Control+i');
        await app.sees(/^\d of 18/);
        await shot('06-info');
        await press('Space');
        await app.sees(/^(In the cloud|On your computer)$/);
        await shot('07-missing');
        await press('Escape');
        for (let step = 0; step < 17; step++) await press('ArrowDown');
        await app.sees('18 of 18');
        await app.tap('Show in library');
        await app.page.waitForFunction(() => {
            const box = document.querySelector('[data-testid=cursor]')?.getBoundingClientRect();
            return (
                box?.top > 68 &&
                box.bottom < 680 &&
                document.elementFromPoint(150, box.top + 20).textContent.includes('春風')
            );
        });

        await press('Control+g');
        await app.sees('Match on');
        await shot('08-get');
        await app.tap('Run');
        await app.sees('Ignoring case finds 3 more copies');
        await press('Control+f');
        await shot('09-filter');
        await app.tap(/^Most used/);
        await app.tap('Best capitalisation');
        await app.tap('Apply');
        await shot('10-duplicates');
        await app.tap('Show: All groups');
        await shot('11-views');
        await app.tap(/^Depends on case/);
        await app.sees('3 of 6 groups, ignoring case');
        await shot('11-case-only');
        assert.equal(
            String(await app.downloaded(() => press('Control+e')))
                .trimEnd()
                .split('\n').length,
            6,
        );
        await app.flip('Case-sensitive');
        await app.sees('0 of 3 groups, 3 left out by case');
        await app.sees('Only ignoring case finds this group');
        await shot('12-left-out');
        await app.flip('Case-sensitive');

        for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp']) await press(key);
        await press('Control+i');
        await app.sees('2 of 6');
        await app.tap('Back');
        await app.tap('Mark intentional');
        await app.tap('Mark');
        await app.sees('1 group hidden as intentional');
        await app.tap('Show: Depends on case');
        await app.tap(/^All groups/);
        await press('Control+Backspace');
        await app.sees('Purge duplicates?');
        await shot('13-confirm');
        await app.tap('Confirm');
        await app.sees('6 to delete in Music');
        await shot('14-summary');
        await app.tap('Done');

        await app.tap('Open menu');
        await shot('15-drawer');
        await app.tap('Playlists');
        await app.sees('Long drive');
        await shot('16-playlists');
        await app.tap(/^Cloud purge/);
        await shot('17-playlist');
        await app.tap('Delete playlist');
        await shot('18-delete');
        await app.tap('Delete');
        await app.sees('4 cloud tracks removed');

        await app.goTo('Dead Tracks');
        await app.tap(/^On your computer/);
        await app.sees('Salt & Copper');
        await shot('19-dead');
        await app.goTo('Intentional Duplicates');
        const row = app.control('Unmark Harbour Lights');
        await row.hover();
        await shot('20-intentional');
        const { y } = await row.boundingBox();
        await app.page.mouse.move(280, y + 20);
        await app.page.mouse.down();
        await app.page.mouse.move(40, y + 20, { steps: 12 });
        await app.page.mouse.up();
        await app.sees('Nothing is marked');

        await app.goTo('Settings');
        await shot('21-settings');
        await app.page.getByText('Ctrl+G').scrollIntoViewIfNeeded();
        await shot('22-settings-end');
        await app.tap(/^Trash/);
        await app.sees('The trash is empty');
        await app.tap('Back');
        await app.goTo('Help');
        await shot('23-help');
        await app.tap('Matching and letter case');
        await app.sees('Switching during a search');
        await shot('24-help-topic');
    });
}

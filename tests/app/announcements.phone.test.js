import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Job } from '../../src/services/operations/job';
import { switchCase } from '../../src/store/actions/searching';
import { viewsAround } from '../support/phone/touches';
import * as app from '../support/renderedApp';

/** What a screen reader was given to say since this was last asked. */
const said = () => AccessibilityInfo.announceForAccessibility.mock.calls.splice(0).flat();

beforeEach(async () => {
    await app.launch();
    await app.importTracks([{}, { title: 'TIDE' }]);
    said();
});

test('a sheet says its title once, and so does a card and its error', async () => {
    await app.tap('Sort');
    await app.tap('Close');
    expect(said()).toEqual(['Sort by']);
    await app.select([/^Tide/]);
    await app.tap('Add to new playlist');
    await app.saveName('');
    const texts = [screen.getByRole('heading'), screen.getByRole('alert')];
    expect(said()).toEqual(texts.map(({ props }) => props.children));
});

test('the progress card says its title and a flip of its switch, but no tick of progress', async () => {
    const release = app.holdAtCall(Job.prototype, 'inSteps', 1);
    await app.tap('Get duplicates');
    await app.tap('Run');
    await release(async () => {
        const bar = await screen.findByRole('progressbar');
        expect(viewsAround(bar).some(({ props }) => props['aria-live'] ?? props.accessibilityLiveRegion)).toBe(false);
        await app.flip('Case-sensitive');
        expect(said()).toEqual([screen.getByRole('heading').props.children, 'Now respecting case']);
    });
});

test('a card that is leaving says nothing', async () => {
    const release = app.holdAtCall(Job.prototype, 'inSteps', 1);
    await app.tap('Get duplicates');
    await app.tap('Run');
    await release(app.holdAnimations);
    await app.controls('Get');
    expect(screen.getAllByTestId('overlay', { includeHiddenElements: true })).toHaveLength(1);
    said();
    await app.flip('Case-sensitive');
    expect(said()).toEqual(['Now respecting case: 0 groups']);
});

test('a review says its count', async () => {
    await app.search();
    await app.tap('Purge');
    said();
    await app.tap(/^1 group skipped/);
    await app.controls('Close the review');
    await app.seesNo('Counting');
    expect(said()).toEqual([expect.stringMatching(/^1 group skipped/)]);
});

test('a page behind another keeps its news until it is in front', async () => {
    await app.search();
    await app.goTo('Library');
    said();
    await app.doing(() => switchCase(true));
    expect(said()).toEqual([]);
    await app.goTo('Duplicates');
    expect(said()).toEqual(['Now respecting case: 0 groups']);
});

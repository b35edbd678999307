import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Keyboard, StyleSheet, TextInput } from 'react-native';
import { Job } from '../../src/services/operations/job';
import { openOverlay } from '../../src/store/overlays';
import * as app from '../support/renderedApp';

const EVEN_HIDDEN = { includeHiddenElements: true };

/** The native views from this one up to the root. */
const viewsAround = (element) =>
    element ? [...(typeof element.type === 'string' ? [element] : []), ...viewsAround(element.parent)] : [];

beforeEach(app.launch);

describe('a sheet or card', () => {
    test('is gone at once in every test that does not hold its animation', async () => {
        await app.tap('Import audio files');
        fireEvent.press(screen.getByRole('button', { name: 'Close' }));
        expect(screen.queryByTestId('overlay', EVEN_HIDDEN)).toBeNull();
    });

    test('stays while it leaves, out of reach of fingers and screen readers', async () => {
        await app.tap('Import audio files');
        const finish = app.holdAnimations();
        await app.tap('Close');
        expect(screen.getByTestId('overlay', EVEN_HIDDEN)).toHaveStyle({ pointerEvents: 'none' });
        expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
        await app.sees('Your library is empty');
        await finish();
        expect(screen.queryByTestId('overlay', EVEN_HIDDEN)).toBeNull();
    });

    test('hides the pages through a view that is never flattened away', async () => {
        const { props } = screen.getByTestId('pages');
        await app.tap('Import audio files');
        expect([props.collapsable, screen.queryByTestId('pages')]).toEqual([false, null]);
    });

    test('puts away an open keyboard', async () => {
        const dismiss = app.spyOn(Keyboard, 'dismiss');
        await app.tap('Import audio files');
        expect(dismiss).toHaveBeenCalledTimes(1);
    });

    test('has its title read out, but not each tick of progress', async () => {
        await app.importTracks([{}]);
        const release = app.holdAtCall(Job.prototype, 'inSteps', 1);
        await app.tap('Get duplicates');
        await app.tap('Run');
        const isLive = (text) =>
            viewsAround(text).some(({ props }) => props['aria-live'] ?? props.accessibilityLiveRegion);
        await release(async () => {
            const parts = [await screen.findByRole('heading'), screen.getByRole('progressbar')];
            expect(parts.map(isLive)).toEqual([true, false]);
        });
    });

    test('that throws is gone after Back to Library', async () => {
        console.error.mockImplementation(() => undefined);
        await app.doing(() => openOverlay({ kind: 'question', question: null }));
        await app.tap('Back to Library');
        await app.sees('Your library is empty');
        console.error.mockClear();
    });
});

describe('the spot of a touch', () => {
    const shield = () => screen.queryByTestId('double-tap-shield');

    /** Raw touch events bubble through every view, whichever of them takes the press. */
    const touch = (target, { travel = 0 } = {}) =>
        act(() => {
            for (const [handler, pageY] of Object.entries({ onTouchStart: 200 - travel, onTouchEnd: 200 })) {
                let stopped = false;
                const event = {
                    target,
                    nativeEvent: { pageX: 30, pageY, touches: [] },
                    stopPropagation: () => (stopped = true),
                };
                for (const { props } of viewsAround(target)) if (!stopped) props[handler]?.(event);
            }
        });

    test('is covered for a moment after a tap in the drawer, in a way that no language mirrors', async () => {
        touch(screen.getByText('Settings', EVEN_HIDDEN));
        const style = StyleSheet.flatten(shield().props.style);
        const translateX = 30 - Dimensions.get('window').width / 2;
        expect(style).toMatchObject({ top: 200, alignSelf: 'center', transform: [{ translateX }] });
        expect(Object.keys(style).filter((name) => /left|right|start|end/i.test(name))).toEqual([]);
        await waitFor(() => expect(shield()).toBeNull());
    });

    test('stays free after a scroll, on a switch and in a text field', async () => {
        await app.importTracks([{}]);
        touch(screen.getByText('Tide'), { travel: 80 });
        expect(shield()).toBeNull();
        await app.select([/^Tide/]);
        await app.tap('Add to new playlist');
        const field = screen.getByLabelText('Name');
        app.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field);
        touch(field);
        expect(shield()).toBeNull();
        await app.tap('Cancel');
        await app.goTo('Settings');
        touch(screen.getByRole('switch', { name: 'Album' }));
        expect(shield()).toBeNull();
    });
});

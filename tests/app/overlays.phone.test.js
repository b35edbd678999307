import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { openOverlay } from '../../src/store/overlays';
import * as app from '../support/renderedApp';

const EVEN_HIDDEN = { includeHiddenElements: true };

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

    test('that throws is gone after Back to Library', async () => {
        console.error.mockImplementation(() => undefined);
        await app.doing(() => openOverlay({ kind: 'question', question: null }));
        await app.tap('Back to Library');
        await app.sees('Your library is empty');
        console.error.mockClear();
    });
});

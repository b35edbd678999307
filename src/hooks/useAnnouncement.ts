import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, type TextProps } from 'react-native';

/** False inside a page, sheet or card that is covered or on its way out. */
export const InFront = createContext(true);

const LIVE_REGION: TextProps = Platform.OS === 'web' ? { 'aria-live': 'polite' } : {};

/**
 * Has a screen reader say `text` once, when it appears or changes. With `setting`, it is said only when that changes.
 * What is not in front waits until it is. A browser reads live regions instead: spread the result on the text.
 */
export const useAnnouncement = (text: string | null, setting?: boolean): TextProps => {
    const isInFront = useContext(InFront);
    const news = setting ?? text;
    const said = useRef<typeof news>(setting ?? null);
    useEffect(() => {
        if (!isInFront || news === said.current) return;
        said.current = news;
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [isInFront, news, text]);
    return LIVE_REGION;
};

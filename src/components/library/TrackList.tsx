import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { shownTitle } from '../../dedupe/trackKinds';
import { useCursor } from '../../hooks/useCursor';
import { openTrackInfo } from '../../store/actions/tracks';
import type { IconName } from '../../types/icons';
import type { Track } from '../../types/track';
import { IconButton } from '../controls/IconButton';
import { TrackRow } from './TrackRow';

export interface RowAction {
    icon: IconName;
    verb: string;
    run: (track: Track, position: number) => void;
}

interface TrackListProps {
    tracks: readonly Track[];
    header?: ReactElement;
    rowAction?: RowAction;
    noteOf?: (track: Track) => string | undefined;
    /** A track can be in the list more than once. */
    repeats?: boolean;
    /** Multi-select is on while this holds any id. */
    checkedIds?: ReadonlySet<string>;
    onToggle?: (track: Track) => void;
    /** A track to scroll to and highlight. */
    reveal?: { trackId: string } | null;
}

interface LineProps extends Pick<TrackListProps, 'rowAction' | 'onToggle'> {
    track: Track;
    position: number;
    highlighted: boolean;
    checked?: boolean;
    note?: string;
    onOpen: (position: number) => void;
    onSelect: (position: number, track: Track) => void;
}

const Line = memo(function Line({ track, position, rowAction, onToggle, onOpen, onSelect, ...state }: LineProps) {
    const select = (): void => {
        onSelect(position, track);
        onToggle?.(track);
    };
    return (
        <TrackRow
            {...state}
            track={track}
            onPress={() => (state.checked === undefined ? onOpen(position) : select())}
            onLongPress={select}
            trailing={
                rowAction && (
                    <IconButton
                        icon={rowAction.icon}
                        label={`${rowAction.verb} ${shownTitle(track)}`}
                        onPress={() => rowAction.run(track, position)}
                    />
                )
            }
        />
    );
});

const itself = (track: Track): Track => track;
/**
 * When the rows change, FlashList follows the key of the first one in view. The top row's never moves, so a list that
 * is at the top stays there, and shows what arrives.
 */
const keyOf = ({ id }: Track, position: number): string => (position === 0 ? 'top' : id);
const keyWithPosition = ({ id }: Track, position: number): string => `${id}/${position}`;

export const TrackList = ({
    tracks,
    header,
    rowAction,
    noteOf,
    repeats,
    checkedIds,
    onToggle,
    reveal,
}: TrackListProps) => {
    const list = useRef<FlashListRef<Track>>(null);
    const openInfo = useCallback((position: number) => openTrackInfo(tracks, position), [tracks]);
    const { cursor, select, moveTo } = useCursor(list, tracks, itself, openInfo);

    const revealed = useRef(reveal);
    useEffect(() => {
        if (!reveal || reveal === revealed.current) return;
        const position = tracks.findIndex(({ id }) => id === reveal.trackId);
        if (position < 0) return;
        // A list that was hidden until now has no size before the next frame.
        const frame = requestAnimationFrame(() => {
            revealed.current = reveal;
            moveTo(position, tracks[position]);
        });
        return () => cancelAnimationFrame(frame);
    }, [reveal, tracks, moveTo]);

    const renderItem: ListRenderItem<Track> = ({ item, index }) => (
        <Line
            track={item}
            position={index}
            highlighted={index === cursor}
            checked={checkedIds?.size ? checkedIds.has(item.id) : undefined}
            rowAction={rowAction}
            onToggle={onToggle}
            note={noteOf?.(item)}
            onOpen={openInfo}
            onSelect={select}
        />
    );
    return (
        <FlashList
            ref={list}
            data={tracks}
            renderItem={renderItem}
            keyExtractor={repeats ? keyWithPosition : keyOf}
            ListHeaderComponent={header}
        />
    );
};

import { Caption } from '../components/Caption';
import { OptionRow } from '../components/OptionRow';
import { Pill } from '../components/Pill';
import { RowGroup } from '../components/RowGroup';
import { Scrubber } from '../components/Scrubber';
import { SheetFrame } from '../components/SheetFrame';
import { bylineOf } from '../content/trackWording';
import { useAudition } from '../hooks/useAudition';
import { useShortcuts } from '../hooks/useShortcuts';
import { openedEngine } from '../store/session';
import type { PageProps } from '../types/routes';
import { clockTime, shownTitle } from '../utils/wording';

export const PlayerSheet = ({ route, navigation }: PageProps<'Player'>) => {
    const track = openedEngine().catalog.get('tracks', route.params.trackId);
    const { missing, playing, seconds, duration, toggle, seek } = useAudition(route.params.trackId);
    useShortcuts({ audition: toggle });
    const why =
        track?.status === 'cloud'
            ? 'This track is only in the cloud.'
            : "Its file can't be found or played on this device.";
    return (
        <SheetFrame title={track ? shownTitle(track) : 'Audition'} onClose={navigation.goBack}>
            {track && <Caption large>{bylineOf(track)}</Caption>}
            {missing ? (
                <RowGroup>
                    <OptionRow icon="unlink-outline" title="File missing" detail={why} />
                </RowGroup>
            ) : (
                <>
                    <Scrubber
                        accessibilityLabel="Seek"
                        value={seconds}
                        maximumValue={duration || 1}
                        onSlidingComplete={seek}
                    />
                    <Caption>
                        {clockTime(seconds * 1000)} / {clockTime(duration * 1000)}
                    </Caption>
                    <Pill
                        tone="main"
                        icon={playing ? 'pause' : 'play'}
                        label={playing ? 'Pause' : 'Play'}
                        onPress={toggle}
                    />
                </>
            )}
        </SheetFrame>
    );
};

import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { TAP_SIZE, useAppTheme } from '../../theme/theme';
import { formatClockTime } from '../../utils/wording';
import { Caption } from '../display/Caption';

interface SeekBarProps {
    seconds: number;
    duration: number;
    onSeek: (seconds: number) => Promise<void>;
}

/** The seek bar and the elapsed time. While the thumb is held, both follow the finger and not the player. */
export const SeekBar = ({ seconds, duration, onSeek }: SeekBarProps) => {
    const { colors } = useAppTheme();
    const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
    return (
        <>
            <Slider
                tapToSeek
                accessibilityLabel="Seek"
                value={drag?.from ?? seconds}
                maximumValue={duration || 1}
                onSlidingStart={() => setDrag({ from: seconds, to: seconds })}
                onValueChange={(to) => setDrag((held) => held && { ...held, to })}
                onSlidingComplete={(to) => void onSeek(to).then(() => setDrag(null))}
                minimumTrackTintColor={colors.primary}
                maximumTrackTintColor={colors.secondaryText}
                thumbTintColor={colors.primary}
                style={{ height: TAP_SIZE }}
            />
            <Caption>
                {formatClockTime((drag?.to ?? seconds) * 1000)} / {formatClockTime(duration * 1000)}
            </Caption>
        </>
    );
};

import Slider, { type SliderProps } from '@react-native-community/slider';
import { TAP_SIZE, useLook } from '../theme/look';

export const Scrubber = (props: Omit<SliderProps, 'ref'>) => {
    const { colors } = useLook();
    return (
        <Slider
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.quietText}
            thumbTintColor={colors.primary}
            style={{ height: TAP_SIZE }}
            {...props}
        />
    );
};

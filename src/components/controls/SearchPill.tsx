import { StyleSheet, TextInput, View } from 'react-native';
import { restartKeyListening } from '../../store/shortcuts';
import { TAP_SIZE, useAppTheme } from '../../theme/theme';
import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';

interface SearchPillProps {
    label: string;
    placeholder: string;
    text: string;
    onChange: (text: string) => void;
}

export const SearchPill = ({ label, placeholder, text, onChange }: SearchPillProps) => {
    const { colors, fonts } = useAppTheme();
    return (
        <View style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.hairline }]}>
            <Icon name="search-outline" size={18} color={colors.secondaryText} />
            <TextInput
                aria-label={label}
                placeholder={placeholder}
                placeholderTextColor={colors.secondaryText}
                value={text}
                onChangeText={onChange}
                onBlur={restartKeyListening}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
                style={[fonts.bodyMedium, styles.input, { color: colors.text }]}
            />
            {!!text && <IconButton icon="close-circle" label="Clear" onPress={() => onChange('')} />}
        </View>
    );
};

const styles = StyleSheet.create({
    pill: {
        flexGrow: 1,
        flexBasis: 150,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingLeft: 12,
        borderRadius: TAP_SIZE / 2 + 1,
        borderWidth: 1,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: TAP_SIZE,
        padding: 0,
        marginRight: 8,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});

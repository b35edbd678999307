import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from '../components/display/Caption';
import { PageFrame } from '../components/display/PageFrame';
import { HELP_TOPICS } from '../content/helpTopics';
import type { PageProps } from '../types/routes';

export const HelpTopicPage = ({ route }: PageProps<'HelpTopic'>) => {
    const { title, sections } = HELP_TOPICS[route.params.position];
    return (
        <PageFrame stacked scrolls title={title}>
            {sections.map(([heading, text]) => (
                <View key={heading}>
                    <Text variant="titleMedium" role="heading">
                        {heading}
                    </Text>
                    <View style={styles.paragraphs}>
                        {text.split('\n').map((paragraph) => (
                            <Caption large key={paragraph}>
                                {paragraph}
                            </Caption>
                        ))}
                    </View>
                </View>
            ))}
        </PageFrame>
    );
};

const styles = StyleSheet.create({
    paragraphs: { gap: 10 },
});

import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { contentWidths, spacing } from '../theme';
import { Mascot } from './Mascot';
import { SpokenMessage } from './SpokenMessage';

/** An empty, blocked or finished state that fills a child's screen. */
export function MascotMessage({ pose, text, children }) {
  const { height } = useLayout();
  return (
    <View style={styles.container}>
      <View style={styles.mascot}>
        <Mascot pose={pose} size={height * 0.25} />
      </View>
      <SpokenMessage
        text={text}
        variant="reading"
        backgroundColor="surface"
        isAnnounced
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  mascot: { alignItems: 'center' },
});

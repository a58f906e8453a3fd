import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { contentWidths, spacing } from '../theme';
import { Mascot } from './Mascot';
import { SpokenMessage } from './SpokenMessage';

/**
 * A waiting, empty, blocked or finished state that fills a child's screen.
 * `illustration` replaces the mascot.
 */
export function MascotMessage({ pose, illustration, text, children }) {
  const { width, height, isLandscapePhone } = useLayout();
  const mascotSize = (isLandscapePhone ? width : height) * 0.25;
  return (
    <View style={[styles.container, isLandscapePhone && styles.row]}>
      {illustration ?? <Mascot pose={pose} size={mascotSize} />}
      <View style={[styles.content, isLandscapePhone && styles.sideContent]}>
        <SpokenMessage
          text={text}
          variant="reading"
          backgroundColor="surface"
          isAnnounced
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  row: { flexDirection: 'row', gap: spacing.xl },
  content: { width: '100%', maxWidth: contentWidths.form, gap: spacing.md },
  sideContent: { flex: 1 },
});

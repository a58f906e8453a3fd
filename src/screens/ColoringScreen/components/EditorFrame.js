import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/Header';
import { SkyBackground } from '../../../components/SkyBackground';
import { SpokenMessage } from '../../../components/SpokenMessage';
import {
  contentWidths,
  createStylesHook,
  radii,
  spacing,
} from '../../../theme';
import { useEditorLayout } from '../hooks/useEditorLayout';

/** Shows `children` on the paper, `note` beside it and `warning` over it. */
export function EditorFrame({
  canvasSize,
  actions,
  tools,
  note,
  warning,
  children,
}) {
  const styles = useStyles();
  const { isLandscape, padding } = useEditorLayout();
  const mainAxis = isLandscape ? styles.row : null;
  const crossAxis = isLandscape ? null : styles.row;
  const [startEdge, endEdge, ...sideEdges] = isLandscape
    ? ['left', 'right', 'top', 'bottom']
    : ['top', 'bottom', 'left', 'right'];
  const sectionSpacing = { padding, gap: padding };

  return (
    <View style={[styles.fill, mainAxis]}>
      <SkyBackground />
      <SafeAreaView
        edges={tools ? [startEdge, ...sideEdges] : undefined}
        style={[styles.fill, mainAxis, sectionSpacing]}
      >
        <View style={[styles.actionBar, crossAxis]}>
          <BackButton />
          <View style={[crossAxis, { gap: padding * 0.75 }]}>{actions}</View>
        </View>
        <View style={[styles.fill, styles.content, mainAxis]}>
          <View
            style={[styles.paper, { width: canvasSize, height: canvasSize }]}
          >
            {children}
            {warning && (
              <View style={styles.warning}>
                <SpokenMessage
                  icon="alert-circle"
                  text={warning}
                  backgroundColor="dangerSoft"
                  isAnnounced
                />
              </View>
            )}
          </View>
          {note && (
            <View style={styles.note}>
              <SpokenMessage
                icon="lock-closed"
                text={note}
                backgroundColor="surface"
              />
            </View>
          )}
        </View>
      </SafeAreaView>
      {tools && (
        <SafeAreaView
          edges={[endEdge, ...sideEdges]}
          style={[
            styles.toolPanel,
            isLandscape ? styles.sidePanel : styles.bottomPanel,
            sectionSpacing,
          ]}
        >
          {tools}
        </SafeAreaView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  actionBar: { justifyContent: 'space-between' },
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.paper,
  },
  warning: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
  },
  note: { flexShrink: 1, width: '100%', maxWidth: contentWidths.form },
  toolPanel: { borderTopLeftRadius: radii.lg, backgroundColor: colors.surface },
  bottomPanel: { borderTopRightRadius: radii.lg },
  sidePanel: { flexDirection: 'row', borderBottomLeftRadius: radii.lg },
}));

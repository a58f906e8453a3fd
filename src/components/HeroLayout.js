import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useLayout } from '../hooks/useLayout';
import { contentWidths, createStylesHook, spacing, useColors } from '../theme';
import { Mascot } from './Mascot';
import { SkyBackground } from './SkyBackground';

function Hills({ height, hasForeground }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.hills, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 40"
        preserveAspectRatio="none"
      >
        <Path d="M0 10Q20-4 48 14T100 4V40H0Z" fill={colors.hillFar} />
        <Path d="M0 28Q50-4 100 28V40H0Z" fill={colors.hillNear} />
        {hasForeground && (
          <Path d="M0 39Q50 26 100 39V41H0Z" fill={colors.background} />
        )}
      </Svg>
    </View>
  );
}

/** The mascot on a hill under `heading`, with `children` below or beside it. */
export function HeroLayout({ heading, cornerAction, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLandscape, isShort } = useLayout();
  const portraitFraction = isShort ? 0.19 : 0.3;
  const mascotSize = height * (isLandscape ? 0.45 : portraitFraction);

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, isLandscape && styles.row]}
    >
      <View
        style={[
          styles.sky,
          isLandscape && styles.half,
          { paddingTop: insets.top + spacing.sm, paddingLeft: insets.left },
        ]}
      >
        <SkyBackground hasStars />
        <Hills height={mascotSize * 0.5} hasForeground={!isLandscape} />
        <View style={styles.corner}>{cornerAction}</View>
        <View style={styles.heading}>{heading}</View>
        <View style={[styles.mascot, { marginBottom: mascotSize * 0.14 }]}>
          <Mascot pose="happy" size={mascotSize} />
        </View>
      </View>
      <View
        style={[
          styles.ground,
          isLandscape && styles.half,
          { paddingBottom: insets.bottom, paddingRight: insets.right },
        ]}
      >
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0 },
  sky: { flexGrow: 2 },
  hills: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  corner: { alignItems: 'flex-end', paddingHorizontal: spacing.md },
  heading: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  mascot: { alignItems: 'center' },
  ground: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  actions: {
    width: '100%',
    maxWidth: contentWidths.form,
    gap: spacing.md,
    padding: spacing.lg,
  },
}));

import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useLayout } from '../hooks/useLayout';
import {
  contentWidths,
  createStylesHook,
  radii,
  spacing,
  useColors,
} from '../theme';
import { Mascot } from './Mascot';
import { SkyBackground } from './SkyBackground';

function Scenery({ hillHeight, hasForeground }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <>
      <SkyBackground hasStars />
      <View aria-hidden style={[styles.hills, { height: hillHeight }]}>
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
    </>
  );
}

/** The mascot on a hill under `heading`, with `children` below or beside it. */
export function HeroLayout({ heading, cornerAction, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, isLandscape, isShort, isNarrow } = useLayout();
  const portraitFraction = isShort || isNarrow ? 0.19 : 0.28;
  const mascotSize = height * (isLandscape ? 0.45 : portraitFraction);
  const topPadding = insets.top + spacing.sm;
  const scenery = (
    <Scenery hillHeight={mascotSize * 0.5} hasForeground={!isLandscape} />
  );

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={[styles.content, isLandscape && styles.row]}
    >
      {isLandscape && scenery}
      <View
        style={[
          styles.hero,
          isLandscape && styles.half,
          { paddingTop: topPadding, marginLeft: insets.left },
        ]}
      >
        {!isLandscape && scenery}
        <View style={[styles.corner, isLandscape && styles.leftCorner]}>
          {cornerAction}
        </View>
        <View style={styles.heading}>{heading}</View>
        <View
          style={{ marginBottom: mascotSize * (isLandscape ? 0.06 : 0.14) }}
        >
          <Mascot pose="happy" size={mascotSize} />
        </View>
      </View>
      <View
        style={[
          styles.body,
          isLandscape && [
            styles.half,
            styles.sideBody,
            { marginTop: insets.top },
          ],
          { marginBottom: insets.bottom, marginRight: insets.right },
        ]}
      >
        <View
          style={[
            styles.actions,
            isLandscape && !isShort && styles.largeActions,
          ]}
        >
          {children}
        </View>
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  half: { flexGrow: 1, flexBasis: 0 },
  hero: { flexGrow: 2 },
  hills: { position: 'absolute', left: 0, right: 0, bottom: -1 },
  corner: { alignItems: 'flex-end', paddingHorizontal: spacing.md },
  leftCorner: { alignItems: 'flex-start' },
  heading: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.sm,
  },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  sideBody: { paddingVertical: spacing.sm, paddingRight: spacing.lg },
  actions: {
    width: '100%',
    maxWidth: contentWidths.form,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: 2 * radii.lg,
    backgroundColor: colors.background,
  },
  largeActions: { gap: spacing.xl, padding: spacing.xxl },
}));

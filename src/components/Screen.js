import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { contentWidths, createStylesHook, spacing } from '../theme';
import { Header } from './Header';

/** With isScrollable off, `children` fill the screen and scroll themselves. */
export function Screen({
  title,
  hasBackButton,
  headerAction,
  contentWidth = 'list',
  isScrollable = true,
  isCentered = false,
  scrollViewRef,
  footer,
  children,
}) {
  const styles = useStyles();
  const { isTablet } = useLayout();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header
        title={title}
        hasBackButton={hasBackButton}
        action={headerAction}
      />
      <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { maxWidth: contentWidths[contentWidth] },
              isTablet && styles.tabletContent,
              isCentered && styles.centered,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerBar}>
            <View style={[styles.footer, isTablet && styles.tabletFooter]}>
              {footer}
            </View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  tabletContent: { gap: spacing.xl, padding: spacing.xl },
  centered: { justifyContent: 'center' },
  footerBar: { borderTopWidth: 1, borderColor: colors.border },
  footer: {
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tabletFooter: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xl },
}));

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useGoBack } from '../hooks/useGoBack';
import { useLayout } from '../hooks/useLayout';
import { radii, spacing, touchTargets } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SkyBackground } from './SkyBackground';

export function HeaderButton(iconButtonProps) {
  return (
    <IconButton
      color="onGradient"
      backgroundColor="gradientControl"
      {...iconButtonProps}
    />
  );
}

export function BackButton() {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <HeaderButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
  );
}

export function Header({ title, hasBackButton = true, action }) {
  const { isNarrow, isTablet } = useLayout();
  return (
    <View style={styles.header}>
      <SkyBackground />
      <SafeAreaView edges={['top', 'left', 'right']}>
        <View style={[styles.row, isTablet && styles.tabletRow]}>
          {hasBackButton && <BackButton />}
          <AppText
            role="heading"
            variant={isNarrow ? 'heading' : 'title'}
            color="onGradient"
            isCentered={!hasBackButton}
            // Beside an action, a larger title would break inside a word.
            allowFontScaling={!action}
            style={styles.title}
          >
            {title}
          </AppText>
          {action}
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.child + 2 * spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  tabletRow: { minHeight: 96, paddingHorizontal: spacing.xl },
  title: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radii, spacing, touchTargets } from '../../../theme';

export function HelpButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('help.button')}
      onPress={() => navigation.navigate('Help')}
      style={styles.button}
    >
      <Icon name="heart" size={20} color="onGradient" />
      <AppText variant="label" color="onGradient" maxFontSizeMultiplier={1.2}>
        {t('help.button')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTargets.child,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.gradientControl,
  },
}));

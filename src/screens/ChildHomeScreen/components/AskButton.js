import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { createStylesHook, radii, spacing } from '../../../theme';

export function AskButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <Touchable
      label={t('ask.title')}
      onPress={onPress}
      style={[styles.button, isShort && styles.shortButton]}
    >
      <Icon name="help-circle" size={48} color="ink" />
      <AppText variant="display" color="ink">
        {t('ask.title')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 108,
    borderBottomWidth: 7,
    borderColor: colors.yellowEdge,
    borderRadius: radii.pill,
    backgroundColor: colors.yellow,
  },
  shortButton: { minHeight: 84 },
}));

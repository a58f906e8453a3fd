import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidths, createStylesHook, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** Opens when mounted. Each action is `{ label, variant, onPress }`. */
export function Dialog({ title, message, actions, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);
  const chosenActionRef = useRef(null);

  function hideDialog() {
    setIsVisible(false);
  }

  function chooseAction(action) {
    chosenActionRef.current = action;
    hideDialog();
  }

  // iOS cannot present or dismiss another view while a modal is closing.
  function handleModalHide() {
    onClose();
    chosenActionRef.current?.onPress();
  }

  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={150}
      onBackdropPress={hideDialog}
      onBackButtonPress={hideDialog}
      onModalHide={handleModalHide}
      style={{
        marginTop: insets.top + spacing.lg,
        marginBottom: insets.bottom + spacing.lg,
      }}
    >
      <View style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.text}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText>{message}</AppText>
        </ScrollView>
        {actions.map(action => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.variant}
            onPress={() => chooseAction(action)}
          />
        ))}
        <Button
          variant="link"
          label={t('common.cancel')}
          onPress={hideDialog}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.sm, paddingBottom: spacing.sm },
}));

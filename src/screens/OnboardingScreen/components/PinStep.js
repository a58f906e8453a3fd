import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PinSetup } from '../../../components/PinSetup';
import { StepLayout } from './StepLayout';

export function PinStep({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <StepLayout stepNumber={2} title={t('onboarding.pinTitle')}>
      <View style={styles.pinSetup}>
        <PinSetup
          onComplete={pin =>
            navigation.navigate('ConsentStep', { ...route.params, pin })
          }
        />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  pinSetup: { flexGrow: 1, justifyContent: 'center' },
});

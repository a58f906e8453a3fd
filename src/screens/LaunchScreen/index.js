import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Mascot } from '../../components/Mascot';
import { SkyBackground } from '../../components/SkyBackground';

export function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.screen}
    >
      <SkyBackground hasStars />
      <Mascot pose="happy" size={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

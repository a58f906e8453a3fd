import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { MASCOT_SVG_BY_POSE } from '../assets/mascot';

export function Mascot({ pose, size }) {
  return (
    <View aria-hidden style={styles.mascot}>
      <SvgXml xml={MASCOT_SVG_BY_POSE[pose]} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  mascot: { alignItems: 'center' },
});

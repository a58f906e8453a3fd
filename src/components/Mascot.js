import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { MASCOT_SVG_BY_POSE } from '../assets/mascot';

export function Mascot({ pose, size }) {
  return (
    <View aria-hidden>
      <SvgXml xml={MASCOT_SVG_BY_POSE[pose]} width={size} height={size} />
    </View>
  );
}

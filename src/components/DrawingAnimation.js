import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import makingCardAnimation from '../assets/animations/makingCard.json';
import { Mascot } from './Mascot';

const ASPECT_RATIO = makingCardAnimation.w / makingCardAnimation.h;

export function DrawingAnimation({ width }) {
  const isMotionReduced = useReducedMotion();
  const height = width / ASPECT_RATIO;

  if (isMotionReduced) {
    return <Mascot pose="curious" size={height} />;
  }
  return (
    <View aria-hidden style={{ width, height }}>
      <LottieView
        source={makingCardAnimation}
        autoPlay
        loop
        style={styles.animation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  animation: { flex: 1 },
});

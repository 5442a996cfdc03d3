import { useState } from "react";
import { Animated, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE_PX = 12;
const SWIPE_DISTANCE_PX = 50;

/** Follows a horizontal swipe, then calls `onSwipe(1)` for the next week or `onSwipe(-1)` for the previous. */
export function WeekSwiper({ onSwipe, style, children }) {
  const [translateX] = useState(() => new Animated.Value(0));

  // The day under the pointer moves with it, and must not be pressed on release.
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE_PX, ACTIVATION_DISTANCE_PX])
    .onStart(() => setIsSwiping(true))
    .onFinalize(() => setIsSwiping(false))
    .onUpdate(({ translationX }) => translateX.setValue(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE_PX) {
        onSwipe(-Math.sign(translationX));
        // The new week slides in from the opposite side.
        translateX.setValue(-translationX);
      }
      Animated.timing(translateX, {
        toValue: 0,
        duration: 160,
        useNativeDriver: false,
      }).start();
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, { transform: [{ translateX }] }]}>
        <View
          collapsable={false}
          style={{ pointerEvents: isSwiping ? "none" : "auto" }}
        >
          {children}
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";

import { formatPrice } from "../../../helpers/formatNumber";
import { useLanguage } from "../../../hooks";
import { gutter, TOUCH_TARGET } from "../../../theme";
import { yOf } from "../helpers/frame";
import { priceOfTicks } from "../helpers/prices";
import { describePlaces, placeTags, TAG_HEIGHT } from "../helpers/tags";
import { useLineDrag } from "../hooks/useLineDrag";
import { useMirror } from "../hooks/useMirror";
import { LineTag } from "./LineTag";
import { Dashes, Flag, placing } from "./parts";

const OUT_OF_SIGHT = -100;

const OwnLine = ({
  line,
  at,
  beyond,
  isStacked,
  places,
  frame,
  layout,
  instrument,
  editor,
}) => {
  const { color, order, field } = line;
  const level = Number(line.price);

  const canMove = Boolean(field && editor?.isEditable(order));

  const rest = useDerivedValue(() => {
    const place = places.get()[at];
    const lineY = Math.round(yOf(frame.get(), level));

    return {
      tagX: place?.x ?? 0,
      tagY: place?.y ?? OUT_OF_SIGHT,
      lineY: place?.beyond === null ? lineY : null,
    };
  });

  const { gesture, dragged, draggedTicks } = useLineDrag({
    enabled: canMove,
    rest,
    frame,
    priceFloor: layout.priceFloor,
    onDrop(ticks) {
      const price = priceOfTicks(ticks, instrument);
      if (price !== line.price) editor.open(order, { [field]: price });
    },
  });

  const atLine = useAnimatedStyle(() => ({
    transform: [
      { translateY: dragged.get()?.y ?? rest.get().lineY ?? OUT_OF_SIGHT },
    ],
  }));
  const atTag = useAnimatedStyle(() => ({
    transform: [
      { translateX: rest.get().tagX },
      { translateY: dragged.get()?.y ?? rest.get().tagY },
    ],
  }));

  const isDragged = draggedTicks !== null;
  const price = formatPrice(
    isDragged ? priceOfTicks(draggedTicks, instrument) : line.price,
    instrument,
  );

  return (
    <>
      <Animated.View style={[placing.level, atLine]}>
        <Dashes width={layout.plotWidth} color={color} />
        {isDragged && (
          <Flag fill={color} ink="page">
            {price}
          </Flag>
        )}
      </Animated.View>

      <Animated.View
        style={[
          styles.place,
          isStacked && styles.stackedPlace,
          !canMove && styles.fixed,
          isDragged && styles.lifted,
          atTag,
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={[styles.grip, isStacked && styles.stackedGrip]}
          >
            <LineTag
              line={line}
              price={price}
              beyond={beyond}
              canMove={canMove}
              isDragged={isDragged}
              instrument={instrument}
            />
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
};

/** The user's prices, each a line with a tag. With an `editor`, an order's tag can be dragged to a new price. */
export const OwnLines = memo(({ lines, prices, ...chart }) => {
  useLanguage();
  const { frame } = chart;
  const { plotWidth } = chart.layout;
  const vital = lines.map(({ kind }) => kind === "liquidation");
  const places = useDerivedValue(() =>
    placeTags(prices, frame.get(), plotWidth, vital),
  );
  const looks = useMirror(places, describePlaces);

  return lines.map((line, at) => (
    <OwnLine
      key={line.key}
      line={line}
      at={at}
      places={places}
      {...looks?.[at]}
      {...chart}
    />
  ));
});

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    top: -TOUCH_TARGET / 2,
    left: gutter.trade,
    zIndex: 1,
  },
  fixed: { pointerEvents: "none" },
  lifted: { zIndex: 2 },
  grip: { height: TOUCH_TARGET, justifyContent: "center" },
  // Lower tags lie over higher ones, so a grip that reaches only downwards covers no other order's tag.
  stackedPlace: { top: -TAG_HEIGHT / 2 },
  stackedGrip: { justifyContent: "flex-start" },
});

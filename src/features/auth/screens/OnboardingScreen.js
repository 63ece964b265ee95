import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { Carousel, Pagination } from "react-native-reanimated-carousel";

import { usePreference } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { Button, Page, Row, TextLink } from "../../../shared/components";
import { gutter, useTheme } from "../../../theme";
import { LogoRow } from "../components/LogoRow";
import { OnboardingCard } from "../components/OnboardingCard";

const TOPICS = ["fees", "staking", "security"];

// How long a flick carries on: enough to turn one card, and too little to skip the next.
const FLICK_SECONDS = 0.15;

// Vertical drags are left to a card that large text has made scroll.
const takeSidewaysDrags = (pan) => pan.activeOffsetX([-10, 10]);

const OnboardingScreen = ({ navigation }) => {
  const { t } = useTranslation("auth");
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [, setOnboardingSeen] = usePreference("onboardingSeen");

  const carousel = useRef(null);
  const progress = useSharedValue(0);
  const [currentIndex, setCurrentIndex] = useState(0);

  function leaveFor(route) {
    setOnboardingSeen(true);
    navigation.navigate(route);
  }

  return (
    <Page
      background="pageAlt"
      header={
        <LogoRow>
          <TextLink
            label={t("signIn.action")}
            onPress={() => leaveFor(ROUTES.SIGN_IN)}
          />
        </LogoRow>
      }
      footer={
        <Button
          size="large"
          label={t("signUp.action")}
          onPress={() => leaveFor(ROUTES.SIGN_UP)}
        />
      }
    >
      <Carousel
        ref={carousel}
        data={TOPICS}
        itemSize={width}
        loop={false}
        snapMode="nearest"
        snapMomentum={FLICK_SECONDS}
        progress={progress}
        style={styles.cards}
        onConfigurePanGesture={takeSidewaysDrags}
        onSnapToItem={setCurrentIndex}
        renderItem={({ item }) => <OnboardingCard topic={item} />}
      />
      <Row spread style={styles.pager}>
        <Pagination
          count={TOPICS.length}
          progress={progress}
          containerStyle={styles.dots}
          dotStyle={{ ...styles.dot, backgroundColor: colors.outline }}
          activeDotStyle={{
            ...styles.activeDot,
            backgroundColor: colors.primary,
          }}
        />
        {currentIndex < TOPICS.length - 1 && (
          <TextLink
            label={t("onboarding.next")}
            onPress={() => carousel.current.next()}
          />
        )}
      </Row>
    </Page>
  );
};

const styles = StyleSheet.create({
  cards: { flex: 1, marginTop: 6 },
  pager: { minHeight: 52, paddingHorizontal: gutter.form + 4 },
  dots: { gap: 4 },
  dot: { width: 6, height: 6, borderRadius: 3 },
  activeDot: { width: 15 },
});

export default OnboardingScreen;

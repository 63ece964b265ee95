import { useTranslation } from "react-i18next";

import { useRestriction } from "../../hooks";
import { openScreen, ROUTES } from "../../routes";
import { Button, Hero, Notice } from "../components";

const KINDS = {
  country: { icon: "globe", drawing: "security", wayOn: ROUTES.HELP },
  frozen: { icon: "lock", drawing: "security", wayOn: ROUTES.HELP },
  identity: { icon: "user-check", drawing: "identity", wayOn: ROUTES.IDENTITY },
  review: { icon: "clock", drawing: "search", wayOn: ROUTES.IDENTITY },
};

function useWords(activity) {
  const { t } = useTranslation("status");
  const kind = useRestriction(activity);

  return (
    kind && {
      ...KINDS[kind],
      title: t(`restrictions.${kind}.title`),
      message: t(`restrictions.${kind}.message`, { context: activity }),
      action: {
        label: t(`restrictions.${kind}.action`),
        onPress: () => openScreen(KINDS[kind].wayOn),
      },
    }
  );
}

/** Says what bars the user from an `activity` of `useRestriction`, and leads on. Draws nothing if nothing does. */
export const RestrictionNotice = ({ activity }) => {
  const words = useWords(activity);

  return words && <Notice tone="warning" {...words} />;
};

/** The same, in place of a whole form. */
export const RestrictionHero = ({ activity }) => {
  const words = useWords(activity);

  return (
    words && (
      <>
        <Hero
          drawing={words.drawing}
          title={words.title}
          lead={words.message}
        />
        <Button {...words.action} />
      </>
    )
  );
};

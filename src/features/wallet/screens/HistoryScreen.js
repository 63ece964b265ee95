import { useTranslation } from "react-i18next";

import { openScreen, ROUTES } from "../../../routes";
import {
  EmptyState,
  Header,
  IconButton,
  Page,
  QueryList,
  SkeletonRows,
  TabPages,
} from "../../../shared/components";
import { MOVEMENT_KINDS, MovementRow } from "../components/history/MovementRow";
import { useMovements } from "../queries";

const MovementList = ({ kind }) => {
  const { t } = useTranslation("wallet", { keyPrefix: `history.${kind}` });

  return (
    <QueryList
      query={useMovements(kind)}
      renderItem={({ item }) => <MovementRow kind={kind} movement={item} />}
      skeleton={<SkeletonRows disc />}
      empty={<EmptyState title={t("empty")} hint={t("emptyHint")} />}
    />
  );
};

const HistoryScreen = ({ navigation, route }) => {
  const { t } = useTranslation("wallet");

  const pages = MOVEMENT_KINDS.map((kind) => ({
    value: kind,
    label: t(`history.${kind}.tab`),
    render: () => <MovementList kind={kind} />,
  }));

  const statement = (
    <IconButton
      icon="file-text"
      label={t("statement.title")}
      onPress={() => openScreen(ROUTES.STATEMENT)}
    />
  );

  return (
    <Page header={<Header title={t("history.title")} right={statement} />}>
      <TabPages
        pages={pages}
        value={route.params?.kind ?? MOVEMENT_KINDS[0]}
        onChange={(kind) => navigation.setParams({ kind })}
      />
    </Page>
  );
};

export default HistoryScreen;

import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  EmptyState,
  Header,
  Page,
  QueryList,
  SkeletonRows,
  TabPages,
} from "../../../shared/components";
import { SecurityEventRow } from "../components/SecurityEventRow";
import { useSecurityLog } from "../queries";

const GROUPS = ["sign_ins", "changes"];

const EventList = ({ group }) => {
  const { t } = useTranslation("account");

  return (
    <QueryList
      query={useSecurityLog(group)}

      renderItem={({ item }) => <SecurityEventRow event={item} />}
      skeleton={<SkeletonRows disc />}
      empty={
        <EmptyState
          title={t("securityLog.empty")}
          hint={t(`securityLog.groups.${group}.hint`)}
        />
      }
    />
  );
};

const SecurityLogScreen = () => {
  const { t } = useTranslation("account");
  const [shownGroup, setShownGroup] = useState(GROUPS[0]);

  const pages = GROUPS.map((group) => ({
    value: group,
    label: t(`securityLog.groups.${group}.tab`),
    render: () => <EventList group={group} />,
  }));

  return (
    <Page header={<Header title={t("securityLog.title")} />}>
      <TabPages pages={pages} value={shownGroup} onChange={setShownGroup} />
    </Page>
  );
};

export default SecurityLogScreen;

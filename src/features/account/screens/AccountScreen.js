import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { openScreen, ROUTES } from "../../../routes";
import { followEmail, queryClient } from "../../../services";
import { MenuRow, Page, QueryView } from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { LeavingMenu } from "../components/home/LeavingMenu";
import { MenuGroup } from "../components/home/MenuGroup";
import { PreferencesMenu } from "../components/home/PreferencesMenu";
import {
  ProfileHead,
  ProfileHeadSkeleton,
} from "../components/home/ProfileHead";
import { ProfileMenu } from "../components/home/ProfileMenu";
import { ReferralCard } from "../components/home/ReferralCard";
import { SafetyNotices } from "../components/home/SafetyNotices";
import { SecurityMenu } from "../components/home/SecurityMenu";
import { Shortcuts } from "../components/home/Shortcuts";
import { useWatchedMe } from "../queries";

const refresh = () => queryClient.refetchQueries({ type: "active" });

const AccountScreen = () => {
  const { t } = useTranslation("account");
  const me = useWatchedMe();

  const email = me.data?.email;
  useEffect(() => {
    if (email) followEmail(email);
  }, [email]);

  return (
    <Page
      header={<ConnectionBanner />}
      scroll
      onRefresh={refresh}
      gutter="form"
      gap={20}
      contentStyle={styles.content}
    >
      <QueryView query={me} skeleton={<ProfileHeadSkeleton />} compact>
        {(user) => <ProfileHead me={user} />}
      </QueryView>
      <SafetyNotices me={me.data} />
      <ReferralCard />
      <Shortcuts />
      <ProfileMenu me={me.data} />
      <SecurityMenu me={me.data} />
      <PreferencesMenu me={me.data} />
      <MenuGroup title={t("home.support")}>
        <MenuRow
          label={t("auth:help.title")}
          onPress={() => openScreen(ROUTES.HELP)}
        />
      </MenuGroup>
      <LeavingMenu />
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 16 },
});

export default AccountScreen;

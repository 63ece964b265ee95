import { StyleSheet } from "react-native";

import { queryClient } from "../../../services";
import { Page, QueryView } from "../../../shared/components";
import { ConnectionBanner } from "../../../shared/status";
import { LeavingMenu } from "../components/LeavingMenu";
import { PreferencesMenu } from "../components/PreferencesMenu";
import { ProfileHead, ProfileHeadSkeleton } from "../components/ProfileHead";
import { ProfileMenu } from "../components/ProfileMenu";
import { ReferralCard } from "../components/ReferralCard";
import { SafetyNotices } from "../components/SafetyNotices";
import { SecurityMenu } from "../components/SecurityMenu";
import { Shortcuts } from "../components/Shortcuts";
import { useWatchedMe } from "../queries";

const refresh = () => queryClient.refetchQueries({ type: "active" });

const AccountScreen = () => {
  const me = useWatchedMe();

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
      <LeavingMenu />
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 16 },
});

export default AccountScreen;

import { useTranslation } from "react-i18next";

import {
  Button,
  EmptyState,
  Header,
  Page,
  QueryList,
} from "../../../shared/components";
import { gutter } from "../../../theme";
import { RewardRow, useRewards } from "../../staking";
import { PageOnceLoaded } from "../components/PageOnceLoaded";
import { ReferralSummary } from "../components/ReferralSummary";
import { shareText } from "../helpers/shareText";
import { useReferral } from "../queries";

const renderRebate = ({ item }) => <RewardRow reward={item} />;

const ReferralScreen = () => {
  const { t } = useTranslation("account");
  const summary = useReferral();
  const rebates = useRewards("referral_rebate");

  const refresh = () => Promise.all([summary.refetch(), rebates.refetch()]);

  const invite = (code) =>
    shareText({
      title: t("referral.invitation.title"),
      message: t("referral.invitation.message", { code }),
    });

  return (
    <PageOnceLoaded title={t("referral.title")} query={summary}>
      {(referral) => (
        <Page
          header={<Header title={t("referral.title")} />}
          footer={
            <Button
              size="large"
              icon="share"
              label={t("referral.share")}
              onPress={() => invite(referral.code)}
            />
          }
        >
          <QueryList
            query={rebates}
            renderItem={renderRebate}
            inset={gutter.form}
            onRefresh={refresh}
            ListHeaderComponent={<ReferralSummary referral={referral} />}
            empty={
              <EmptyState
                compact
                title={t("referral.empty")}
                hint={t("referral.emptyHint")}
              />
            }
          />
        </Page>
      )}
    </PageOnceLoaded>
  );
};

export default ReferralScreen;

import {
  useAssets,
  useMe,
  useRestriction,
  useSecondsUntil,
  useStake,
  useSubaccounts,
} from "../../../hooks";
import { QueryView } from "../../../shared/components";
import { RestrictionHero } from "../../../shared/status";
import { FormPage } from "../components/FormPage";
import { Requirements } from "../components/withdraw/Requirements";
import { RouteFields } from "../components/withdraw/RouteFields";
import { WithdrawalForm } from "../components/withdraw/WithdrawalForm";
import { firstUnready } from "../helpers/firstUnready";
import { useWithdrawalRoute } from "../hooks/useWithdrawalRoute";

const WithdrawSteps = () => {
  const choices = useWithdrawalRoute();
  const routeFields = <RouteFields choices={choices} />;

  if (!choices.route || choices.withdrawalsPaused)
    return <FormPage kind="withdrawals">{routeFields}</FormPage>;

  return (
    <WithdrawalForm
      key={`${choices.asset}:${choices.route.network}`}
      choices={choices}
    >
      {routeFields}
    </WithdrawalForm>
  );
};

const WithdrawScreen = () => {
  const query = firstUnready(
    useMe(),
    useAssets(),
    useStake(),
    useSubaccounts(),
  );
  const me = query.data;
  const restriction = useRestriction();
  const isHeld = useSecondsUntil(me?.withdrawalsHeldUntil) > 0;

  if (
    me?.kycStatus === "approved" &&
    me.twoFactorEnabled &&
    !isHeld &&
    !restriction
  )
    return <WithdrawSteps />;

  return (
    <FormPage kind="withdrawals">
      <QueryView query={query}>
        {() =>
          restriction ? (
            <RestrictionHero />
          ) : (
            <Requirements me={me} isHeld={isHeld} />
          )
        }
      </QueryView>
    </FormPage>
  );
};

export default WithdrawScreen;

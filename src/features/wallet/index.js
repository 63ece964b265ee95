import { ROUTES } from "../../routes";
import AddressBookScreen from "./screens/AddressBookScreen";
import DepositDetailScreen from "./screens/DepositDetailScreen";
import DepositScreen from "./screens/DepositScreen";
import HistoryScreen from "./screens/HistoryScreen";
import NewAddressScreen from "./screens/NewAddressScreen";
import StatementScreen from "./screens/StatementScreen";
import TransferDetailScreen from "./screens/TransferDetailScreen";
import TransferScreen from "./screens/TransferScreen";
import WalletScreen from "./screens/WalletScreen";
import WithdrawalDetailScreen from "./screens/WithdrawalDetailScreen";
import WithdrawScreen from "./screens/WithdrawScreen";

export const screens = [
  { name: ROUTES.WALLET, component: WalletScreen },
  { name: ROUTES.DEPOSIT, component: DepositScreen, hidesTabBar: true },
  { name: ROUTES.DEPOSIT_DETAIL, component: DepositDetailScreen },
  { name: ROUTES.WITHDRAW, component: WithdrawScreen, hidesTabBar: true },
  { name: ROUTES.WITHDRAWAL_DETAIL, component: WithdrawalDetailScreen },
  {
    name: ROUTES.ADDRESS_BOOK,
    component: AddressBookScreen,
    hidesTabBar: true,
  },
  { name: ROUTES.NEW_ADDRESS, component: NewAddressScreen, hidesTabBar: true },
  { name: ROUTES.TRANSFER, component: TransferScreen, hidesTabBar: true },
  { name: ROUTES.TRANSFER_DETAIL, component: TransferDetailScreen },
  { name: ROUTES.WALLET_HISTORY, component: HistoryScreen },
  { name: ROUTES.STATEMENT, component: StatementScreen },
];

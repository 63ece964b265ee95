import { EXCHANGE_DECIMALS } from "./decimals.js";

const stepOf = (exchange, decimals) =>
  exchange.parseNumber(
    exchange.parsePrecision(String(Math.min(decimals, EXCHANGE_DECIMALS))),
  );

const parseNetwork = (exchange, info, { withdrawalsPaused }) => ({
  id: info.network,
  network: exchange.networkIdToCode(info.network),
  name: info.name,
  active: true,
  deposit: true,
  withdraw: !withdrawalsPaused,
  fee: exchange.parseNumber(info.withdrawalFee),
  precision: stepOf(exchange, info.decimals),
  limits: {
    deposit: { min: undefined, max: undefined },
    withdraw: { min: exchange.parseNumber(info.minWithdrawal), max: undefined },
  },
  info,
});

export const currencyMethods = {
  async fetchCurrencies(params = {}) {
    const { items } = await this.publicGet("assets", params);

    return this.parseCurrencies(items);
  },

  parseCurrency(info) {
    const networks = info.networks.map((each) =>
      parseNetwork(this, each, info),
    );

    return this.safeCurrencyStructure({
      id: info.asset,
      code: this.safeCurrencyCode(info.asset),
      name: info.name,
      type: "crypto",
      active: true,
      precision: stepOf(this, EXCHANGE_DECIMALS),
      networks: this.indexBy(networks, "network"),
      info,
    });
  },

  async fetchDepositWithdrawFees(codes, params = {}) {
    const { items } = await this.publicGet("assets", params);

    return this.parseDepositWithdrawFees(items, codes, "asset");
  },

  parseDepositWithdrawFee(info, currency) {
    const flat = (fee) => ({ fee: this.parseNumber(fee), percentage: false });
    const fees = this.depositWithdrawFee(info);

    for (const { network, withdrawalFee } of info.networks) {
      fees.networks[this.networkIdToCode(network)] = {
        deposit: flat("0"),
        withdraw: flat(withdrawalFee),
      };
    }
    return this.assignDefaultDepositWithdrawFees(fees, currency);
  },
};

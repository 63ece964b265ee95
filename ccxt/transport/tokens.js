const SHARE_OF_LIFE_USED = 2 / 3;

/** Swaps the API key for access tokens. It counts their age itself, since the exchange's clock may not be ours. */
export class Tokens {
  #exchange;
  #held = null;

  constructor(exchange) {
    this.#exchange = exchange;
  }

  /** Runs `send(token)`, and once more with a new token if the exchange finds that one expired. */
  async use(send) {
    const held = this.#current();

    try {
      return await send(await held.token);
    } catch (error) {
      if (error.refusal?.code !== "unauthorized") throw error;

      held.renewAtMs = 0;
      return send(await this.#current().token);
    }
  }

  /** Calls that come together share one request. */
  #current() {
    const { apiKey } = this.#exchange;
    const isGood =
      this.#held?.renewAtMs > performance.now() && this.#held.apiKey === apiKey;

    if (!isGood) {
      this.#exchange.checkRequiredCredentials();
      this.#held = { apiKey, renewAtMs: Infinity };
      this.#held.token = this.#fetch(this.#held);
    }
    return this.#held;
  }

  async #fetch(held) {
    const askedAtMs = performance.now();

    try {
      const { accessToken, expiresIn } = await this.#exchange.request(
        "auth/token",
        "public",
        "POST",
        { keyId: held.apiKey.trim(), secret: this.#exchange.secret.trim() },
      );

      held.renewAtMs = askedAtMs + expiresIn * 1000 * SHARE_OF_LIFE_USED;
      return accessToken;
    } catch (error) {
      held.renewAtMs = 0;
      throw error;
    }
  }
}

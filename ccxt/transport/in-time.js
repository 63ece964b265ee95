import { RequestTimeout } from "ccxt";

/** The answer, unless it takes longer than the exchange's `timeout`. */
export function inTime({ timeout }, answer) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RequestTimeout(`tare gave no answer in ${timeout} ms`)),
      timeout,
    );

    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

import { trader } from "./cast.js";

export const chartScenes = {
  chart: {
    cast: trader,
    async play({ page, shot, tap, tab, pick, find, back, dismiss }) {
      const flip = async (...names) => {
        for (const name of names) await find("switch", name).click();
      };

      await tab("Perp");
      await tap(/^BTC\s*\/USDT/);
      await shot("day");
      await tab("1W");
      await find("img", /^1W price chart/).click({
        position: { x: 250, y: 150 },
      });
      await shot("crosshair");

      await tap("Full-screen chart");
      await tap("Chart settings");
      await flip("MA", "Bollinger Bands", "RSI", "MACD");
      await shot("settings");
      await dismiss();
      await tap(/^Candle length/);
      await pick("1 hour");
      await shot("full-screen");

      await back();
      await tap("Chart settings");
      await flip("Bollinger Bands", "Your trading");
      await tab("Line");
      await dismiss();
      await find("img", /price chart/).hover();
      await page.mouse.wheel(-300, 0);
      await shot("line-in-the-past");

      await tap("Chart settings");
      await tap("Reset to defaults");
      await dismiss();
      await tap("Trade");
      await tap("Show the chart");
      await shot("on-trade");
    },
  },
};

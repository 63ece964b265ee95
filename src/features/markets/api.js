import { api } from "../../services";

export async function readFavourites() {
  const favourites = await api.getAll("/favourites");
  return favourites.map(({ symbol }) => symbol);
}

export const addFavourite = (symbol) => api.put(`/favourites/${symbol}`);

export const removeFavourite = (symbol) => api.delete(`/favourites/${symbol}`);

export async function readDayOfCandles(symbol) {
  const query = { interval: "1h", limit: 24 };
  return (await api.get(`/candles/${symbol}`, query)).items;
}

export async function readHasDeposited() {
  const { items } = await api.get("/deposits");
  return items.some(({ status }) => status === "completed");
}

export async function readHasTraded() {
  const subaccounts = await api.getAll("/subaccounts");
  const pages = await Promise.all(
    subaccounts.map(({ id }) =>
      api.get("/fills", { subaccountId: id, limit: 1 }),
    ),
  );

  return pages.some(({ items }) => items.length > 0);
}

export const finishOnboarding = () =>
  api.patch("/me", { onboardingDone: true });

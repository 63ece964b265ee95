/** Makes a removal succeed also when its thing has gone already, as from another phone. */
export const unlessGone = (remove) => async (item, options) => {
  try {
    await remove(item, options);
  } catch (error) {
    if (error.status !== 404) throw error;
  }
};

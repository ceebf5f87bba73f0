/** Each browser tab is a phone of its own, so two can play customer and driver. */
export const storage = {
  getItem: async (key: string): Promise<string | null> =>
    sessionStorage.getItem(key),
  setItem: async (key: string, value: string): Promise<void> =>
    sessionStorage.setItem(key, value),
  removeItem: async (key: string): Promise<void> =>
    sessionStorage.removeItem(key),
};

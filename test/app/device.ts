/** The state of the simulated phone, behind the mocked native modules. */
export const device = { languageCode: "pt", keychain: new Map<string, string>() };

export const secureStoreMock = {
  getItemAsync: async (key: string) => device.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void device.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void device.keychain.delete(key),
};

function getLocales() {
  return [{ languageCode: device.languageCode }];
}

export const localizationMock = {
  getLocales,
  useLocales: getLocales,
  useCalendars: () => [{ uses24hourClock: true }],
};

interface Options {
  service: string;
}

export const passwordByService = new Map<string, string>();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };
export const getAllGenericPasswordServices = async () => [
  ...passwordByService.keys(),
];
export const getGenericPassword = async ({ service }: Options) =>
  passwordByService.has(service) && {
    password: passwordByService.get(service),
  };
export const resetGenericPassword = async ({ service }: Options) =>
  passwordByService.delete(service);
export const setGenericPassword = jest.fn(
  async (
    _username: string,
    password: string,
    { service }: Options
  ): Promise<Options | false> => {
    passwordByService.set(service, password);
    return { service };
  }
);

export type AccountRoutes = {
  Settings: undefined;
  ZipEdit: undefined;
  PasswordEdit: undefined;
};

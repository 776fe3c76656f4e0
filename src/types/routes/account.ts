export type AccountRoutes = {
  SignIn: undefined;
  Onboarding: undefined;
  Settings: undefined;
};

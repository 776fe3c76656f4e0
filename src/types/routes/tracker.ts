export type TrackerRoutes = {
  Products: undefined;
  LogApplication: undefined;
  Paywall: undefined;
};

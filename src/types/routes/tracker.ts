export type TrackerRoutes = {
  Products: undefined;
  ProductEdit: { id?: string } | undefined;
  LogApplication: { from?: 'calculator'; productId?: string; zoneId?: string } | undefined;
  LogEdit: { id: string };
  Reminders: undefined;
  Paywall: undefined;
};

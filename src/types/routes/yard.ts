export type YardRoutes = {
  Zones: undefined;
  ZoneEdit: { id?: string } | undefined;
  Tools: undefined;
  CatchCan: { zoneId?: string } | undefined;
  SoilPh: undefined;
  Trees: undefined;
  TreeDetail: { id: string };
  Seasons: undefined;
  Backup: undefined;
};

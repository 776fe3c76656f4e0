import type { CareType } from '../records/tree';

export type YardRoutes = {
  Zones: undefined;
  ZoneEdit: { id?: string } | undefined;
  Tools: undefined;
  CatchCan: { zoneId?: string } | undefined;
  SoilPh: { zoneId?: string } | undefined;
  PhEdit: { id?: string; zoneId?: string } | undefined;
  Trees: undefined;
  AddTree: undefined;
  Species: { because?: 'unsure' | 'failed' | 'denied' } | undefined;
  TreeEdit: { id?: string; species?: string; commonName?: string; confidence?: string } | undefined;
  TreeDetail: { id: string };
  CareEdit: { treeId: string; id?: string; type?: CareType };
  PhotoEdit: { id: string };
  Seasons: undefined;
  Backup: undefined;
};

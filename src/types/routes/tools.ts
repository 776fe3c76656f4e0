export type ToolRoutes = {
  MeasureArea: undefined;
  CalibrateSprayer: undefined;
  CalibrateSpreader: undefined;
};

/** `rate` is in lb per 1,000 sq ft. */
export type SpreaderParams = Partial<
  Record<'productId' | 'genericId' | 'name' | 'grade' | 'rate', string>
>;

export type ToolRoutes = {
  MeasureArea: undefined;
  CalibrateSprayer: undefined;
  CalibrateSpreader: SpreaderParams | undefined;
};

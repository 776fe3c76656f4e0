/** The query of a shared link. */
export type LinkParams = Partial<Record<string, string>>;

export type CalculatorModeRoutes = {
  Single: LinkParams | undefined;
  Combined: LinkParams | undefined;
};

export type CalculatorRoutes = {
  MixSheet: undefined;
};

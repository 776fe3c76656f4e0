export type YearRoutes = {
  Year: undefined;
};

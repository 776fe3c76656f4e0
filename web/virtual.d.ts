declare module 'virtual:glyphs' {
  const glyphs: Record<string, number>;
  export default glyphs;
}

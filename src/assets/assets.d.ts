/** The bundler resolves an imported image or sound to an opaque asset handle. */
declare module '*.webp' {
  const asset: number;
  export default asset;
}

declare module '*.m4a' {
  const asset: number;
  export default asset;
}

// Metro resolves an imported image to the ID of a bundled asset.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
